import { describe, expect, it, vi } from 'vitest';
import { type HarnessFactory, recordEvents } from './harness';

export function describeDeviceContract(
  createHarness: HarnessFactory<'device' | 'files' | 'setDeviceStatus'>,
): void {
  describe('Device', () => {
    it('reports at least one BCP 47 locale', async () => {
      const { device } = await createHarness();
      const { locales } = await device.getInfo();
      expect(Intl.getCanonicalLocales(locales)).not.toHaveLength(0);
    });

    it('reports the app version', async () => {
      const { device } = await createHarness();
      expect((await device.getInfo()).appVersion).toMatch(/^\d+\.\d+/);
    });

    it('reports the free space', async () => {
      const { device } = await createHarness();
      expect(await device.getFreeBytes()).toBeGreaterThan(0);
    });

    it('reports the current status', async () => {
      const { device, setDeviceStatus } = await createHarness();
      await setDeviceStatus({ isOnline: false });
      expect(await device.getStatus()).toEqual({ isOnline: false, isForeground: true });
    });

    it('emits the whole status after each change', async () => {
      const { device, setDeviceStatus } = await createHarness();
      const statuses = recordEvents(device);
      await setDeviceStatus({ isOnline: false });
      await setDeviceStatus({ isForeground: false });
      await expect
        .poll(() => statuses)
        .toEqual([
          { isOnline: false, isForeground: true },
          { isOnline: false, isForeground: false },
        ]);
    });

    it('emits nothing to a listener that unsubscribed', async () => {
      const { device, setDeviceStatus } = await createHarness();
      const removedListener = vi.fn();
      const unsubscribe = device.subscribe(removedListener);
      const statuses = recordEvents(device);
      unsubscribe();
      await setDeviceStatus({ isOnline: false });
      await expect.poll(() => statuses).toHaveLength(1);
      expect(removedListener).not.toHaveBeenCalled();
    });

    it('accepts a notification before permission was requested', async () => {
      const { device } = await createHarness();
      const notification = { title: 'Finished', body: '3 copies', channelName: 'Queues' };
      await expect(device.showNotification(notification)).resolves.toBeUndefined();
    });

    it('resolves when the share sheet closes', async () => {
      const { device, files } = await createHarness();
      await files.write('copy.jpg', Uint8Array.of(1));
      await expect(device.shareFile(await files.resolveUri('copy.jpg'))).resolves.toBeUndefined();
    });
  });
}

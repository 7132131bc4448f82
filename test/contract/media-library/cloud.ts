import { describe, expect, it } from 'vitest';
import {
  expectRejection,
  getSnapshot,
  type HarnessFactory,
  openAsset,
  recordEvents,
} from '../harness';

/** For a library that can hold cloud-only assets, which Android's cannot. */
export function describeCloudLibraryContract(
  createHarness: HarnessFactory<'library' | 'files' | 'addAsset' | 'setDeviceStatus'>,
): void {
  async function setUpCloudAsset(kind: 'video' | 'photo' = 'video') {
    const harness = await createHarness();
    return { ...harness, assetId: await harness.addAsset({ kind, isCloudOnly: true }) };
  }

  describe('MediaLibrary, given a cloud-only asset', () => {
    it('looks it up offline, without a download', async () => {
      const { library, files, setDeviceStatus, assetId } = await setUpCloudAsset();
      await setDeviceStatus({ isOnline: false });
      expect((await getSnapshot(library, assetId)).details.isCloudOnly).toBe(true);
      expect(await files.listWorkPaths()).toEqual([]);
    });

    it('downloads a photo to downloadStem plus its extension', async () => {
      const { library, files, assetId } = await setUpCloudAsset('photo');
      const { workPath } = await openAsset(library, assetId);
      expect(workPath).toMatch(/^download\.jpe?g$/i);
      expect(await files.listWorkPaths()).toEqual([workPath]);
    });

    it('downloads all of it', async () => {
      const { library, files, assetId } = await setUpCloudAsset();
      const { uri } = await openAsset(library, assetId);
      expect(await files.getSize(uri)).toBe((await getSnapshot(library, assetId)).details.bytes);
    });

    it('emits download progress under the id of the run', async () => {
      const { library, assetId } = await setUpCloudAsset();
      const events = recordEvents(library);
      await openAsset(library, assetId);
      expect(events).toContainEqual({
        type: 'download-progress',
        runId: 'open-run',
        progress: expect.any(Number),
      });
    });

    it('rejects with needs-internet when allowDownload is false', async () => {
      const { library, assetId } = await setUpCloudAsset();
      await expectRejection(openAsset(library, assetId, false), 'needs-internet');
    });

    it('rejects with needs-internet when offline', async () => {
      const { library, setDeviceStatus, assetId } = await setUpCloudAsset();
      await setDeviceStatus({ isOnline: false });
      await expectRejection(openAsset(library, assetId), 'needs-internet');
    });

    it('rejects a cancelled download with cancelled and leaves no file', async () => {
      const { library, files, assetId } = await setUpCloudAsset();
      await Promise.all([
        expectRejection(openAsset(library, assetId), 'cancelled'),
        library.cancelOpen('open-run'),
      ]);
      expect(await files.listWorkPaths()).toEqual([]);
    });
  });
}

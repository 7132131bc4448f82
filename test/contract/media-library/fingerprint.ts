import { describe, expect, it } from 'vitest';
import { getSnapshot, type Harness } from '../harness';

interface ExternalChanges {
  /** An edit in the system's gallery that keeps the byte and pixel sizes. */
  editAsset(assetId: string): Promise<void>;
  offloadAsset(assetId: string): Promise<void>;
}

/** For a library whose assets can be edited or offloaded, which the preview's cannot. */
export function describeFingerprintContract(
  createHarness: () => Promise<Pick<Harness, 'library' | 'addAsset'> & ExternalChanges>,
): void {
  async function applyChange(change: keyof ExternalChanges) {
    const harness = await createHarness();
    const assetId = await harness.addAsset({ kind: 'photo' });
    const before = await getSnapshot(harness.library, assetId);
    await harness[change](assetId);
    return { before, after: await getSnapshot(harness.library, assetId) };
  }

  describe('MediaLibrary, after a change outside the app', () => {
    it('reports another editMarker for an edit that keeps the sizes', async () => {
      const { before, after } = await applyChange('editAsset');
      expect(after.fingerprint.editMarker).not.toBe(before.fingerprint.editMarker);
    });

    it('reports the edit history of an edited asset', async () => {
      const { before, after } = await applyChange('editAsset');
      expect([before.hasEditHistory, after.hasEditHistory]).toEqual([false, true]);
    });

    it('reports the same fingerprint for an offloaded asset', async () => {
      const { before, after } = await applyChange('offloadAsset');
      expect(after.fingerprint).toEqual(before.fingerprint);
    });
  });
}

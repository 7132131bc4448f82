import { inspectUri } from '@pare/core';
import { describe, expect, it } from 'vitest';
import {
  expectRejection,
  FIXTURE_SIZE,
  getSnapshot,
  openAsset,
  openFixture,
  recordEvents,
} from '../harness';
import { ATTRIBUTES, type LibraryHarnessFactory } from './library-harness';

export function describeReading(createHarness: LibraryHarnessFactory): void {
  async function setUpTrashedAsset() {
    const { library, addAsset, trashAsset } = await createHarness();
    const presentId = await addAsset({ kind: 'photo', albumTitles: ['Trips'] });
    const trashedId = await addAsset({ kind: 'photo', albumTitles: ['Trips'] });
    await trashAsset(trashedId);
    return { library, presentId, trashedId };
  }

  describe('listAssets', () => {
    it('returns one empty page for an empty library', async () => {
      const { library } = await createHarness();
      expect(await library.listAssets(null, 10)).toEqual({ assets: [], nextCursor: null });
    });

    it('reports the kind, pixel size and duration', async () => {
      const { library, addAsset } = await createHarness();
      const id = await addAsset({ kind: 'video' });
      expect((await library.listAssets(null, 10)).assets).toMatchObject([
        { id, kind: 'video', ...FIXTURE_SIZE, durationSec: expect.closeTo(2, 1) },
      ]);
    });

    it('orders assets newest first', async () => {
      const { library, addAsset } = await createHarness();
      const datesMs = [2019, 2021, 2023].map((year) => Date.UTC(year, 0, 1));
      for (const capturedAtMs of datesMs) await addAsset({ kind: 'photo', capturedAtMs });
      const { assets } = await library.listAssets(null, 10);
      expect(assets.map((asset) => asset.displayDateMs)).toEqual(datesMs.toReversed());
    });

    it('field case: 100 assets with one timestamp, in pages of 20, are 100 distinct assets', async () => {
      const { library, addAsset } = await createHarness();
      const fixture = { kind: 'photo', capturedAtMs: ATTRIBUTES.capturedAtMs } as const;
      const addedIds = await Promise.all(Array.from({ length: 100 }, () => addAsset(fixture)));
      const listedIds: string[] = [];
      let cursor: string | null = null;
      do {
        const page = await library.listAssets(cursor, 20);
        listedIds.push(...page.assets.map((asset) => asset.id));
        cursor = page.nextCursor;
      } while (cursor !== null);
      expect(new Set(listedIds).size).toBe(100);
      expect(listedIds.toSorted()).toEqual(addedIds.toSorted());
    });
  });

  describe('getAssetDetails', () => {
    it.each(['video', 'photo', 'png'] as const)('reports the kind %s', async (kind) => {
      const { library, addAsset } = await createHarness();
      const id = await addAsset({ kind });
      expect(await library.getAssetDetails([id])).toMatchObject([{ id, kind }]);
    });

    it('reports the name and size of the file', async () => {
      const { library, files, addAsset } = await createHarness();
      const fileName = "Zoë's 100% (1).JPG";
      const assetId = await addAsset({ kind: 'photo', fileName });
      const bytes = await files.getSize((await openAsset(library, assetId)).uri);
      expect(await library.getAssetDetails([assetId])).toMatchObject([{ fileName, bytes }]);
    });
  });

  describe('lookUpAssets', () => {
    it("reports the library's date and favourite mark", async () => {
      const { library, addAsset } = await createHarness();
      const attributes = { capturedAtMs: ATTRIBUTES.capturedAtMs, isFavorite: true };
      const assetId = await addAsset({ kind: 'photo', ...attributes });
      expect((await getSnapshot(library, assetId)).attributes).toMatchObject(attributes);
    });
  });

  describe('open', () => {
    it('never copies a local video', async () => {
      const { library, files, addAsset } = await createHarness();
      const opened = await openAsset(library, await addAsset({ kind: 'video' }));
      expect(opened.workPath).toBeNull();
      expect(await files.listWorkPaths()).toEqual([]);
    });

    it('gives the full-size still of a Live Photo', async () => {
      const harness = await createHarness();
      const info = await inspectUri(harness.files, await openFixture(harness, { kind: 'live' }));
      expect(info).toMatchObject({ type: 'image', displaySize: FIXTURE_SIZE });
    });
  });

  describe('a recently deleted asset', () => {
    it('is not listed', async () => {
      const { library, presentId } = await setUpTrashedAsset();
      expect((await library.listAssets(null, 10)).assets).toMatchObject([{ id: presentId }]);
    });

    it('has no details', async () => {
      const { library, presentId, trashedId } = await setUpTrashedAsset();
      expect(await library.getAssetDetails([trashedId, presentId])).toMatchObject([
        { id: presentId },
      ]);
    });

    it('is in no album', async () => {
      const { library, presentId } = await setUpTrashedAsset();
      const albums = await library.listAlbums();
      expect(albums).toMatchObject([{ title: 'Trips', assetCount: 1 }]);
      expect(await library.listAlbumAssetIds(albums[0].id)).toEqual([presentId]);
    });

    it('is looked up as missing, at its index in the request', async () => {
      const { library, presentId, trashedId } = await setUpTrashedAsset();
      expect(await library.lookUpAssets([trashedId, presentId])).toMatchObject([
        { id: trashedId, presence: 'missing' },
        { id: presentId, presence: 'present' },
      ]);
    });

    it('is missing although an earlier lookup found it', async () => {
      const { library, addAsset, trashAsset } = await createHarness();
      const id = await addAsset({ kind: 'photo' });
      await getSnapshot(library, id);
      await trashAsset(id);
      expect(await library.lookUpAssets([id])).toEqual([{ id, presence: 'missing' }]);
    });

    it('cannot be opened', async () => {
      const { library, trashedId } = await setUpTrashedAsset();
      await expectRejection(openAsset(library, trashedId), 'asset-missing');
    });

    it('is announced with assets-changed', async () => {
      const { library, addAsset, trashAsset } = await createHarness();
      const assetId = await addAsset({ kind: 'photo' });
      const events = recordEvents(library);
      await trashAsset(assetId);
      await expect.poll(() => events).toContainEqual({ type: 'assets-changed' });
    });
  });
}

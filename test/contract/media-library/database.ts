import { describe, expect, it } from 'vitest';
import { expectRejection, getSnapshot } from '../harness';
import { ATTRIBUTES, type LibraryHarnessFactory, setUpSave } from './library-harness';

/**
 * For a library that stores dates, locations, albums and Live Photo pairs in a database of its own.
 * Android's only indexes files and directories.
 */
export function describeLibraryDatabaseContract(createHarness: LibraryHarnessFactory): void {
  describe('MediaLibrary with a database', () => {
    it('reports the kind live', async () => {
      const { library, addAsset } = await createHarness();
      const assetId = await addAsset({ kind: 'live' });
      expect(await library.getAssetDetails([assetId])).toMatchObject([{ kind: 'live' }]);
    });

    it("reports the library's date, location and favourite mark", async () => {
      const { library, addAsset } = await createHarness();
      const assetId = await addAsset({ kind: 'photo', ...ATTRIBUTES });
      expect((await getSnapshot(library, assetId)).attributes).toEqual(ATTRIBUTES);
    });

    it("counts both of a Live Photo's resources, in ascending order", async () => {
      const { library, addAsset } = await createHarness();
      const { details, fingerprint } = await getSnapshot(library, await addAsset({ kind: 'live' }));
      const [smallerBytes, largerBytes] = fingerprint.resourceBytes;
      expect(smallerBytes).toBeLessThan(largerBytes);
      expect(details.bytes).toBe(smallerBytes + largerBytes);
    });

    it('returns knownId for an album that the user renamed', async () => {
      const { library, addAsset } = await createHarness();
      await addAsset({ kind: 'photo', albumTitles: ['Renamed'] });
      const [album] = await library.listAlbums();
      expect(await library.ensureAlbum(album.id, 'Pare')).toBe(album.id);
    });

    it('adds a saved asset to the albums in its attributes', async () => {
      const { library, addAsset, request } = await setUpSave(createHarness);
      await addAsset({ kind: 'photo', albumTitles: ['Trips'] });
      const [album] = await library.listAlbums();
      const attributes = { ...ATTRIBUTES, albumIds: [album.id] };
      const savedId = await library.saveAsset({ ...request, attributes });
      expect(await library.listAlbumAssetIds(album.id)).toContain(savedId);
    });

    it("rejects with album-missing and saves nothing when the app's album is gone", async () => {
      const { library, request } = await setUpSave(createHarness);
      const appAlbumId = 'removed-album';
      await expectRejection(library.saveAsset({ ...request, appAlbumId }), 'album-missing');
      expect(await library.findAssetsByToken('k3x9q2', ATTRIBUTES.capturedAtMs)).toEqual([]);
    });

    it('applies the attributes to a saved asset', async () => {
      const { library, request } = await setUpSave(createHarness);
      const savedId = await library.saveAsset(request);
      expect((await getSnapshot(library, savedId)).attributes).toEqual(ATTRIBUTES);
    });

    it('applies the attributes to an existing asset', async () => {
      const { library, addAsset } = await createHarness();
      const assetId = await addAsset({ kind: 'photo' });
      await library.updateAttributes(assetId, ATTRIBUTES);
      expect((await getSnapshot(library, assetId)).attributes).toEqual(ATTRIBUTES);
    });

    it("reports an asset's albums as unknown under limited access", async () => {
      const { library, setAccess, request } = await setUpSave(createHarness);
      await setAccess('limited');
      const savedId = await library.saveAsset(request);
      expect((await getSnapshot(library, savedId)).attributes.albumIds).toBe('unknown');
    });
  });
}

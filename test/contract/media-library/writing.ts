import { describe, expect, it } from 'vitest';
import { getSnapshot, openAsset } from '../harness';
import { ATTRIBUTES, type LibraryHarnessFactory, setUpSave } from './library-harness';

export function describeWriting(createHarness: LibraryHarnessFactory): void {
  describe('ensureAlbum', () => {
    it('returns one album for repeated calls with a title', async () => {
      const { library } = await createHarness();
      const albumId = await library.ensureAlbum(null, 'Pare');
      expect(albumId).not.toBeNull();
      expect(await library.ensureAlbum(null, 'Pare')).toBe(albumId);
    });

    it('falls back to the title when knownId is gone', async () => {
      const { library } = await createHarness();
      const albumId = await library.ensureAlbum(null, 'Pare');
      expect(await library.ensureAlbum('removed-album', 'Pare')).toBe(albumId);
    });
  });

  describe('saveAsset', () => {
    it('stores the exact bytes, which outlive the work file', async () => {
      const { library, files, request } = await setUpSave(createHarness);
      const digest = await files.computeDigest(await files.resolveUri(request.workPath));
      const savedId = await library.saveAsset(request);
      await files.remove(request.workPath);
      expect(await files.computeDigest((await openAsset(library, savedId)).uri)).toBe(digest);
    });

    it('applies the file name and the favourite mark', async () => {
      const { library, request } = await setUpSave(createHarness);
      expect(await getSnapshot(library, await library.saveAsset(request))).toMatchObject({
        details: { fileName: request.fileName },
        attributes: { isFavorite: true },
      });
    });

    it("adds the asset to the app's album", async () => {
      const { library, request } = await setUpSave(createHarness);
      const appAlbumId = await library.ensureAlbum(null, 'Pare');
      const savedId = await library.saveAsset({ ...request, appAlbumId });
      expect(await library.listAlbumAssetIds(appAlbumId!)).toEqual([savedId]);
    });
  });

  describe('findAssetsByToken', () => {
    it.each([ATTRIBUTES.capturedAtMs, null])(
      'finds only the copy that was saved with the token and capturedAtMs %j',
      async (capturedAtMs) => {
        const { library, request } = await setUpSave(createHarness);
        const attributes = { ...ATTRIBUTES, capturedAtMs };
        const savedId = await library.saveAsset({ ...request, attributes });
        expect(await library.findAssetsByToken('k3x9q2', capturedAtMs)).toEqual([savedId]);
      },
    );

    it('leaves out a recently deleted copy', async () => {
      const { library, trashAsset, request } = await setUpSave(createHarness);
      await trashAsset(await library.saveAsset(request));
      expect(await library.findAssetsByToken('k3x9q2', ATTRIBUTES.capturedAtMs)).toEqual([]);
    });
  });

  describe('updateAttributes', () => {
    async function updateAlbumMember() {
      const { library, addAsset } = await createHarness();
      const assetId = await addAsset({ kind: 'photo', albumTitles: ['Trips'] });
      const before = await getSnapshot(library, assetId);
      await library.updateAttributes(assetId, ATTRIBUTES);
      return { before, after: await getSnapshot(library, assetId) };
    }

    it('applies the favourite mark', async () => {
      const { after } = await updateAlbumMember();
      expect(after.attributes.isFavorite).toBe(true);
    });

    it('removes the asset from no album', async () => {
      const { before, after } = await updateAlbumMember();
      expect(after.attributes.albumIds).toEqual(before.attributes.albumIds);
    });

    it('leaves the fingerprint as it is', async () => {
      const { before, after } = await updateAlbumMember();
      expect(after.fingerprint).toEqual(before.fingerprint);
    });

    it('changes modifiedAtMs along with the details', async () => {
      const { library, addAsset } = await createHarness();
      const assetId = await addAsset({ kind: 'photo', isFavorite: false });
      const [before] = (await library.listAssets(null, 1)).assets;
      await library.updateAttributes(assetId, ATTRIBUTES);
      const [after] = (await library.listAssets(null, 1)).assets;
      expect(after.modifiedAtMs).not.toBe(before.modifiedAtMs);
    });
  });

  describe('requestDeletion', () => {
    it.each([
      { answer: 'confirmed', presence: 'missing' },
      { answer: 'declined', presence: 'present' },
    ] as const)(
      'when $answer, leaves the requested asset $presence',
      async ({ answer, presence }) => {
        const { library, addAsset, setDeletionAnswer } = await createHarness();
        const requestedId = await addAsset({ kind: 'photo' });
        const otherId = await addAsset({ kind: 'photo' });
        setDeletionAnswer(answer);
        expect(await library.requestDeletion([requestedId])).toBe(answer);
        expect(await library.lookUpAssets([requestedId, otherId])).toMatchObject([
          { presence },
          { presence: 'present' },
        ]);
      },
    );
  });
}

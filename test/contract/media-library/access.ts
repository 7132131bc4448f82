import { describe, expect, it } from 'vitest';
import { expectRejection, openAsset, recordEvents } from '../harness';
import {
  ATTRIBUTES,
  createSaveRequest,
  type LibraryHarnessFactory,
  setUpSave,
} from './library-harness';

export function describeAccess(createHarness: LibraryHarnessFactory): void {
  describe('access', () => {
    it.each(['granted', 'limited', 'denied'] as const)(
      'becomes %s by the prompt',
      async (answer) => {
        const { library, setAccess, setAccessAnswer } = await createHarness();
        await setAccess('undetermined');
        setAccessAnswer(answer);
        expect(await library.requestAccess()).toBe(answer);
        expect(await library.getAccess()).toBe(answer);
      },
    );

    it('emits access-changed when it is revoked', async () => {
      const { library, setAccess } = await createHarness();
      const events = recordEvents(library);
      await setAccess('denied');
      await expect.poll(() => events).toContainEqual({ type: 'access-changed', access: 'denied' });
    });

    it('when denied, makes presence unknown', async () => {
      const { library, addAsset, setAccess } = await createHarness();
      const id = await addAsset({ kind: 'photo' });
      await setAccess('denied');
      expect(await library.lookUpAssets([id])).toEqual([{ id, presence: 'unknown' }]);
    });

    it('when denied, rejects every other read with access-denied', async () => {
      const { library, addAsset, setAccess } = await createHarness();
      const assetId = await addAsset({ kind: 'photo', albumTitles: ['Trips'] });
      const [album] = await library.listAlbums();
      await setAccess('denied');
      await expectRejection(library.listAssets(null, 10), 'access-denied');
      await expectRejection(library.getAssetDetails([assetId]), 'access-denied');
      await expectRejection(library.listAlbums(), 'access-denied');
      await expectRejection(library.listAlbumAssetIds(album.id), 'access-denied');
      await expectRejection(library.findAssetsByToken('k3x9q2', null), 'access-denied');
      await expectRejection(openAsset(library, assetId), 'access-denied');
    });

    it('when denied, rejects every write with access-denied', async () => {
      const harness = await createHarness();
      const { library, addAsset, setAccess } = harness;
      const assetId = await addAsset({ kind: 'photo' });
      const saveRequest = await createSaveRequest(harness);
      await setAccess('denied');
      await expectRejection(library.ensureAlbum(null, 'Pare'), 'access-denied');
      await expectRejection(library.saveAsset(saveRequest), 'access-denied');
      await expectRejection(library.updateAttributes(assetId, ATTRIBUTES), 'access-denied');
      await expectRejection(library.requestDeletion([assetId]), 'access-denied');
    });

    it('when limited, lists no albums', async () => {
      const { library, addAsset, setAccess } = await createHarness();
      await addAsset({ kind: 'photo', albumTitles: ['Trips'] });
      await setAccess('limited');
      expect(await library.listAlbums()).toEqual([]);
    });

    it('when limited, still finds an asset that the app saved', async () => {
      const { library, setAccess, request } = await setUpSave(createHarness);
      await setAccess('limited');
      const savedId = await library.saveAsset(request);
      expect(await library.findAssetsByToken('k3x9q2', ATTRIBUTES.capturedAtMs)).toEqual([savedId]);
    });
  });
}

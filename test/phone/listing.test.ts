import { describe, expect, it, vi } from 'vitest';
import { expectRejection } from '../contract/harness';
import { createFakePhone, type FakePhone, PLATFORMS } from './fakes';

const PAGE_SIZE = 20;

async function listAllIds({ library }: FakePhone, afterFirstPage = (_listedIds: string[]) => {}) {
  let page = await library.listAssets(null, PAGE_SIZE);
  const ids = page.assets.map((asset) => asset.id);
  afterFirstPage([...ids]);
  while (page.nextCursor !== null) {
    page = await library.listAssets(page.nextCursor, PAGE_SIZE);
    ids.push(...page.assets.map((asset) => asset.id));
  }
  return ids.toSorted();
}

async function listFirstAsset({ library }: FakePhone) {
  return (await library.listAssets(null, 1)).assets[0];
}

describe.each(PLATFORMS)('listing on %s', (os) => {
  it.each([1, 15, 16, 20, 36])(
    'lists each asset once when %i are deleted between pages',
    async (count) => {
      const phone = createFakePhone(os);
      const addedIds = phone.gallery.addAssets(150, { kind: 'photo' });
      const listedIds = await listAllIds(phone, (ids) =>
        ids.slice(0, count).forEach((id) => phone.gallery.trashAsset(id)),
      );
      expect(listedIds).toEqual(addedIds.toSorted());
    },
  );

  it.each([1, 30, 100])('lists each asset once when %i are added between pages', async (count) => {
    const phone = createFakePhone(os);
    const earlierIds = phone.gallery.addAssets(150, { kind: 'photo' });
    const listedIds = await listAllIds(phone, () =>
      phone.gallery.addAssets(count, { kind: 'photo', capturedAtMs: Date.UTC(2025, 0, 1) }),
    );
    expect(listedIds.filter((id) => earlierIds.includes(id))).toEqual(earlierIds.toSorted());
  });

  it('keeps two concurrent listings apart', async () => {
    const phone = createFakePhone(os);
    const addedIds = phone.gallery.addAssets(90, { kind: 'photo' }).toSorted();
    expect(await Promise.all([listAllIds(phone), listAllIds(phone)])).toEqual([addedIds, addedIds]);
  });

  it('reports the duration of a clip that is shorter than a second', async () => {
    const phone = createFakePhone(os);
    phone.gallery.addAsset({ durationSec: 0.75 });
    expect((await listFirstAsset(phone)).durationSec).toBe(0.75);
  });

  it('keeps a date before 1970', async () => {
    const phone = createFakePhone(os);
    const capturedAtMs = Date.UTC(1962, 6, 1);
    phone.gallery.addAsset({ kind: 'photo', capturedAtMs });
    expect((await listFirstAsset(phone)).displayDateMs).toBe(capturedAtMs);
  });

  it('shows no permission prompt of its own', async () => {
    const { library, gallery } = createFakePhone(os);
    gallery.setAccess('undetermined');
    await expectRejection(library.listAssets(null, 1), 'access-denied');
    expect(gallery.access).toBe('undetermined');
  });
});

describe('listing', () => {
  it.each([
    { os: 'ios', include: ['imageSize', 'playableDuration'] },
    { os: 'android', include: [] },
  ] as const)('requests only the fields that are free on $os', async ({ os, include }) => {
    const phone = createFakePhone(os);
    const getPhotos = vi.spyOn(phone.libraries.cameraRoll, 'getPhotos');
    await listFirstAsset(phone);
    expect(getPhotos.mock.calls).toMatchObject([[{ include }]]);
  });

  it('dates an iOS asset without a creation date by its modification, not 1970', async () => {
    const phone = createFakePhone('ios');
    const modifiedAtMs = Date.UTC(2022, 2, 3);
    phone.gallery.addAsset({ kind: 'photo', capturedAtMs: null }, { modifiedAtMs });
    expect((await listFirstAsset(phone)).displayDateMs).toBe(modifiedAtMs);
  });

  it('reports the upright size of a rotated Android video', async () => {
    const phone = createFakePhone('android');
    phone.state.recordOverrides.set(phone.gallery.addAsset(), { rotationDegrees: 90 });
    expect(await listFirstAsset(phone)).toMatchObject({ width: 1080, height: 1920 });
  });
});

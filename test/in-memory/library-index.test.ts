import { type Asset, type LibraryQuery, LIMITS } from '@pare/contracts';
import { describe, expect, it, vi } from 'vitest';

import { recordCalls } from './record-calls';
import { CLIP, launchApp, launchAppWithCopy, MB, PHOTO, type TestApp } from './test-app';

const DEFAULT_QUERY: LibraryQuery = {
  albumId: null,
  kind: null,
  minBytes: 0,
  isCloudOnly: false,
  isNotCompressed: false,
  sortBy: 'date',
};
const WAIT_OPTIONS = { timeout: 30_000 };

function queryItems(app: TestApp, query: Partial<LibraryQuery> = {}) {
  return app.engine.libraryIndex.queryItems({ ...DEFAULT_QUERY, ...query });
}

async function loadAssetIds(app: TestApp, query?: Partial<LibraryQuery>) {
  await app.engine.libraryIndex.load();
  return (await queryItems(app, query)).assetIds;
}

describe('listing', () => {
  it('field case: 100 assets with one timestamp, in pages of 20, are 100 distinct assets', async () => {
    const { app, system, library } = await launchApp();
    library.addAssets(100, () => ({ ...PHOTO, capturedAtMs: Date.UTC(2024, 0, 1) }));
    system.intercept('library.listAssets', ({ args: [cursor, limit] }, proceed) =>
      limit === 20 ? proceed() : system.services.library.listAssets(cursor as string | null, 20),
    );

    const assetIds = await loadAssetIds(app);

    expect(assetIds).toHaveLength(100);
    expect(new Set(assetIds).size).toBe(100);
  });

  it('shows the first page while later ones are still being read', async () => {
    const { app, system, library } = await launchApp();
    library.addAssets(1000, () => PHOTO);
    system.intercept('library.listAssets', ({ args: [cursor] }, proceed) =>
      cursor === null ? proceed() : new Promise(() => {}),
    );

    void app.engine.libraryIndex.load();

    await expect
      .poll(() => queryItems(app), WAIT_OPTIONS)
      .toMatchObject({ isComplete: false, totals: { assetCount: 120, detailedCount: 0 } });
  });

  it('orders by date a library that lists in another order', async () => {
    const { app, system, library } = await launchApp();
    const assetIds = library.addAssets(300, () => PHOTO);
    const { assets } = await system.services.library.listAssets(null, 300);
    const shuffled = assets.map((_asset, index) => assets[(index * 7) % 300]);
    system.intercept('library.listAssets', async ({ args: [cursor] }) =>
      cursor === null
        ? { assets: shuffled.slice(0, 120), nextCursor: 'rest' }
        : { assets: shuffled.slice(119), nextCursor: null },
    );

    expect(await loadAssetIds(app)).toEqual(assetIds);
  });

  it('refuses a library above the asset limit', async () => {
    const { app, system, library } = await launchApp();
    library.addAsset(PHOTO);
    const [asset] = (await system.services.library.listAssets(null, 1)).assets;
    const assets = new Array<Asset>(LIMITS.maxAssetCount / 2 + 1).fill(asset);
    system.intercept('library.listAssets', async () => ({ assets, nextCursor: 'more' }));

    expect(await loadAssetIds(app)).toEqual([]);
    expect(app.engine.libraryIndex.getStatus()).toMatchObject({
      phase: 'failed',
      error: 'too-many-assets',
    });
  });

  it.each(['library.listAssets', 'library.getAssetDetails'] as const)(
    'recovers on the next load after %s fails',
    async (name) => {
      const { app, library } = await launchApp();
      const { libraryIndex } = app.engine;
      library.addAsset(CLIP);
      app.failNextCall(name, 'unexpected');
      await libraryIndex.load();
      expect(libraryIndex.getStatus().phase).toBe('failed');

      await libraryIndex.load();

      expect(libraryIndex.getStatus()).toMatchObject({ phase: 'ready', totalBytes: 10 * MB });
    },
  );
});

describe('queries', () => {
  it.each<[Partial<LibraryQuery>, string[]]>([
    [{ kind: 'video' }, ['small-video', 'cloud-video']],
    [{ kind: 'live' }, ['live']],
    [{ minBytes: 10 * MB }, ['small-video', 'cloud-video']],
    [{ isCloudOnly: true }, ['cloud-video']],
    [{ sortBy: 'size' }, ['cloud-video', 'small-video', 'live', 'photo']],
    [{ kind: 'photo', isCloudOnly: true }, []],
  ])('%o gives %o', async (query, expectedIds) => {
    const { app, library } = await launchApp();
    library.addAsset({ ...PHOTO, id: 'photo' });
    library.addAsset({ ...CLIP, id: 'small-video' });
    library.addAsset({ kind: 'live', id: 'live' });
    library.addAsset({ isCloudOnly: true, id: 'cloud-video' });

    expect(await loadAssetIds(app, query)).toEqual(expectedIds);
  });

  it('follows the members of the chosen album', async () => {
    const { app, library } = await launchApp();
    const firstId = library.addAsset({ albumTitles: ['Trip'] });
    library.addAsset();
    const albumId = library.findAlbum('Trip')!.id;
    expect(await loadAssetIds(app, { albumId })).toEqual([firstId]);

    const secondId = library.addAsset({ albumTitles: ['Trip'] });

    expect(await loadAssetIds(app, { albumId })).toEqual([firstId, secondId]);
  });

  it('starts a section at local midnight', async () => {
    const { app, library } = await launchApp();
    const midnightMs = new Date(2024, 4, 2).getTime();
    for (const offsetMs of [1000, 0, -1]) library.addAsset({ capturedAtMs: midnightMs + offsetMs });
    await app.engine.libraryIndex.load();

    expect((await queryItems(app)).sections).toEqual([
      { dayStartMs: midnightMs, startIndex: 0, assetCount: 2 },
      { dayStartMs: new Date(2024, 4, 1).getTime(), startIndex: 2, assetCount: 1 },
    ]);
  });

  it('leaves a copy and its original out of "not yet compressed"', async () => {
    const { app, library } = await launchAppWithCopy();
    const otherId = library.addAsset(CLIP);

    expect(await loadAssetIds(app, { isNotCompressed: true })).toEqual([otherId]);
  });

  it('knows a copy and its original after a reinstall, but not another file of that name', async () => {
    const { app, system, library, originalId } = await launchAppWithCopy();
    const otherId = library.addAsset({ ...CLIP, fileName: library.getAsset(originalId).fileName });
    system.store.entries.clear();
    await app.relaunch();

    expect(await loadAssetIds(app, { isNotCompressed: true })).toEqual([otherId]);
  });
});

describe('outside changes', () => {
  it('follows an addition, an edit and a deletion automatically', async () => {
    const { app, library } = await launchApp();
    const [editedId, deletedId] = library.addAssets(2, () => CLIP);
    await app.engine.libraryIndex.load();

    const addedId = library.addAsset({ ...CLIP, bytes: 20 * MB });
    library.editAsset(editedId, { bytes: 7 * MB });
    library.trashAsset(deletedId);

    await expect
      .poll(() => queryItems(app), WAIT_OPTIONS)
      .toMatchObject({ assetIds: [editedId, addedId], totals: { totalBytes: 27 * MB } });
  });

  it('lists once for a burst of changes', async () => {
    const { app, system, library } = await launchApp();
    await app.engine.libraryIndex.load();
    const listings = recordCalls(system, 'library.listAssets');

    for (let count = 0; count < 50; count++) library.addAsset(PHOTO);

    await vi.waitUntil(() => app.engine.libraryIndex.getStatus().assetCount === 50, WAIT_OPTIONS);
    expect(listings).toHaveLength(1);
  });

  it('keeps an asset that a deletion between two pages hid from the listing', async () => {
    const { app, system, library } = await launchApp();
    const assetIds = library.addAssets(130, () => PHOTO);
    await app.engine.libraryIndex.load();
    system.interceptOnce('library.listAssets', async (_call, proceed) => {
      const firstPage = await proceed();
      library.trashAsset(assetIds[0]);
      return firstPage;
    });
    library.addAsset(PHOTO);

    expect(await loadAssetIds(app)).toContain(assetIds[120]);
  });

  it('shows only the selected assets once access is limited', async () => {
    const { app, library } = await launchApp();
    const [selectedId] = library.addAssets(3, () => PHOTO);
    await app.engine.libraryIndex.load();

    library.setAccess('limited', [selectedId]);

    await expect
      .poll(() => queryItems(app), WAIT_OPTIONS)
      .toMatchObject({ assetIds: [selectedId] });
  });

  it('removes every asset when access is revoked', async () => {
    const { app, library } = await launchApp();
    library.addAsset(PHOTO);
    await app.engine.libraryIndex.load();

    library.setAccess('denied');

    await expect
      .poll(() => app.engine.libraryIndex.getStatus(), WAIT_OPTIONS)
      .toMatchObject({ error: 'access-denied', assetCount: 0, totalBytes: 0 });
  });
});

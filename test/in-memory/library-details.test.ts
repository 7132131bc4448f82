import { describe, expect, it } from 'vitest';

import { recordCalls } from './record-calls';
import { CLIP, launchApp, MB, PHOTO, type TestApp } from './test-app';

function inspectItems(app: TestApp, ...assetIds: string[]) {
  return app.engine.libraryIndex.inspectItems(assetIds, new AbortController().signal);
}

describe('the details cache', () => {
  it('leaves only modified assets to read after a relaunch', async () => {
    const { app, system, library } = await launchApp();
    const assetIds = library.addAssets(1200, () => ({ ...PHOTO, bytes: MB }));
    await app.engine.libraryIndex.load();
    await app.relaunch();
    library.editAsset(assetIds[700], { bytes: 2 * MB });
    const detailRequests = recordCalls(system, 'library.getAssetDetails');

    await app.engine.libraryIndex.load();

    expect(detailRequests).toEqual([[[assetIds[700]]]]);
    expect(app.engine.libraryIndex.getStatus().totalBytes).toBe(1201 * MB);
  });

  it('drops the file name of a deleted asset at the next launch', async () => {
    const { app, system, library } = await launchApp();
    const assetId = library.addAsset({ ...PHOTO, fileName: 'passport.jpg' });
    const readStore = () => [...system.store.entries.values()].join();
    await app.engine.libraryIndex.load();
    expect(readStore()).toContain('passport');

    library.trashAsset(assetId);
    await app.relaunch();
    await app.engine.libraryIndex.load();

    expect(readStore()).not.toContain('passport');
  });

  it('does not fail the index when it cannot be written', async () => {
    const { app, library } = await launchApp();
    library.addAsset(CLIP);
    app.failEveryCall('store.set', 'not-enough-space');

    await app.engine.libraryIndex.load();

    expect(app.engine.libraryIndex.getStatus()).toMatchObject({ phase: 'ready', detailedCount: 1 });
  });
});

describe('inspection', () => {
  it('reads local items and downloads nothing', async () => {
    const { app, system, library } = await launchApp();
    const localId = library.addAsset({ kind: 'png', isTransparent: true });
    const cloudId = library.addAsset({ isCloudOnly: true });

    await inspectItems(app, localId, cloudId);

    expect(app.engine.libraryIndex.getItem(localId)?.inspection?.hasTransparency).toBe('yes');
    expect(app.engine.libraryIndex.getItem(cloudId)?.inspection).toBeNull();
    expect(system.downloads.runs).toEqual([]);
  });

  it('reads a file again after an edit, but not after favouriting', async () => {
    const { app, system, library } = await launchApp();
    const [editedId, favoriteId] = library.addAssets(2, () => CLIP);
    await inspectItems(app, editedId, favoriteId);
    library.editAsset(editedId);
    library.updateAsset(favoriteId, { isFavorite: true });
    await app.engine.libraryIndex.load();
    const openRequests = recordCalls(system, 'library.open');

    await inspectItems(app, editedId, favoriteId);

    expect(openRequests).toMatchObject([[{ assetId: editedId }]]);
  });
});

import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  createTemporaryPath,
  generatePhoto,
  generateVideo,
  openTestSandbox,
} from '../../../test/support';
import { openSandbox, type ImportOptions } from '..';

async function openWithPhoto(options: ImportOptions = {}) {
  const sandbox = await openTestSandbox();
  const photoPath = await generatePhoto(createTemporaryPath('photo.jpg'));
  const assetId = await sandbox.importFile(photoPath, options);
  return { sandbox, ...sandbox.services, photoPath, assetId };
}

describe('a restart', () => {
  it('keeps the assets, the albums and the stored values', async () => {
    const directory = createTemporaryDirectory();
    const sandbox = await openSandbox(directory);
    const photoPath = await generatePhoto(createTemporaryPath('photo.jpg'));
    const assetId = await sandbox.importFile(photoPath, { albumTitles: ['Trips'] });
    await sandbox.system.updateSettings({ access: 'granted' });
    await sandbox.services.store.set('job:1', { state: 'saved' });

    const { library, store } = (await openSandbox(directory)).services;

    const [album] = await library.listAlbums();
    expect(await library.listAlbumAssetIds(album.id)).toEqual([assetId]);
    expect(await store.get('job:1')).toEqual({ state: 'saved' });
  });

  it('keeps the settings, but returns to the foreground', async () => {
    const directory = createTemporaryDirectory();
    const settings = { isOnline: false, freeBytes: 5000 };
    await (
      await openSandbox(directory)
    ).system.updateSettings({ ...settings, isForeground: false });
    const state = await (await openSandbox(directory)).system.getState();
    expect(state).toMatchObject({ ...settings, access: 'undetermined', isForeground: true });
  });
});

describe('free space', () => {
  it('falls by the size of a work file', async () => {
    const { system, services } = await openTestSandbox();
    await system.updateSettings({ freeBytes: 5000 });
    await services.files.write('output.bin', new Uint8Array(1200));
    expect(await services.device.getFreeBytes()).toBe(3800);
  });

  it('returns only when the recently-deleted area is emptied', async () => {
    const { sandbox, device, assetId, photoPath } = await openWithPhoto();
    await sandbox.system.updateSettings({ freeBytes: 0 });
    await sandbox.system.trashAsset(assetId);
    expect(await device.getFreeBytes()).toBe(0);
    await sandbox.system.emptyTrash();
    expect(await device.getFreeBytes()).toBe((await stat(photoPath)).size);
  });
});

describe('the library', () => {
  it('restores an asset from the recently-deleted area', async () => {
    const { sandbox, library, assetId } = await openWithPhoto();
    await sandbox.system.trashAsset(assetId);
    await sandbox.system.restoreAsset(assetId);
    expect(await library.lookUpAssets([assetId])).toMatchObject([{ presence: 'present' }]);
  });

  it('hides an older asset under limited access until the selection is extended', async () => {
    const { sandbox, library, assetId, photoPath } = await openWithPhoto({ capturedAtMs: 1000 });
    await sandbox.importFile(photoPath, { capturedAtMs: 2000 });
    await sandbox.system.updateSettings({ access: 'limited' });
    expect(await library.lookUpAssets([assetId])).toMatchObject([{ presence: 'unknown' }]);
    await library.manageLimitedSelection();
    expect(await library.lookUpAssets([assetId])).toMatchObject([{ presence: 'present' }]);
  });

  it('makes a JPEG thumbnail for a HEIC, a video and an empty file', async () => {
    const sandbox = await openTestSandbox({ hasThumbnails: true });
    const emptyPath = createTemporaryPath('empty.mov');
    await writeFile(emptyPath, '');
    await sandbox.importFile(await generatePhoto(createTemporaryPath('a.heic')), {
      capturedAtMs: 3,
    });
    await sandbox.importFile(await generateVideo(createTemporaryPath('b.mp4')), {
      capturedAtMs: 2,
    });
    await sandbox.importFile(emptyPath, { capturedAtMs: 1 });

    const { assets } = await sandbox.services.library.listAssets(null, 10);
    const thumbnails = await Promise.all(
      assets.map((asset) => sharp(sandbox.resolvePath(asset.thumbnailUri)).metadata()),
    );
    expect(thumbnails).toMatchObject([320, 160, 8].map((width) => ({ format: 'jpeg', width })));
  });
});

describe('a download in progress', () => {
  async function startDownload() {
    const context = await openWithPhoto({ isCloudOnly: true });
    const { library, assetId } = context;
    const download = library.open({
      runId: 'run',
      assetId,
      downloadStem: 'source',
      allowDownload: true,
    });
    await new Promise((resolve) => library.subscribe(resolve));
    return { ...context, failure: download.catch((error) => error) };
  }

  it('fails with needs-internet, leaving no file, when the device goes offline', async () => {
    const { sandbox, files, failure } = await startDownload();
    await sandbox.system.updateSettings({ isOnline: false });
    expect(await failure).toMatchObject({ code: 'needs-internet' });
    expect(await files.listWorkPaths()).toEqual([]);
  });

  it('leaves its partial file behind after terminateRuns', async () => {
    const { sandbox, files, failure } = await startDownload();
    await sandbox.terminateRuns();
    expect(await failure).toMatchObject({ code: 'cancelled' });
    expect(await files.listWorkPaths()).toEqual(['source.jpg']);
  });
});

describe('terminateRuns', () => {
  it('dismisses a deletion prompt, so that a late answer deletes nothing', async () => {
    const { sandbox, library, assetId } = await openWithPhoto();
    const failure = library.requestDeletion([assetId]).catch((error) => error);
    await sandbox.terminateRuns();
    await sandbox.system.answerDeletionPrompt('confirmed');
    expect(await failure).toMatchObject({ code: 'cancelled' });
    expect(await sandbox.system.getState()).toMatchObject({ prompt: null, trash: [] });
  });
});

describe('paths', () => {
  it.each(['/other/a.jpg', '/sandbox/../a.jpg', '/sandbox/work%2F..%2F..%2Fa.jpg'])(
    'refuses the uri %s',
    async (uri) => {
      const { resolvePath } = await openTestSandbox();
      expect(() => resolvePath(uri)).toThrow('outside the sandbox');
    },
  );

  it.each(['../../escape.jpg', '..', `${'🌄'.repeat(100)}.jpg`])(
    "stores a file named %s in its asset's directory",
    async (fileName) => {
      const { sandbox, library, assetId } = await openWithPhoto({ fileName });
      const filePath = sandbox.resolvePath(sandbox.getAssetUri(assetId));
      expect(path.basename(path.dirname(filePath))).toBe(assetId);
      expect(await library.getAssetDetails([assetId])).toMatchObject([{ fileName }]);
    },
  );
});

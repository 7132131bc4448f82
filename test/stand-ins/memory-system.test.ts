import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { BYTES_PER_MB, PareError } from '@pare/contracts';
import { describe, expect, it, vi } from 'vitest';
import { expectRejection, openAsset, recordEvents } from '../contract/harness';
import { ATTRIBUTES } from '../contract/media-library/library-harness';
import { createMemorySystem, type MemorySystemOptions } from './memory-system';

const CLOUD_VIDEO = { bytes: 200 * BYTES_PER_MB, isCloudOnly: true };

async function expectPending(call: Promise<unknown>) {
  const onSettled = vi.fn();
  call.then(onSettled, onSettled);
  await flushMicrotasks();
  expect(onSettled).not.toHaveBeenCalled();
}

describe('a killed launch', () => {
  it('never settles or carries out a later call', async () => {
    const system = createMemorySystem();
    const launch = system.launch();
    launch.kill();
    await expectPending(launch.services.store.set('key', 1));
    expect(system.store.entries.size).toBe(0);
  });

  it('never learns the result of a call that took effect', async () => {
    const system = createMemorySystem();
    const launch = system.launch();
    system.intercept('store.set', (_call, proceed) => proceed().then(launch.kill));
    await expectPending(launch.services.store.set('key', 1));
    expect(await system.launch().services.store.get('key')).toBe(1);
  });

  it('receives no more events', () => {
    const system = createMemorySystem();
    const launch = system.launch();
    const events = recordEvents(launch.services.device);
    launch.kill();
    system.device.setOnline(false);
    expect(events).toEqual([]);
  });

  it('leaves the partial file of a run', async () => {
    const system = createMemorySystem();
    const launch = system.launch();
    system.downloads.hold();
    const download = openAsset(launch.services.library, system.library.addAsset(CLOUD_VIDEO));
    await system.downloads.waitForRun();
    launch.kill();
    system.downloads.release();
    await expectPending(download);
    expect(system.disk.getWorkFile('download.mov').size).toBe(50 * BYTES_PER_MB);
  });
});

describe('interceptOnce', () => {
  it('affects only the next call of its method', async () => {
    const { services, interceptOnce } = createMemorySystem();
    interceptOnce('store.get', () => Promise.reject(new PareError('unexpected', 'Injected fault')));
    await services.store.set('key', 1);
    await expectRejection(services.store.get('key'), 'unexpected');
    expect(await services.store.get('key')).toBe(1);
  });
});

describe('free space', () => {
  async function saveDownloadedVideo(options: MemorySystemOptions = {}) {
    const system = createMemorySystem({ freeBytes: 1000 * BYTES_PER_MB, ...options });
    const { library, files } = system.services;
    await openAsset(library, system.library.addAsset(CLOUD_VIDEO));
    const savedId = await library.saveAsset({
      workPath: 'download.mov',
      fileName: 'copy.mov',
      mediaType: 'video',
      appAlbumId: null,
      attributes: ATTRIBUTES,
    });
    await files.remove('download.mov');
    return { ...system, savedId };
  }

  it.each([
    { movesSavedFile: false, minimumFreeMb: 600 },
    { movesSavedFile: true, minimumFreeMb: 800 },
  ])('falls to $minimumFreeMb MB when movesSavedFile is $movesSavedFile', async (testCase) => {
    const { disk } = await saveDownloadedVideo(testCase);
    expect(disk.minimumFreeBytes).toBe(testCase.minimumFreeMb * BYTES_PER_MB);
  });

  it('returns only when the trash is emptied', async () => {
    const { disk, library, savedId } = await saveDownloadedVideo();
    library.trashAsset(savedId);
    expect(disk.freeBytes).toBe(800 * BYTES_PER_MB);
    library.emptyTrash();
    expect(disk.freeBytes).toBe(1000 * BYTES_PER_MB);
  });

  it('ends a run that exhausts it with not-enough-space, leaving no file', async () => {
    const { services, library, disk } = createMemorySystem({ freeBytes: 120 * BYTES_PER_MB });
    const download = openAsset(services.library, library.addAsset(CLOUD_VIDEO));
    await expectRejection(download, 'not-enough-space');
    expect(disk.freeBytes).toBe(120 * BYTES_PER_MB);
  });
});

describe('limited access', () => {
  it('makes the presence of an unselected asset unknown', async () => {
    const { services, library } = createMemorySystem();
    const [selectedId, unselectedId] = library.addAssets(2);
    library.setAccess('limited', [selectedId]);
    const lookups = await services.library.lookUpAssets([selectedId, unselectedId]);
    expect(lookups.map((lookup) => lookup.presence)).toEqual(['present', 'unknown']);
  });
});

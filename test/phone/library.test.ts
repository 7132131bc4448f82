import type { AssetRecord } from '@pare/native-media';
import { describe, expect, it, vi } from 'vitest';
import { expectRejection, getSnapshot, openAsset, recordEvents } from '../contract/harness';
import { createFakePhone, PLATFORMS } from './fakes';
import { FILE_TIME_MS } from './fakes/asset-record';

const HIGH_FRAME_RATE_BIT = 1 << 17;

function createResources(contentTypesByResourceType: Record<number, string>) {
  return Object.entries(contentTypesByResourceType).map(([resourceType, contentType]) => ({
    resourceType: Number(resourceType),
    contentType,
    fileName: 'IMG_0001',
    bytes: 1000,
  }));
}

describe('access', () => {
  it.each([
    [30, ['READ_EXTERNAL_STORAGE']],
    [33, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO']],
    [34, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'READ_MEDIA_VISUAL_USER_SELECTED']],
  ])('on API level %i requests %j and the media location', async (apiLevel, names) => {
    const { library, libraries } = createFakePhone('android', apiLevel);
    const requestMultiple = vi.spyOn(libraries.androidPermissions, 'requestMultiple');
    await library.requestAccess();
    expect(requestMultiple).toHaveBeenCalledWith(
      [...names, 'ACCESS_MEDIA_LOCATION'].map((name) => `android.permission.${name}`),
    );
  });

  it('is undetermined on Android until the first prompt', async () => {
    const { library, gallery } = createFakePhone('android');
    gallery.setAccess('undetermined');
    expect(await library.getAccess()).toBe('undetermined');
  });

  it('announces a new limited selection on Android, which sends no event', async () => {
    const { library, gallery } = createFakePhone('android');
    gallery.setAccess('limited', []);
    const events = recordEvents(library);
    await library.manageLimitedSelection();
    expect(events).toContainEqual({ type: 'assets-changed' });
  });
});

describe('presence', () => {
  it.each(PLATFORMS)('of an asset outside the limited selection is unknown on %s', async (os) => {
    const { library, gallery } = createFakePhone(os);
    const id = gallery.addAsset();
    gallery.setAccess('limited', []);
    expect(await library.lookUpAssets([id])).toEqual([{ id, presence: 'unknown' }]);
  });

  it('of a hidden asset is unknown', async () => {
    const { library, gallery, state } = createFakePhone('ios');
    const id = gallery.addAsset();
    state.recordOverrides.set(id, { isHidden: true });
    expect(await library.lookUpAssets([id])).toEqual([{ id, presence: 'unknown' }]);
  });

  it('is not reported as missing when the query fails', async () => {
    const { library, gallery, libraries } = createFakePhone('android');
    vi.spyOn(libraries.media.library, 'readAssets').mockRejectedValue(new Error('No cursor'));
    await expectRejection(library.lookUpAssets([gallery.addAsset()]), 'unexpected');
  });
});

describe('details', () => {
  it.each<[string, Partial<AssetRecord>, object]>([
    ['slow motion', { subtypeMask: HIGH_FRAME_RATE_BIT }, { flags: { isSlowMotion: 'yes' } }],
    ['spatial media', { subtypeMask: 1 << 10 }, { flags: { isSpatial: 'yes' } }],
    ['an animation', { playbackStyle: 2 }, { flags: { isAnimated: 'yes' } }],
    ['a burst', { representsBurst: true }, { representsBurst: true }],
    [
      'a JPEG with a RAW half',
      { resources: createResources({ 1: 'public.jpeg', 4: 'com.canon.cr3-raw-image' }) },
      { flags: { isRaw: 'yes' }, bytes: 2000 },
    ],
    [
      'a DNG by its MIME type',
      { resources: createResources({ 1: 'image/x-adobe-dng' }) },
      { flags: { isRaw: 'yes' } },
    ],
    [
      'a Live Photo with Live switched off',
      { resources: createResources({ 1: 'public.heic', 9: 'com.apple.quicktime-movie' }) },
      { kind: 'live' },
    ],
    [
      'a PNG whose edited version is a JPEG',
      { resources: createResources({ 1: 'public.png', 5: 'public.jpeg' }) },
      { kind: 'photo' },
    ],
  ])('describe %s', async (_name, record, expectedDetails) => {
    const { library, gallery, state } = createFakePhone('ios');
    const id = gallery.addAsset({ kind: 'photo' });
    state.recordOverrides.set(id, record);
    expect(await library.getAssetDetails([id])).toMatchObject([expectedDetails]);
  });

  it("name an edited asset by its original's file", async () => {
    const { library, gallery } = createFakePhone('ios');
    const id = gallery.addAsset({ kind: 'photo', fileName: 'IMG_7.JPG', hasEditHistory: true });
    expect(await library.getAssetDetails([id])).toMatchObject([{ fileName: 'IMG_7.JPG' }]);
  });
});

describe('on iOS', () => {
  function setUpUnrenderedEdits(kind: 'photo' | 'video', record: Partial<AssetRecord>) {
    const phone = createFakePhone('ios');
    const nativeLibrary = phone.libraries.media.library;
    const openFile = nativeLibrary.openAsset;
    nativeLibrary.openAsset = async (...args) => ({
      ...(await openFile(...args)),
      lacksEdits: true,
    });
    const id = phone.gallery.addAsset({ kind });
    phone.state.recordOverrides.set(id, record);
    return { ...phone, id };
  }

  it('refuses the unedited file of an edited asset, and leaves no work file', async () => {
    const { library, files, id } = setUpUnrenderedEdits('photo', {});
    await expectRejection(openAsset(library, id), 'download-failed');
    expect(await files.listWorkPaths()).toEqual([]);
  });

  it('opens the unedited file of a slow-motion video', async () => {
    const { library, files, id } = setUpUnrenderedEdits('video', {
      subtypeMask: HIGH_FRAME_RATE_BIT,
    });
    expect(await files.getSize((await openAsset(library, id)).uri)).toBeGreaterThan(0);
  });

  it('keeps the fingerprint when a sidecar appears', async () => {
    const { library, gallery, state } = createFakePhone('ios');
    const id = gallery.addAsset({ kind: 'photo', bytes: 1000 });
    const { fingerprint } = await getSnapshot(library, id);
    state.recordOverrides.set(id, {
      resources: createResources({ 1: 'public.jpeg', 16: 'public.xml' }),
    });
    expect((await getSnapshot(library, id)).fingerprint).toEqual(fingerprint);
  });

  it('lists no shared album', async () => {
    const { library, gallery, state } = createFakePhone('ios');
    gallery.addAsset({ albumTitles: ['Family', 'Trips'] });
    state.sharedAlbumTitles.add('Family');
    expect(await library.listAlbums()).toMatchObject([{ title: 'Trips' }]);
  });

  it('creates no album under limited access', async () => {
    const { library, gallery } = createFakePhone('ios');
    gallery.setAccess('limited');
    expect(await library.ensureAlbum(null, 'Pare')).toBeNull();
    expect(gallery.albums.size).toBe(0);
  });
});

describe('on Android', () => {
  it('the location is unknown without the permission to read it', async () => {
    const { library, gallery, libraries } = createFakePhone('android');
    vi.spyOn(libraries.androidPermissions, 'check').mockResolvedValue(false);
    expect((await getSnapshot(library, gallery.addAsset())).attributes.location).toBe('unknown');
  });

  it('a directory is not an album that the copy could lack', async () => {
    const { library, gallery } = createFakePhone('android');
    const id = gallery.addAsset({ albumTitles: ['Camera'] });
    expect((await getSnapshot(library, id)).attributes.albumIds).toEqual([]);
  });

  it.each([
    { capturedAt: '2011-03-04T05:06:07', expectedMs: new Date(2011, 2, 4, 5, 6, 7).getTime() },
    { capturedAt: null, expectedMs: FILE_TIME_MS },
  ])(
    'an undated asset whose file says $capturedAt gets a date',
    async ({ capturedAt, expectedMs }) => {
      const { library, gallery } = createFakePhone('android');
      const id = gallery.addAsset({
        kind: 'photo',
        capturedAtMs: null,
        fileMetadata: { capturedAt },
      });
      expect((await getSnapshot(library, id)).attributes.capturedAtMs).toBe(expectedMs);
    },
  );

  it.each([{ editedAtMs: FILE_TIME_MS + 1000 }, { rotationDegrees: 180 }])(
    'the change %j gives another fingerprint',
    async (change) => {
      const { library, gallery, state } = createFakePhone('android');
      const id = gallery.addAsset({ kind: 'photo' });
      const { fingerprint } = await getSnapshot(library, id);
      state.recordOverrides.set(id, change);
      expect((await getSnapshot(library, id)).fingerprint).not.toEqual(fingerprint);
    },
  );
});

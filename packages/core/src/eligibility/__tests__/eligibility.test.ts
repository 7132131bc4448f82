import type { LibraryItem, Preset } from '@pare/contracts';
import { describe, expect, it } from 'vitest';

import {
  ANDROID_CAPABILITIES,
  createAudioTrack,
  createImageInfo,
  createItem,
  createPreset,
  createUninspectedItem,
  createVideoInfo,
  IOS_CAPABILITIES,
  MINIMAL_CAPABILITIES,
} from '../../planning/__tests__/fixtures';
import { getExceededLimit, getItemFacts, getLosses, getSkipReason } from '..';

const createVideo = (info = {}, options = {}) => createItem(createVideoInfo(info), options);
const createPhoto = (info = {}, options = {}) => createItem(createImageInfo(info), options);

function judgeItem(
  item: LibraryItem,
  change: Partial<Preset> = {},
  capabilities = IOS_CAPABILITIES,
) {
  return getSkipReason(getItemFacts(item), createPreset(change), capabilities);
}

describe('getSkipReason', () => {
  it.each([
    ['a RAW file', 'raw', createItem({ type: 'raw', bytes: 1 })],
    ['a JPEG with a RAW half', 'raw', createPhoto({}, { flags: { isRaw: 'yes' } })],
    ['slow motion in the file', 'slow-motion', createVideo({ isSlowMotion: true })],
    [
      'slow motion in the library',
      'slow-motion',
      createVideo({}, { flags: { isSlowMotion: 'yes' } }),
    ],
    ['a spatial photo', 'spatial', createPhoto({ isSpatial: true })],
    [
      'an animation that is also undecodable',
      'animated',
      createPhoto({ format: 'webp', isAnimated: true }),
    ],
    ['an unrecognized file', 'unsupported-format', createItem({ type: 'unrecognized', bytes: 1 })],
    ['an undecodable container', 'unsupported-format', createVideo({ container: 'webm' })],
    [
      'undecodable audio',
      'unsupported-format',
      createVideo({ audioTracks: [createAudioTrack({ codec: 'other' })] }),
    ],
    ['a PQ photo', 'hdr-needs-gain-map', createPhoto({ hdrTransfer: 'pq' })],
    [
      'Dolby Vision without a base layer',
      'hdr-unsupported',
      createVideo({ hasDolbyVision: true, hdrTransfer: 'pq', color: { matrix: 2 } }),
    ],
    ['a video with an alpha channel', 'transparency', createVideo({ hasAlphaChannel: true })],
    ['an SDR photo that the library calls HDR', null, createPhoto({}, { flags: { isHdr: 'yes' } })],
    [
      'an HDR photo whose gain map is unknown',
      null,
      createUninspectedItem(createImageInfo(), { flags: { isHdr: 'yes' } }),
    ],
    ['an item without details', null, { ...createVideo(), details: null, inspection: null }],
  ])('judges %s as %s', (_title, expected, item) => {
    expect(judgeItem(item)).toBe(expected);
  });

  it.each([
    ['hevc', 'hlg', ANDROID_CAPABILITIES, null],
    ['h264', 'hlg', ANDROID_CAPABILITIES, 'hdr-needs-hevc'],
    ['hevc', 'pq', ANDROID_CAPABILITIES, 'hdr-unsupported'],
    ['h264', 'hlg', MINIMAL_CAPABILITIES, 'hdr-unsupported'],
  ] as const)(
    'judges %s for %s video by the device (%#)',
    (videoCodec, hdrTransfer, capabilities, expected) => {
      expect(judgeItem(createVideo({ hdrTransfer }), { videoCodec }, capabilities)).toBe(expected);
    },
  );

  it.each([
    [{ photoFormat: 'heic' }, IOS_CAPABILITIES, null],
    [{ photoFormat: 'jpeg' }, IOS_CAPABILITIES, 'hdr-needs-heic'],
    [{ photoFormat: 'jpeg' }, ANDROID_CAPABILITIES, 'hdr-unsupported'],
    [{ allowSdrCopy: true }, ANDROID_CAPABILITIES, null],
  ] as const)(
    'judges %o for a gain-map photo by the device (%#)',
    (change, capabilities, expected) => {
      expect(judgeItem(createPhoto({ hasGainMap: true }), change, capabilities)).toBe(expected);
    },
  );

  it.each([
    ['yes', { photoFormat: 'jpeg' }, IOS_CAPABILITIES, 'transparency'],
    ['yes', { photoFormat: 'heic' }, ANDROID_CAPABILITIES, 'transparency'],
    ['yes', { photoFormat: 'heic' }, IOS_CAPABILITIES, null],
    ['yes', { photoFormat: 'jpeg', pngLossless: true }, ANDROID_CAPABILITIES, null],
    ['no', { photoFormat: 'jpeg' }, IOS_CAPABILITIES, null],
  ] as const)(
    'judges a PNG with transparency "%s" under %o (%#)',
    (hasTransparency, change, capabilities, expected) => {
      const item = createPhoto({ format: 'png', hasAlphaChannel: true }, { hasTransparency });
      expect(judgeItem(item, change, capabilities)).toBe(expected);
    },
  );

  it.each([
    ['mb', 100, 'already-smaller'],
    ['mb', 99, null],
    ['mbps', 13.1, 'already-smaller'],
    ['mbps', 13, null],
  ] as const)(
    'judges a %s target of %d for a 100 MB video as %s',
    (targetMode, targetValue, expected) => {
      expect(judgeItem(createVideo(), { targetMode, targetValue })).toBe(expected);
    },
  );

  it.each([
    ['further tracks', 'already-smaller', { videoTrackCount: 4 }],
    [
      'PCM audio',
      null,
      { audioTracks: [createAudioTrack({ codec: 'pcm', bitsPerSec: 1_536_000 })] },
    ],
  ])(
    'judges video below the bitrate floor in a file enlarged by %s as %s',
    (_title, expected, info) => {
      expect(judgeItem(createVideo({ bytes: 13_000_000, videoBitsPerSec: 200_000, ...info }))).toBe(
        expected,
      );
    },
  );

  it('skips a photo that is within an MB target', () => {
    expect(judgeItem(createPhoto(), { targetMode: 'mb', targetValue: 4 })).toBe('already-smaller');
  });

  it('does not apply an Mbps target to a photo', () => {
    expect(judgeItem(createPhoto(), { targetMode: 'mbps', targetValue: 100 })).toBeNull();
  });
});

describe('getLosses', () => {
  it.each([
    [[], createVideo()],
    [['motion'], createPhoto({}, { kind: 'live' })],
    [['motion'], createPhoto({ embeddedVideoBytes: 1000 })],
    [['depth', 'hdr'], createPhoto({ hasDepth: true, hasGainMap: true })],
    [['extra-images'], createPhoto({ hasExtraImages: true })],
    [['extra-images'], createPhoto({}, { representsBurst: true })],
    [['edit-history'], createPhoto({}, { hasEditHistory: true })],
    [['edit-history'], createPhoto({ hasEditHistory: true })],
    [['sound-clip'], createPhoto({ hasSoundClip: true })],
    [['spherical-view'], createPhoto({ isSpherical: true })],
    [['spherical-view'], createVideo({ isSpherical: true })],
    [[], createPhoto({ format: 'png', isSpherical: true })],
    [['subtitles'], createVideo({ hasSubtitles: true })],
    [['hdr'], createVideo({ hasLogTransfer: true })],
    [['hdr10-plus'], createVideo({ hasHdr10Plus: true })],
    [
      ['extra-video-tracks', 'dolby-vision'],
      createVideo({ videoTrackCount: 2, hasDolbyVision: true }),
    ],
    [
      ['extra-audio-tracks'],
      createVideo({ audioTracks: [createAudioTrack(), createAudioTrack()] }),
    ],
    [['surround-sound'], createVideo({ audioTracks: [createAudioTrack({ channelCount: 6 })] })],
  ])('names %j (%#)', (expected, item) => {
    expect(getLosses(getItemFacts(item), createPreset(), ANDROID_CAPABILITIES)).toEqual(expected);
  });

  it('names no loss where the gain map is kept', () => {
    const facts = getItemFacts(createPhoto({ hasGainMap: true }));
    expect(getLosses(facts, createPreset({ allowSdrCopy: true }), IOS_CAPABILITIES)).toEqual([]);
  });
});

describe('getExceededLimit', () => {
  const largePng = createPhoto({ format: 'png', displaySize: { width: 8001, height: 8000 } });

  it.each([
    [null, createVideo({ durationSec: 43_200 })],
    ['video-too-long', createVideo({ durationSec: 43_201 })],
    [null, createPhoto({ displaySize: { width: 25_000, height: 10_000 } })],
    ['photo-too-large', createPhoto({ displaySize: { width: 25_001, height: 10_000 } })],
    ['png-too-large', largePng],
  ])('returns %s (%#)', (expected, item) => {
    expect(getExceededLimit(getItemFacts(item), createPreset())).toBe(expected);
  });

  it('applies the PNG limit to lossless copies only', () => {
    expect(
      getExceededLimit(getItemFacts(largePng), createPreset({ pngLossless: false })),
    ).toBeNull();
  });
});

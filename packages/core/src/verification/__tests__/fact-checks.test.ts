import type { PhotoPlan, Preset, VideoInfo } from '@pare/contracts';
import { describe, expect, it } from 'vitest';

import { planVideo } from '../../planning';
import {
  createAudioTrack,
  createImageInfo,
  createPreset,
  createVideoInfo,
  IOS_CAPABILITIES,
  NO_METADATA,
} from '../../planning/__tests__/fixtures';
import { checkImageFacts } from '../check-image-facts';
import { checkVideoFacts } from '../check-video-facts';

const location = { latitude: -33.86, longitude: -70.65, altitudeMeters: null };
const metadata = { ...NO_METADATA, capturedAt: '2019-05-04T10:00:00+02:00', location };

describe('checkVideoFacts', () => {
  function listMismatches(
    output: Partial<VideoInfo>,
    source: Partial<VideoInfo> = {},
    change: Partial<Preset> = {},
  ) {
    const plan = planVideo(
      createVideoInfo(source),
      metadata,
      createPreset(change),
      IOS_CAPABILITIES,
    );
    const mismatches = checkVideoFacts(
      plan,
      createVideoInfo({ codec: 'hevc', metadata, ...output }),
    );
    return mismatches.map(({ property }) => property);
  }

  it('accepts an output within the tolerances', () => {
    expect(listMismatches({ durationSec: 60.09, frameCount: 1798 })).toEqual([]);
  });

  it.each([
    ['format', { codec: 'h264' }],
    ['dimensions', { displaySize: { width: 1080, height: 1920 } }],
    ['duration', { durationSec: 59.8 }],
    ['frame-rate', { frameCount: 1750 }],
    ['sound', { audioTracks: [] }],
    ['sound', { audioTracks: [createAudioTrack({ durationSec: 59 })] }],
    ['sound', { audioTracks: [createAudioTrack({ channelCount: 1 })] }],
    ['date', { metadata: { ...metadata, capturedAt: '2026-01-01T00:00:00Z' } }],
    ['date', { metadata: { ...metadata, capturedAt: null } }],
    ['location', { metadata: { ...metadata, location: null } }],
    ['location', { metadata: { ...metadata, location: { ...location, latitude: 33.86 } } }],
  ])('reports %s (%#)', (property, output) => {
    expect(listMismatches(output)).toEqual([property]);
  });

  it('reports an HDR source that was tone-mapped', () => {
    const color = { primaries: 9, transfer: 18, matrix: 9, isFullRange: false };
    expect(listMismatches({}, { hdrTransfer: 'hlg', color })).toEqual(['hdr', 'color-profile']);
  });

  it('reports a constant-rate clip that ends up below its limit', () => {
    expect(listMismatches({ frameCount: 1500 }, { framesPerSec: 60 }, { maxFps: 30 })).toEqual([
      'frame-rate',
    ]);
  });

  it('accepts a variable-rate clip that averages less than its limit', () => {
    const source = { framesPerSec: 45, maxFrameDurationSec: 0.5 };
    expect(listMismatches({ frameCount: 1500 }, source, { maxFps: 30 })).toEqual([]);
  });
});

describe('checkImageFacts', () => {
  const source = createImageInfo({ hasGainMap: true, colorProfile: 'display-p3', metadata });
  const displaySize = { width: 2048, height: 1536 };
  const plan: PhotoPlan = {
    type: 'photo',
    source,
    format: 'heic',
    displaySize,
    quality: 0.7,
    keepGainMap: true,
    keepAlpha: false,
    keepColorProfile: true,
    metadata,
    exif: new Uint8Array(),
  };
  const output = { ...source, format: 'heic', displaySize } as const;

  it('accepts a short edge that was rounded the other way', () => {
    expect(
      checkImageFacts(plan, { ...output, displaySize: { width: 2048, height: 1535 } }),
    ).toEqual([]);
  });

  it.each([
    ['format', { format: 'jpeg' }],
    ['dimensions', { displaySize: { width: 1280, height: 960 } }],
    ['hdr', { hasGainMap: false }],
    ['color-profile', { colorProfile: 'srgb' }],
    ['motion', { embeddedVideoBytes: 1000 }],
    ['date', { metadata: { ...metadata, capturedAt: '2019-05-04T10:00:00' } }],
  ])('reports %s', (property, fields) => {
    expect(checkImageFacts(plan, { ...output, ...fields })).toMatchObject([{ property }]);
  });

  it('reports a location that was not planned, without its coordinates', () => {
    expect(checkImageFacts({ ...plan, metadata: { ...metadata, location: null } }, output)).toEqual(
      [{ property: 'location', detail: expect.not.stringMatching(/\d/) }],
    );
  });
});

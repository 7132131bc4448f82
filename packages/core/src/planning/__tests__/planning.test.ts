import type { AudioTrackInfo, Preset, VideoInfo } from '@pare/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planAudio, planPhotoSize, planVideo, planVideoSize } from '..';
import {
  ANDROID_CAPABILITIES,
  createAudioTrack,
  createPreset,
  createVideoInfo,
  IOS_CAPABILITIES,
  NO_METADATA,
} from './fixtures';

function planSource(source: Partial<VideoInfo>, change: Partial<Preset> = {}) {
  return planVideo(createVideoInfo(source), NO_METADATA, createPreset(change), IOS_CAPABILITIES);
}

describe('planVideo', () => {
  it.each([
    ['subtracts the audio from the target', {}, {}, 5_205_333],
    ['gives a silent clip the whole target', { audioTracks: [] }, {}, 5_333_333],
    ['subtracts the real bitrate of unchanged audio', {}, { audioKbps: null }, 5_141_333],
    ['counts an MB as a million bytes', {}, { targetMode: 'mb', targetValue: 15 }, 1_872_000],
    ['uses an Mbps target directly', {}, { targetMode: 'mbps', targetValue: 2.5 }, 2_500_000],
    ['stops at the floor', {}, { targetMode: 'mb', targetValue: 1 }, 300_000],
    ['stops at the bitrate of the source', { videoBitsPerSec: 2_000_000 }, {}, 2_000_000],
    ['starts Auto at 80% of the source', { audioTracks: [] }, { targetMode: 'auto' }, 10_666_666],
  ])('%s', (_title, source, change, expected) => {
    expect(planSource(source, change).videoBitsPerSec).toBe(expected);
  });

  it.each([
    [60, 30, { frameRateLimit: 30, framesPerSec: 30 }],
    [25, 24, { frameRateLimit: 24, framesPerSec: 24 }],
    [24, 30, { frameRateLimit: null, framesPerSec: 24 }],
    [60.06, 60, { frameRateLimit: null, framesPerSec: 60.06 }],
  ])('plans %d fps under a limit of %d', (framesPerSec, maxFps, expected) => {
    expect(planSource({ framesPerSec }, { maxFps })).toMatchObject(expected);
  });

  it.each([
    ['HD', { width: 1280, height: 720 }, 1],
    ['SD', { width: 640, height: 480 }, 6],
  ])('tags untagged %s as players guess it, and keeps its range', (_title, displaySize, matrix) => {
    const color = { primaries: 2, transfer: 2, matrix: 2, isFullRange: true };
    expect(planSource({ displaySize, color }).color).toEqual({
      primaries: 1,
      transfer: 1,
      matrix,
      isFullRange: true,
    });
  });

  it('keeps HDR in 10 bits', () => {
    const color = { primaries: 9, transfer: 18, matrix: 9, isFullRange: false };
    expect(planSource({ hdrTransfer: 'hlg', color })).toMatchObject({
      bitDepth: 10,
      hdrTransfer: 'hlg',
      color,
    });
  });
});

describe('planAudio', () => {
  function planTrack(
    track: Partial<AudioTrackInfo>,
    audioKbps: number | null,
    capabilities = IOS_CAPABILITIES,
  ) {
    return planAudio([createAudioTrack(track)], createPreset({ audioKbps }), capabilities);
  }

  it.each([64_000, 129_000])('copies %d bps AAC under a limit of 128 kbps', (bitsPerSec) => {
    expect(planTrack({ bitsPerSec, trackIndex: 1 }, 128)).toEqual({ mode: 'copy', trackIndex: 1 });
  });

  it('keeps a mono track mono', () => {
    expect(planTrack({ channelCount: 1, sampleRateHz: 44_100 }, 64)).toMatchObject({
      mode: 'aac',
      bitsPerSec: 64_000,
      channelCount: 1,
      sampleRateHz: 44_100,
    });
  });

  it('encodes unchanged audio that the container cannot hold', () => {
    const track = { codec: 'pcm', sampleRateHz: 96_000, bitsPerSec: 3_072_000 } as const;
    expect(planTrack(track, null, ANDROID_CAPABILITIES)).toMatchObject({
      mode: 'aac',
      bitsPerSec: 192_000,
      sampleRateHz: 48_000,
    });
  });

  it('raises neither the bitrate nor the sample rate of AMR', () => {
    const track = {
      codec: 'amr',
      channelCount: 1,
      sampleRateHz: 8000,
      bitsPerSec: 12_800,
    } as const;
    expect(planTrack(track, 128)).toMatchObject({
      mode: 'aac',
      bitsPerSec: 12_800,
      sampleRateHz: 8000,
    });
  });

  it.each([
    [192, IOS_CAPABILITIES, 6],
    [128, IOS_CAPABILITIES, 2],
    [192, ANDROID_CAPABILITIES, 2],
  ])(
    'keeps 5.1 at %d kbps only where bitrate and device allow (%#)',
    (audioKbps, capabilities, channelCount) => {
      expect(
        planTrack({ channelCount: 6, bitsPerSec: 384_000 }, audioKbps, capabilities),
      ).toMatchObject({ channelCount });
    },
  );
});

describe('planVideoSize', () => {
  it('limits the short edge of a portrait video', () => {
    expect(planVideoSize({ width: 2160, height: 3840 }, 1080)).toEqual({
      width: 1080,
      height: 1920,
    });
  });

  it('gives even edges that never exceed those of the source', () => {
    const edge = fc.integer({ min: 2, max: 8192 });
    const property = fc.property(
      edge,
      edge,
      fc.constantFrom(null, 720, 1080),
      (width, height, maxShortEdge) => {
        const size = planVideoSize({ width, height }, maxShortEdge);
        expect([size.width % 2, size.height % 2]).toEqual([0, 0]);
        expect(size.width <= width && size.height <= height).toBe(true);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('planPhotoSize', () => {
  it.each([
    [
      { width: 3024, height: 4032 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 801, height: 601 },
      { width: 801, height: 601 },
    ],
    [
      { width: 20_000, height: 2 },
      { width: 2048, height: 1 },
    ],
  ])('fits %o to a long edge of 2048', (source, expected) => {
    expect(planPhotoSize(source, 2048)).toEqual(expected);
  });
});

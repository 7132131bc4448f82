import { describe, expect, it } from 'vitest';
import {
  buildBox,
  buildFullBox,
  buildSamsungTrailer,
  type BytePart,
  createPadding,
  encodeInt32,
  encodeInt8,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import {
  AV1_CONFIG,
  H264_CONFIG,
  HEVC_CONFIG,
} from '../../../../../test/file-builders/codec-configs';
import { buildColorBox } from '../../../../../test/file-builders/heif';
import {
  buildAacEntry,
  buildAudioEntry,
  buildKeyedMetadata,
  buildMp4,
  buildVideoEntry,
  FILE_TYPE_BOX,
  type TrackOptions,
} from '../../../../../test/file-builders/mp4';
import { inspectBytes, inspectVideoBytes } from './builders/sources';

const inspectTracks = (...tracks: TrackOptions[]) => inspectVideoBytes(buildMp4({ tracks }));
const inspectEntry = (...boxes: BytePart[]) =>
  inspectTracks({ sampleEntry: buildVideoEntry('hvc1', boxes) });

describe('MP4 geometry', () => {
  it.each([
    [[1, 0, 0, 1], 0, 1920],
    [[0, 1, -1, 0], 90, 1080],
    [[-1, 0, 0, -1], 180, 1920],
    [[0, -1, 1, 0], 270, 1080],
    [[-1, 0, 0, 1], 0, 1920],
    [[0, 1, 1, 0], 270, 1080],
    [[0, 0, 0, 0], 0, 1920],
  ])('reads the matrix %j as a rotation of %i', async (matrix, rotation, width) => {
    expect(await inspectTracks({ matrix })).toMatchObject({ rotation, displaySize: { width } });
  });

  it.each([
    ['HEVC', HEVC_CONFIG],
    ['H.264', H264_CONFIG],
  ])('prefers the cropped size in the %s bitstream to the sample entry', async (_, config) => {
    expect((await inspectEntry(config)).displaySize).toEqual({ width: 130, height: 74 });
  });

  it('applies the clean aperture and then the pixel aspect ratio', async () => {
    const info = await inspectEntry(
      buildBox('clap', encodeInt32(1440, 1, 1000, 1, 0, 1, 0, 1)),
      buildBox('pasp', encodeInt32(3, 2)),
    );
    expect(info.displaySize).toEqual({ width: 2160, height: 1000 });
  });
});

describe('MP4 HDR and spatial video', () => {
  it.each([
    [16, 'pq'],
    [18, 'hlg'],
    [14, null],
  ])('reads transfer %i in BT.2020 as %s', async (transfer, expected) => {
    expect((await inspectEntry(buildColorBox(9, transfer, 9))).hdrTransfer).toBe(expected);
  });

  it.each([
    ['HEVC', HEVC_CONFIG, 'pq'],
    ['H.264', H264_CONFIG, 'hlg'],
    ['AV1', AV1_CONFIG, 'pq'],
  ])(
    'finds HDR in the %s bitstream although the container says SDR',
    async (_, config, hdrTransfer) => {
      expect(await inspectEntry(config, buildColorBox(1, 1, 1))).toMatchObject({
        bitDepth: 10,
        hdrTransfer,
      });
    },
  );

  it.each([
    [4, 'hlg', 9],
    [1, 'pq', 9],
    [0, 'pq', 15],
  ])(
    'reads Dolby Vision compatibility %i as %s with matrix %i',
    async (compatibility, hdrTransfer, matrix) => {
      const info = await inspectEntry(
        buildBox('dvvC', encodeInt8(1, 0, 16, 5, compatibility << 4)),
      );
      expect(info).toMatchObject({ hasDolbyVision: true, hdrTransfer, color: { matrix } });
    },
  );

  it.each([
    ['lhvC', buildBox('lhvC')],
    ['vexu', buildBox('vexu')],
    ['st3d', buildFullBox('st3d', encodeInt8(2))],
  ])('reports %s as spatial', async (_, box) => {
    expect((await inspectEntry(box)).isSpatial).toBe(true);
  });

  it('does not take an alpha layer for a second view', async () => {
    expect(await inspectEntry(buildBox('lhvC'), buildBox('almo'))).toMatchObject({
      isSpatial: false,
      hasAlphaChannel: true,
    });
  });
});

describe('MP4 slow motion', () => {
  function inspectKeys(framesPerSec: number, keys: Record<string, number>) {
    const tracks: TrackOptions[] = [{ durations: [[60, 600 / framesPerSec]] }];
    return inspectVideoBytes(buildMp4({ tracks, movieBoxes: buildKeyedMetadata(keys) }));
  }

  it.each([
    [240, 30, true],
    [120, 60, true],
    [120, 120, false],
    [30, 30, false],
    [30, 12, false],
    [60, 24, false],
  ])(
    'judges capture at %i and playback at %i frames per second as %s',
    async (captureRate, framesPerSec, expected) => {
      expect(
        (await inspectKeys(framesPerSec, { 'com.android.capture.fps': captureRate })).isSlowMotion,
      ).toBe(expected);
    },
  );

  it.each([
    [0, 120, true],
    [1, 120, false],
    [0, 30, false],
  ])(
    "judges Apple's full-rate intent %i at %i frames per second as %s",
    async (intent, framesPerSec, expected) => {
      const keys = { 'com.apple.quicktime.full-frame-rate-playback-intent': intent };
      expect((await inspectKeys(framesPerSec, keys)).isSlowMotion).toBe(expected);
    },
  );

  it.each([
    ['SlowMotion_Data', true, 0x0890],
    ['Super_SlowMotion_Data', true, 0x0b00],
    ['Image_UTC_Data', false, 0x0a01],
  ])('judges a Samsung trailer with %s as %s', async (name, expected, type) => {
    const info = await inspectVideoBytes(
      buildMp4(),
      buildBox('sefd', buildSamsungTrailer(type, name, '1:9:2')),
    );
    expect(info.isSlowMotion).toBe(expected);
  });

  it('recognises an edit that plays at a quarter of the speed', async () => {
    expect(await inspectTracks({ edits: [[4800, 0, 0.25]] })).toMatchObject({
      isSlowMotion: true,
      durationSec: 8,
    });
  });
});

describe('MP4 tracks', () => {
  it.each([
    [
      'mono AAC',
      buildAacEntry(encodeInt8(0x12, 0x08)),
      { codec: 'aac', channelCount: 1, sampleRateHz: 44100 },
    ],
    ['5.1 AAC', buildAacEntry(encodeInt8(0x11, 0xb0)), { channelCount: 6, sampleRateHz: 48000 }],
    [
      'HE-AAC v2',
      buildAacEntry(encodeInt8(0xeb, 0x8a, 0x08, 0)),
      { channelCount: 2, sampleRateHz: 44100 },
    ],
    ['AMR', buildAudioEntry('samr'), { codec: 'amr', channelCount: 1, sampleRateHz: 8000 }],
  ])('describes %s by its codec, not by the sample entry', async (_, sampleEntry, expected) => {
    expect((await inspectTracks({}, { handler: 'soun', sampleEntry })).audioTracks).toMatchObject([
      expected,
    ]);
  });

  it.each([
    ['spatial audio', { sampleEntry: buildAudioEntry('apac') }],
    ['a disabled track', { isEnabled: false }],
  ])('lists an enabled AAC track before %s', async (_, firstTrack) => {
    const info = await inspectTracks({}, { handler: 'soun', ...firstTrack }, { handler: 'soun' });
    expect(info.audioTracks.map(({ trackIndex }) => trackIndex)).toEqual([1, 0]);
  });

  it('passes over a cover picture for the main video track', async () => {
    const info = await inspectTracks({ durations: [[1, 1200]] }, {}, { handler: 'meta' });
    expect(info).toMatchObject({ videoTrackIndex: 1, videoTrackCount: 2, frameCount: 60 });
  });

  it('reports an auxiliary video track as depth', async () => {
    expect(await inspectTracks({}, { handler: 'auxv' })).toMatchObject({
      hasDepth: true,
      videoTrackCount: 1,
    });
  });

  it('reports a file with sound only as unrecognized', async () => {
    expect((await inspectTracks({ handler: 'soun' })).type).toBe('unrecognized');
  });
});

describe('MP4 integrity', () => {
  it.each([
    ['qt  ', 'mov'],
    ['3gp4', '3gp'],
    ['XAVC', 'mp4'],
  ])('reads the brand "%s" as %s', async (brand, container) => {
    const info = await inspectVideoBytes(
      buildBox('ftyp', brand, encodeInt32(0)),
      buildMp4().subarray(FILE_TYPE_BOX.length),
    );
    expect(info.container).toBe(container);
  });

  it('accepts an unknown trailer', async () => {
    expect((await inspectVideoBytes(buildMp4(), '\xff\xfe vendor data')).frameCount).toBe(60);
  });

  it.each(['vide', 'soun'])(
    'rejects a %s track whose samples end after the file',
    async (handler) => {
      await expect(inspectTracks({}, { handler, sampleBytes: 1000 })).rejects.toMatchObject({
        code: 'truncated-file',
      });
    },
  );

  it('recognises a spatial video whose samples are missing', async () => {
    const info = await inspectTracks({
      sampleEntry: buildVideoEntry('hvc1', buildBox('vexu')),
      chunkOffset: 1e9,
    });
    expect(info.isSpatial).toBe(true);
  });

  it('rejects a recording that stopped before its movie box was written', async () => {
    const bytes = joinBytes(FILE_TYPE_BOX, encodeInt32(0), 'mdat', createPadding(500, 1));
    await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'truncated-file' });
  });

  it('rejects a sample count that its table cannot hold', async () => {
    const tableBoxes = buildFullBox('stsz', encodeInt32(0, 0x7fffffff));
    await expect(inspectTracks({ tableBoxes })).rejects.toMatchObject({ code: 'corrupt-file' });
  });

  it('rejects a damaged sound track instead of reporting a silent video', async () => {
    const bytes = buildMp4({ tracks: [{}, { handler: 'soun' }] });
    bytes.writeUInt32BE(1_000_000, bytes.lastIndexOf('trak') - 4);
    await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'corrupt-file' });
  });
});

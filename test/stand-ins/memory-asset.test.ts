import { inspectMedia } from '@pare/formats';
import { describe, expect, it } from 'vitest';
import type { AssetOptions } from './asset-options';
import { readMemoryFile } from './media/memory-file';
import { createMemoryAsset } from './memory-asset';

function inspectAsset(options: AssetOptions) {
  const file = createMemoryAsset(options, 1).getFile();
  return inspectMedia({
    size: file.size,
    read: async (offset, length) => readMemoryFile(file, offset, length),
  });
}

describe('a memory file', () => {
  it.each<[AssetOptions, object]>([
    [
      {},
      {
        bytes: 100_000_000,
        container: 'mov',
        codec: 'h264',
        displaySize: { width: 1920, height: 1080 },
        durationSec: 60,
        framesPerSec: 30,
        videoBitsPerSec: expect.closeTo(13_205_000, -4),
        hdrTransfer: null,
        audioTracks: [{ codec: 'aac', bitsPerSec: 128_000, channelCount: 2, sampleRateHz: 48_000 }],
      },
    ],
    [
      { bytes: 9e9, durationSec: 3600 },
      { bytes: 9e9, durationSec: 3600 },
    ],
    [
      { container: 'mp4', audioTrackCount: 0 },
      { container: 'mp4', audioTracks: [] },
    ],
    [{ audioChannelCount: 6 }, { audioTracks: [{ channelCount: 6 }] }],
    [{ hdrTransfer: 'hlg' }, { codec: 'hevc', bitDepth: 10, hdrTransfer: 'hlg' }],
    [{ hdrTransfer: 'hlg', hasDolbyVision: true }, { hasDolbyVision: true }],
    [{ isSpatial: true }, { isSpatial: true }],
    [{ kind: 'photo' }, { format: 'jpeg', hasGainMap: false, displaySize: { width: 4032 } }],
    [
      { kind: 'photo', hasGainMap: true },
      { format: 'jpeg', hasGainMap: true },
    ],
    [
      { kind: 'photo', photoFormat: 'heic' },
      { format: 'heic', colorProfile: 'srgb' },
    ],
    [{ kind: 'photo', photoFormat: 'heic', hasGainMap: true }, { hasGainMap: true }],
    [
      { kind: 'photo', hdrTransfer: 'pq' },
      { hdrTransfer: 'pq', bitDepth: 10, hasGainMap: false },
    ],
    [
      { kind: 'photo', hasDepth: true },
      { hasDepth: true, hasAlphaChannel: false },
    ],
    [{ kind: 'photo', isTransparent: true }, { hasAlphaChannel: true }],
    [{ kind: 'photo', isRaw: true }, { type: 'raw' }],
    [{ kind: 'png' }, { format: 'png', displaySize: { width: 64, height: 48 } }],
    [
      { kind: 'png', bytes: 2_000_000 },
      { format: 'png', bytes: 2_000_000 },
    ],
  ])('built from %j is inspected as such', async (options, expectedInfo) => {
    expect(await inspectAsset(options)).toMatchObject(expectedInfo);
  });

  it.each<AssetOptions>([
    { kind: 'video' },
    { kind: 'photo' },
    { kind: 'photo', photoFormat: 'heic' },
    { kind: 'png' },
  ])('built from %j holds its capture metadata', async (options) => {
    const fileMetadata = {
      capturedAt: '2019-05-04T10:00:00-04:00',
      location: { latitude: -33.86, longitude: -70.65, altitudeMeters: 520 },
      cameraMake: 'Apple',
      cameraModel: 'iPhone 15',
    };
    const location = {
      latitude: expect.closeTo(-33.86, 6),
      longitude: expect.closeTo(-70.65, 6),
      altitudeMeters: 520,
    };

    expect(await inspectAsset({ ...options, fileMetadata })).toMatchObject({
      metadata: { ...fileMetadata, location },
    });
  });
});

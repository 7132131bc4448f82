import type { EncoderPlan, Preset } from '@pare/contracts';
import { BUILT_IN_PRESETS, createMediaPipeline } from '@pare/core';
import { describe, expect, it, vi } from 'vitest';
import { createCapabilities } from '../../apps/mobile/src/services/encoder/capabilities';
import { chooseEncoder } from '../../apps/mobile/src/services/encoder/choose-encoder';
import { createVideoSettings } from '../../apps/mobile/src/services/encoder/video-settings';
import { expectRejection, getSnapshot, openAsset } from '../contract/harness';
import type { AssetOptions } from '../stand-ins';
import { createFakePhone, PLATFORMS } from './fakes';
import { PHOTO_OUTPUT_BYTES } from './fakes/encoders';

const ANDROID = { os: 'android', apiLevel: 34 } as const;
const CAPTURED_AT_MS = Date.UTC(2019, 4, 4, 8);
const SANTIAGO = { latitude: -33.86, longitude: -70.65, altitudeMeters: null };
const CLIP = { bytes: 10_000_000, durationSec: 4, capturedAtMs: CAPTURED_AT_MS };

/** Plans a copy as the app does. */
async function setUpRun(os: 'ios' | 'android', asset: AssetOptions, preset: Partial<Preset> = {}) {
  const phone = createFakePhone(os);
  const { library, encoder } = phone;
  const id = phone.gallery.addAsset(asset);
  const source = { ...(await openAsset(library, id)), snapshot: await getSnapshot(library, id) };
  const pipeline = createMediaPipeline(phone, await encoder.getCapabilities());
  const { work } = await pipeline.planWork(source, { ...BUILT_IN_PRESETS.balanced, ...preset });
  return {
    ...phone,
    plan: work.plan,
    sourceUri: source.uri,
    compress: vi.spyOn(phone.libraries.imageCompressor, 'compress'),
    startRun: (plan: EncoderPlan = work.plan) =>
      encoder.start({ runId: 'run', sourceUri: source.uri, outputPath: 'output', plan }),
    verifyCopy: (uri: string) => pipeline.verifyCopy(work, uri),
  };
}

function setUpJpegRun(asset: AssetOptions = {}, os: 'ios' | 'android' = 'android') {
  return setUpRun(os, { kind: 'photo', location: SANTIAGO, ...asset }, { photoFormat: 'jpeg' });
}

describe('chooseEncoder', () => {
  it('chooses the compressor for a full-size JPEG of an sRGB JPEG on Android', async () => {
    const { plan } = await setUpJpegRun();
    expect(chooseEncoder(ANDROID, plan)).toBe('compressor');
  });

  it('chooses the native encoder for that plan on iOS', async () => {
    const { plan } = await setUpJpegRun({}, 'ios');
    expect(chooseEncoder({ os: 'ios' }, plan)).toBe('native-media');
  });

  const FIFTY_MEGAPIXELS = { displaySize: { width: 8160, height: 6120 } };
  it.each([
    ['HEIC output', { format: 'heic' }, {}],
    ['a smaller output', { displaySize: { width: 2048, height: 1536 } }, {}],
    ['a HEIC source', {}, { format: 'heic' }],
    ['a Display P3 source', {}, { colorProfile: 'display-p3' }],
    ['a gain map', {}, { hasGainMap: true }],
    ['50 megapixels', FIFTY_MEGAPIXELS, FIFTY_MEGAPIXELS],
  ])('chooses the native encoder for %s', async (_name, planChanges, sourceChanges) => {
    const { plan } = await setUpJpegRun();
    const changedPlan = { ...plan, ...planChanges, source: { ...plan.source, ...sourceChanges } };
    expect(chooseEncoder(ANDROID, changedPlan)).toBe('native-media');
  });

  it.each(PLATFORMS)('chooses the native encoder for SDR H.264 on %s', async (os) => {
    const { plan, libraries } = await setUpRun(os, CLIP, { videoCodec: 'h264', audioKbps: null });
    expect(chooseEncoder(libraries.platform, plan)).toBe('native-media');
  });
});

describe('a JPEG from react-native-compressor', () => {
  it.each([
    { width: 4032, height: 3024 },
    { width: 480, height: 640 },
  ])('passes verification at $width × $height', async (size) => {
    const { startRun, verifyCopy, libraries } = await setUpJpegRun(size);
    const encodePhoto = vi.spyOn(libraries.media.photoEncoder, 'encodePhoto');
    expect(await verifyCopy((await startRun()).uri)).toEqual([]);
    expect(encodePhoto).not.toHaveBeenCalled();
  });

  it('is bounded by the stored size of a sideways source', async () => {
    const { plan, startRun, compress } = await setUpJpegRun({ width: 3024, height: 4032 });
    await startRun({ ...plan, source: { ...plan.source, orientation: 6 } });
    expect(compress.mock.calls[0][1]).toMatchObject({ maxWidth: 4032, maxHeight: 3024 });
  });

  it("is encoded natively, and the original stays, when it answers with its input's path", async () => {
    const sourceBytes = PHOTO_OUTPUT_BYTES / 2;
    const { startRun, files, sourceUri } = await setUpJpegRun({ bytes: sourceBytes });
    expect((await startRun()).bytes).toBe(PHOTO_OUTPUT_BYTES);
    expect(await files.getSize(sourceUri)).toBe(sourceBytes);
  });

  it('is encoded natively when the library fails', async () => {
    const { startRun, verifyCopy, compress } = await setUpJpegRun();
    compress.mockRejectedValue(new Error('decodeFile(...) must not be null'));
    expect(await verifyCopy((await startRun()).uri)).toEqual([]);
  });

  it('leaves no file after a cancellation, which the library cannot receive', async () => {
    const { startRun, encoder, files, state } = await setUpJpegRun();
    await Promise.all([expectRejection(startRun(), 'cancelled'), encoder.cancel('run')]);
    expect([...(await files.listWorkPaths()), ...state.cachedFiles.keys()]).toEqual([]);
  });
});

describe('a video', () => {
  it('has its capture date in the movie header on iOS', async () => {
    const { startRun, files } = await setUpRun('ios', CLIP);
    const header = Buffer.from(await files.read((await startRun()).uri, 0, 4096));
    const secondsSince1904 = header.readUInt32BE(header.indexOf('mvhd') + 8);
    expect(Date.UTC(1904, 0, 1) + secondsSince1904 * 1000).toBe(CAPTURED_AT_MS);
  });

  it('leaves no file when writing that date fails', async () => {
    const { startRun, files, libraries } = await setUpRun('ios', CLIP);
    const error = new Error('[pare:not-enough-space] ENOSPC');
    vi.spyOn(libraries.media.bytes, 'writeRange').mockRejectedValue(error);
    await expectRejection(startRun(), 'not-enough-space');
    expect(await files.listWorkPaths()).toEqual([]);
  });

  it.each(PLATFORMS)('passes verification with a precise location on %s', async (os) => {
    const location = { latitude: -33.861249, longitude: -70.654751, altitudeMeters: 520.5 };
    const { startRun, verifyCopy } = await setUpRun(os, { ...CLIP, location });
    expect(await verifyCopy((await startRun()).uri)).toEqual([]);
  });

  it('has no location entry that Android cannot hide from other apps', async () => {
    const { plan } = await setUpRun('android', { ...CLIP, location: SANTIAGO });
    const keys = createVideoSettings(ANDROID, plan).quickTimeEntries.map(({ key }) => key);
    expect(keys).toEqual(['com.apple.quicktime.creationdate']);
  });

  it('is stored sideways when its source is tagged 90°', async () => {
    const { plan } = await setUpRun('ios', { ...CLIP, width: 1080, height: 1920 });
    const rotatedPlan = { ...plan, source: { ...plan.source, rotation: 90 } };
    expect(createVideoSettings({ os: 'ios' }, rotatedPlan)).toMatchObject({
      storedWidth: 1920,
      storedHeight: 1080,
      displayWidth: 1080,
    });
  });

  it.each([
    { apiLevel: 31, videoBitsPerSec: 2_000_000, expected: true },
    { apiLevel: 31, videoBitsPerSec: 8_000_000, expected: false },
    { apiLevel: 30, videoBitsPerSec: 2_000_000, expected: false },
  ])(
    'at 1080p prefers a constant bitrate on Android: %j',
    async ({ apiLevel, videoBitsPerSec, expected }) => {
      const { plan } = await setUpRun('android', CLIP);
      const settings = createVideoSettings(
        { os: 'android', apiLevel },
        { ...plan, videoBitsPerSec },
      );
      expect(settings.prefersConstantBitrate).toBe(expected);
    },
  );
});

describe('createCapabilities', () => {
  it('offers nothing that depends on a missing HEVC or HEIC encoder', () => {
    const video = { encodesHevc: false, encodesHlg: true, encodesPq: true, decoderMimeTypes: [] };
    const photo = { encodesHeic: false, decoderMimeTypes: [] };
    expect(createCapabilities({ os: 'ios' }, video, photo)).toMatchObject({
      videoCodecs: ['h264'],
      hdrTransfers: [],
      photoFormats: ['jpeg'],
      heicKeepsGainMap: false,
      heicKeepsAlpha: false,
    });
  });
});

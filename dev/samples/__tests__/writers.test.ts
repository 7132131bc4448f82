import { inspectMedia } from '@pare/formats';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTemporaryPath, runFfmpeg } from '../../../test/support';
import { findMediaTools } from '../../services';
import { withFileSource } from '../../services/file-source';
import { SAMPLE_DAYS } from '../sample-days';
import type { SampleFormat } from '../sample-types';
import { SAMPLE_WRITERS } from '../writers';

const EXPECTED_INFO: Record<SampleFormat, object> = {
  h264: { codec: 'h264', hdrTransfer: null, audioTracks: [{ codec: 'aac' }] },
  hevc: { codec: 'hevc', hdrTransfer: null, isSpatial: false },
  'hlg-video': { codec: 'hevc', hdrTransfer: 'hlg', bitDepth: 10 },
  'spatial-video': { isSpatial: true },
  jpeg: { format: 'jpeg', hasGainMap: false },
  'gain-map-jpeg': { format: 'jpeg', hasGainMap: true },
  'live-photo': { format: 'jpeg' },
  heic: { format: 'heic', hdrTransfer: null },
  'hlg-photo': { type: 'image', hdrTransfer: 'hlg', hasGainMap: false },
  raw: { type: 'raw' },
  screenshot: { format: 'png' },
  sticker: { format: 'png', hasAlphaChannel: true },
};

const tools = await findMediaTools();
const writableFormats = (Object.keys(EXPECTED_INFO) as SampleFormat[]).filter((format) => {
  const { requiredCapability } = SAMPLE_WRITERS[format];
  return !requiredCapability || tools[requiredCapability];
});

async function writeSmallSample(format: SampleFormat) {
  const { extension, defaultSize, writeFile } = SAMPLE_WRITERS[format];
  const filePath = createTemporaryPath(`IMG_0001.${extension}`);
  await writeFile({
    format,
    filePath,
    landscape: ['lake', 'noon', 1],
    size: { width: defaultSize.width / 4, height: defaultSize.height / 4 },
    durationSec: 1,
    capturedAtMs: Date.UTC(2019, 4, 4, 14),
    location: { latitude: -33.86, longitude: -70.65, altitudeMeters: null },
    albumTitles: [],
  });
  return filePath;
}

describe('the sample library', () => {
  it('uses every format', () => {
    const formats = SAMPLE_DAYS.flatMap((day) => day.samples.map((sample) => sample.format));
    expect(new Set(formats)).toEqual(new Set(Object.keys(SAMPLE_WRITERS)));
  });

  it.each(writableFormats)('writes a %s sample that is inspected as such', async (format) => {
    const info = await withFileSource(await writeSmallSample(format), inspectMedia);
    expect(info).toMatchObject(EXPECTED_INFO[format]);
  });

  it.each(['h264', 'jpeg'] as const)('writes the date and location into %s', async (format) => {
    expect(await withFileSource(await writeSmallSample(format), inspectMedia)).toMatchObject({
      metadata: {
        capturedAt: '2019-05-04T14:00:00+00:00',
        location: { latitude: expect.closeTo(-33.86, 4), longitude: expect.closeTo(-70.65, 4) },
      },
    });
  });

  it.each([
    { format: 'screenshot', isOpaque: true },
    { format: 'sticker', isOpaque: false },
    { format: 'raw', isOpaque: true },
  ] as const)(
    'writes a $format that decodes with isOpaque $isOpaque',
    async ({ format, isOpaque }) => {
      expect(await sharp(await writeSmallSample(format)).stats()).toMatchObject({ isOpaque });
    },
  );

  it('writes a spatial video whose frames still decode', async () => {
    const filePath = await writeSmallSample('spatial-video');
    const output = ['-vf', 'scale=1:1,format=gray', '-f', 'rawvideo', '-'];
    expect(await runFfmpeg(['-i', filePath, ...output])).toHaveLength(30);
  });
});

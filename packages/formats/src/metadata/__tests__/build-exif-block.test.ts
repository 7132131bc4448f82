import type { CaptureMetadata, ImageInfo } from '@pare/contracts';
import ExifReader from 'exifreader';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildExifBlock } from '..';
import { createPadding } from '../../../../../test/file-builders/bytes';
import { createPicture } from '../../../../../test/file-builders/encoded-images';
import { buildHeif } from '../../../../../test/file-builders/heif';
import { buildExifSegment, buildJpeg } from '../../../../../test/file-builders/jpeg';
import {
  buildAppleMakerNote,
  buildCameraExif,
  buildTiff,
  TAG,
} from '../../../../../test/file-builders/tiff';
import { createMemorySource } from '../../binary/byte-source';
import { inspectImageBytes } from '../../inspect/__tests__/builders/sources';

const CAMERA_JPEG = buildJpeg(buildExifSegment(buildCameraExif()));

interface Overrides {
  metadata?: Partial<CaptureMetadata>;
  info?: Partial<ImageInfo>;
  orientation?: number;
  isSrgb?: boolean;
}

async function buildBlock(file: Uint8Array, { metadata, info, ...copy }: Overrides = {}) {
  const sourceInfo = { ...(await inspectImageBytes(file)), ...info };
  const block = await buildExifBlock(createMemorySource(file), sourceInfo, {
    metadata: { ...sourceInfo.metadata, ...metadata },
    displaySize: { width: 300, height: 400 },
    isSrgb: true,
    ...copy,
  });
  return Buffer.from(block);
}

/** Builds the block and reads it back with ExifReader. */
async function readCopyTags(file: Uint8Array, overrides?: Overrides) {
  const { exif, gps } = ExifReader.load(await buildBlock(file, overrides), { expanded: true });
  return { ...exif, gps };
}

describe('buildExifBlock', () => {
  it.each([
    ['big-endian', false],
    ['little-endian', true],
  ])('carries the date, location and camera tags of %s Exif', async (_, isLittleEndian) => {
    expect(
      await readCopyTags(buildJpeg(buildExifSegment(buildCameraExif(isLittleEndian)))),
    ).toMatchObject({
      DateTimeOriginal: { description: '2019:05:04 10:00:00' },
      OffsetTimeOriginal: { description: '-04:00' },
      SubSecTimeOriginal: { description: '706' },
      Make: { description: 'Acme' },
      Model: { description: 'Phone 9' },
      LensModel: { description: 'Back camera 4mm' },
      ExposureTime: { value: [1, 250] },
      gps: {
        Latitude: expect.closeTo(-33.86, 6),
        Longitude: expect.closeTo(-70.65, 6),
        Altitude: 520,
      },
    });
  });

  it("describes the copy's pixels", async () => {
    expect(await readCopyTags(CAMERA_JPEG, { isSrgb: false })).toMatchObject({
      Orientation: { value: 1 },
      PixelXDimension: { value: 300 },
      PixelYDimension: { value: 400 },
      ColorSpace: { value: 0xffff },
    });
  });

  it('keeps the orientation of a copy whose pixels are not turned', async () => {
    const tags = await readCopyTags(CAMERA_JPEG, { orientation: 6 });
    expect(tags).toMatchObject({ Orientation: { value: 6 }, PixelXDimension: { value: 400 } });
  });

  it("drops the source's offset and sub-seconds along with its date", async () => {
    const tags = await readCopyTags(CAMERA_JPEG, {
      metadata: { capturedAt: '2021-01-02T03:04:05' },
    });
    expect(tags.DateTimeOriginal?.description).toBe('2021:01:02 03:04:05');
    expect(tags.OffsetTimeOriginal).toBeUndefined();
    expect(tags.SubSecTimeOriginal).toBeUndefined();
  });

  it('writes no date for a source without one', async () => {
    expect((await readCopyTags(buildJpeg())).DateTimeOriginal).toBeUndefined();
  });

  it('writes no GPS directory without a location', async () => {
    expect((await readCopyTags(CAMERA_JPEG, { metadata: { location: null } })).gps).toBeUndefined();
  });

  it('drops the thumbnail', async () => {
    const source = buildJpeg(buildExifSegment([buildCameraExif(), buildJpeg()]));
    expect(await buildBlock(source)).toEqual(await buildBlock(CAMERA_JPEG));
  });

  it('drops the Live Photo identifier', async () => {
    expect((await buildBlock(CAMERA_JPEG)).includes('LIVE-IDENTIFIER')).toBe(false);
  });

  it("keeps only the HDR headroom of a gain-map photo's maker note", async () => {
    const block = await buildBlock(CAMERA_JPEG, { info: { hasGainMap: true } });
    expect(block.includes(buildAppleMakerNote({ 0x21: [1234, 1000] }))).toBe(true);
    expect(block.includes('LIVE-IDENTIFIER')).toBe(false);
  });

  it("drops the tags that locate a TIFF's image data", async () => {
    expect(
      (await readCopyTags(await createPicture().tiff().toBuffer())).StripOffsets,
    ).toBeUndefined();
  });

  it('drops the largest fields to fit a JPEG segment', async () => {
    const exif = {
      [TAG.userComment]: createPadding(60_000, 65),
      [TAG.dateTimeOriginal]: '2019:05:04 10:00:00',
    };
    const data = buildTiff({ [TAG.description]: 'x'.repeat(20_000), [TAG.exif]: exif });
    const source = buildHeif([{}, { type: 'Exif', data }]);
    expect((await buildBlock(source)).length).toBeLessThanOrEqual(65_527);
    expect(Object.keys(await readCopyTags(source))).toEqual(
      expect.arrayContaining(['DateTimeOriginal', 'ImageDescription']),
    );
  });

  it('writes any location so that it reads back within a few centimetres', async () => {
    const createRange = (limit: number) =>
      fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
    const locations = fc.record({
      latitude: createRange(90),
      longitude: createRange(180),
      altitudeMeters: createRange(200),
    });
    const property = fc.asyncProperty(locations, async (location) => {
      expect((await readCopyTags(CAMERA_JPEG, { metadata: { location } })).gps).toEqual({
        Latitude: expect.closeTo(location.latitude, 6),
        Longitude: expect.closeTo(location.longitude, 6),
        Altitude: expect.closeTo(location.altitudeMeters, 2),
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

import { describe, expect, it } from 'vitest';
import {
  type BytePart,
  createPadding,
  encodeInt32,
  encodeInt8,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import {
  buildExifSegment,
  buildJpeg,
  buildSegment,
  buildXmpSegment,
} from '../../../../../test/file-builders/jpeg';
import {
  buildCameraExif,
  buildTiff,
  SANTIAGO_GPS,
  TAG,
} from '../../../../../test/file-builders/tiff';
import { EXIF_TAG, IMAGE_TAG } from '../../containers/tiff-tags';
import { inspectImageBytes } from './builders/sources';

const SANTIAGO = { latitude: expect.closeTo(-33.86, 6), longitude: expect.closeTo(-70.65, 6) };

async function readExifMetadata(block: Uint8Array) {
  return (await inspectImageBytes(buildJpeg(buildExifSegment(block)))).metadata;
}

describe('photo metadata', () => {
  it.each([
    ['big-endian', false],
    ['little-endian', true],
  ])('reads %s Exif', async (_, isLittleEndian) => {
    expect(await readExifMetadata(buildCameraExif(isLittleEndian))).toEqual({
      capturedAt: '2019-05-04T10:00:00-04:00',
      location: { ...SANTIAGO, altitudeMeters: 520 },
      cameraMake: 'Acme',
      cameraModel: 'Phone 9',
    });
  });

  it.each([
    ['2019-05-04 10:00:00', '2019-05-04T10:00:00'],
    ['2019.05.04  10:00:00', '2019-05-04T10:00:00'],
    ['2019/05/04 10:00', '2019-05-04T10:00:00'],
    ['2019:05:04 24:10:00', '2019-05-04T00:10:00'],
    ['2024-04-22T14:38:09GMT+2', '2024-04-22T14:38:09+02:00'],
    ['1965:07:01 12:00:00', '1965-07-01T12:00:00'],
    ['0000:00:00 00:00:00', null],
    ['    :  :     :  :  ', null],
    ['1970:01:01 01:00:00', null],
    ['2019:02:31 10:00:00', null],
  ])('reads the date "%s" as %s', async (stored, expected) => {
    const metadata = await readExifMetadata(
      buildTiff({ [TAG.exif]: { [TAG.dateTimeOriginal]: stored } }),
    );
    expect(metadata.capturedAt).toBe(expected);
  });

  it.each([
    ['a camera make', '2022-02-03T14:44:07', { [IMAGE_TAG.make]: 'Acme' }],
    ['a location', '2022-02-03T14:44:07', { [TAG.gps]: SANTIAGO_GPS }],
    ["only an editor's name", null, { [IMAGE_TAG.software]: 'Editor' }],
  ])('reads a sole modification date beside %s as %s', async (_, expected, fields) => {
    const block = buildTiff({ ...fields, [IMAGE_TAG.modifyDate]: '2022:02:03 14:44:07' });
    expect((await readExifMetadata(block)).capturedAt).toBe(expected);
  });

  it('reads the offset "Z" as +00:00', async () => {
    const fields = {
      [TAG.dateTimeOriginal]: '2019:01:01 12:00:00',
      [EXIF_TAG.offsetTimeOriginal]: 'Z',
    };
    const metadata = await readExifMetadata(buildTiff({ [TAG.exif]: fields }));
    expect(metadata.capturedAt).toBe('2019-01-01T12:00:00+00:00');
  });

  it('finds a date that is in the image directory', async () => {
    const metadata = await readExifMetadata(
      buildTiff({ [TAG.dateTimeOriginal]: '2015:09:19 15:14:53' }),
    );
    expect(metadata.capturedAt).toBe('2015-09-19T15:14:53');
  });

  it.each([
    ['0,0', [0, 1, 0, 1, 0, 1]],
    ['0/0', [0, 0, 0, 0, 0, 0]],
    ['an angle out of range', [200, 1, 0, 1, 0, 1]],
  ])('reads %s as no location', async (_, angle) => {
    expect(
      (await readExifMetadata(buildTiff({ [TAG.gps]: { 2: angle, 4: angle } }))).location,
    ).toBeNull();
  });

  it('accepts decimal minutes with seconds of 0/0', async () => {
    const gps = { ...SANTIAGO_GPS, 2: [33, 1, 516, 10, 0, 0] };
    expect((await readExifMetadata(buildTiff({ [TAG.gps]: gps }))).location).toMatchObject(
      SANTIAGO,
    );
  });

  it('keeps the location when the Exif directory pointer is invalid', async () => {
    const metadata = await readExifMetadata(
      buildTiff({ [TAG.exif]: 60_000, [TAG.gps]: SANTIAGO_GPS }),
    );
    expect(metadata.location).toMatchObject(SANTIAGO);
  });

  it('falls back to the XMP location', async () => {
    const xmp = buildXmpSegment(`<d exif:GPSLatitude="33,51.6S" exif:GPSLongitude='70,39,0W'/>`);
    expect((await inspectImageBytes(buildJpeg(xmp))).metadata.location).toMatchObject(SANTIAGO);
  });
});

describe('HDR in an ICC profile', () => {
  function buildProfileSegment(tagName: string, tagBody: BytePart) {
    const body = joinBytes(tagBody);
    const header = [createPadding(16), 'RGB ', createPadding(108)];
    return buildSegment(
      0xe2,
      'ICC_PROFILE\0\x01\x01',
      header,
      encodeInt32(1),
      tagName,
      encodeInt32(144, body.length),
      body,
    );
  }

  it.each([
    [
      'a cicp tag',
      buildProfileSegment('cicp', ['cicp', encodeInt32(0), encodeInt8(9, 18, 0, 1)]),
      'hlg',
    ],
    [
      'a description',
      buildProfileSegment('desc', Buffer.from('Rec. ITU-R BT.2100 PQ', 'utf16le')),
      'pq',
    ],
    ['a wide-gamut SDR profile', buildProfileSegment('desc', 'Rec. ITU-R BT.2020-1'), null],
  ])('reads the transfer of %s', async (_, segment, hdrTransfer) => {
    expect(await inspectImageBytes(buildJpeg(segment))).toMatchObject({
      colorProfile: 'other',
      hdrTransfer,
    });
  });
});

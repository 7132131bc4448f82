import { describe, expect, it } from 'vitest';
import {
  buildBox,
  buildFullBox,
  encodeInt16,
  encodeInt32,
} from '../../../../../test/file-builders/bytes';
import {
  buildKeyedMetadata,
  buildMp4,
  type MovieOptions,
} from '../../../../../test/file-builders/mp4';
import { inspectVideoBytes } from './builders/sources';

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const UNIX_TIME = Date.parse('2019-05-04T08:00:00Z') / 1000;
const creationTime = SECONDS_FROM_1904_TO_1970 + UNIX_TIME;

async function readMetadata(options: MovieOptions) {
  return (await inspectVideoBytes(buildMp4(options))).metadata;
}

function buildUserText(type: string, text: string) {
  return buildBox('udta', buildBox(type, encodeInt16(text.length, 0x15c7), text), encodeInt32(0));
}

describe('MP4 dates', () => {
  it.each([
    ['a header time', creationTime, '2019-05-04T08:00:00Z'],
    ['a header time counted from 1970', UNIX_TIME, '2019-05-04T08:00:00Z'],
    ['1904', 0, null],
    ['1970', SECONDS_FROM_1904_TO_1970, null],
  ])('reads %s', async (_, storedTime, expected) => {
    expect((await readMetadata({ creationTime: storedTime })).capturedAt).toBe(expected);
  });

  it("prefers Apple's key to the time of a later export", async () => {
    const movieBoxes = buildKeyedMetadata({
      'com.apple.quicktime.creationdate': '2017-02-01T11:15:00-0800',
    });
    expect((await readMetadata({ creationTime, movieBoxes })).capturedAt).toBe(
      '2017-02-01T11:15:00-08:00',
    );
  });

  it.each([
    ["Samsung's key", buildKeyedMetadata({ 'com.samsung.android.utc_offset': '+0530' })],
    ['a local time beside the header time', buildUserText('©day', '2019-05-04T13:30:00')],
  ])('takes the offset from %s', async (_, movieBoxes) => {
    expect((await readMetadata({ creationTime, movieBoxes })).capturedAt).toBe(
      '2019-05-04T13:30:00+05:30',
    );
  });

  it('prefers the date box of an MP4 from iOS to the time of its export', async () => {
    const movieBoxes = buildBox('udta', buildBox('date', '2017-02-01T11:15:00-0800'));
    const metadata = await readMetadata({ creationTime, movieBoxes });
    expect(metadata.capturedAt).toBe('2017-02-01T11:15:00-08:00');
  });

  it('ignores a tag that holds only a year', async () => {
    const metadata = await readMetadata({
      creationTime,
      movieBoxes: buildUserText('©day', '2018'),
    });
    expect(metadata.capturedAt).toBe('2019-05-04T08:00:00Z');
  });
});

describe('MP4 locations and cameras', () => {
  const fixedPointCoordinates = [-70.65, -33.86, 0].map((value) => Math.round(value * 0x10000));

  it.each([
    [
      "Apple's key",
      buildKeyedMetadata({ 'com.apple.quicktime.location.ISO6709': '-33.8600-070.6500+520.000/' }),
    ],
    ['©xyz', buildUserText('©xyz', '-33.8600-070.6500/')],
    ['©xyz without leading zeros', buildUserText('©xyz', '-33.86-70.65')],
    ['©xyz in minutes and seconds', buildUserText('©xyz', '-335136-07039.0/')],
    [
      'loci',
      buildBox(
        'udta',
        buildFullBox('loci', encodeInt16(0), 'name\0\0', encodeInt32(...fixedPointCoordinates)),
      ),
    ],
  ])('reads signed coordinates from %s', async (_, movieBoxes) => {
    const { location } = await readMetadata({ movieBoxes });
    expect(location).toMatchObject({
      latitude: expect.closeTo(-33.86, 4),
      longitude: expect.closeTo(-70.65, 4),
    });
  });

  it('reads 0,0 as no location', async () => {
    expect(
      (await readMetadata({ movieBoxes: buildUserText('©xyz', '+00.0000+000.0000/') })).location,
    ).toBeNull();
  });

  it("reads the model from Samsung's box", async () => {
    const movieBoxes = buildBox('udta', buildFullBox('smta', buildBox('mdln', 'SM-S908U1')));
    expect((await readMetadata({ movieBoxes })).cameraModel).toBe('SM-S908U1');
  });

  it('reads the camera', async () => {
    const movieBoxes = buildKeyedMetadata({
      'com.android.manufacturer': 'Acme',
      'com.android.model': 'Phone 9',
    });
    expect(await readMetadata({ movieBoxes })).toMatchObject({
      cameraMake: 'Acme',
      cameraModel: 'Phone 9',
    });
  });
});

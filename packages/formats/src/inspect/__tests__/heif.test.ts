import { describe, expect, it } from 'vitest';
import {
  buildBox,
  buildFullBox,
  encodeInt32,
  encodeInt8,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import {
  buildColorBox,
  buildEntityGroup,
  buildHeif,
  SIZE_PROPERTY,
} from '../../../../../test/file-builders/heif';
import { EMBEDDED_VIDEO } from '../../../../../test/file-builders/jpeg';
import { buildMovieBox, buildMp4 } from '../../../../../test/file-builders/mp4';
import { buildCameraExif } from '../../../../../test/file-builders/tiff';
import { inspectImageBytes } from './builders/sources';

const buildRotation = (anticlockwiseTurns: number) =>
  buildBox('irot', encodeInt8(anticlockwiseTurns));
const TOP_BOTTOM_MIRROR = buildBox('imir', encodeInt8(0));
const LEFT_RIGHT_MIRROR = buildBox('imir', encodeInt8(1));
const PQ_COLOR = buildColorBox(9, 16, 9);
const EXIF_ITEM = { type: 'Exif', data: joinBytes(encodeInt32(6), 'Exif\0\0', buildCameraExif()) };

function inspectWithProperties(...properties: Uint8Array[]) {
  return inspectImageBytes(buildHeif([{ properties: [SIZE_PROPERTY, ...properties] }]));
}

describe('HEIF geometry', () => {
  it.each([
    [1, []],
    [2, [LEFT_RIGHT_MIRROR]],
    [3, [buildRotation(2)]],
    [4, [TOP_BOTTOM_MIRROR]],
    [5, [buildRotation(1), TOP_BOTTOM_MIRROR]],
    [6, [buildRotation(3)]],
    [7, [buildRotation(3), TOP_BOTTOM_MIRROR]],
    [8, [buildRotation(1)]],
  ])('derives orientation %i from irot and imir', async (orientation, properties) => {
    expect((await inspectWithProperties(...properties)).orientation).toBe(orientation);
  });

  it('crops before it rotates', async () => {
    const aperture = buildBox('clap', encodeInt32(399, 1, 201, 1, 0, 1, 0, 1));
    const info = await inspectWithProperties(aperture, buildRotation(3));
    expect(info.displaySize).toEqual({ width: 201, height: 399 });
  });

  it('reads the Exif item without applying its orientation', async () => {
    const info = await inspectImageBytes(buildHeif([{}, EXIF_ITEM]));
    expect(info).toMatchObject({ orientation: 1, metadata: { cameraMake: 'Acme' } });
  });
});

describe('HEIF colour', () => {
  it("takes a grid's size from the grid and its colour from the tiles", async () => {
    const tile = { properties: [buildFullBox('ispe', encodeInt32(200, 300)), PQ_COLOR] };
    const info = await inspectImageBytes(
      buildHeif([{ type: 'grid', references: { dimg: [2, 3] } }, tile, tile]),
    );
    expect(info).toMatchObject({
      displaySize: { width: 400 },
      hdrTransfer: 'pq',
      hasExtraImages: false,
    });
  });

  it('does not take 10 bits in a wide gamut for HDR', async () => {
    const info = await inspectWithProperties(
      buildFullBox('pixi', encodeInt8(3, 10, 10, 10)),
      buildColorBox(12, 13, 6),
    );
    expect(info).toMatchObject({ bitDepth: 10, colorProfile: 'display-p3', hdrTransfer: null });
  });

  it('reports a tone-map item as a gain map, without taking over its PQ transfer', async () => {
    const info = await inspectImageBytes(buildHeif([{}, { type: 'tmap', properties: [PQ_COLOR] }]));
    expect(info).toMatchObject({ hasGainMap: true, hdrTransfer: null });
  });
});

describe('HEIF content', () => {
  it.each([
    ['urn:mpeg:hevc:2015:auxid:1', 'hasAlphaChannel'],
    ['urn:mpeg:hevc:2015:auxid:2', 'hasDepth'],
    ['urn:mpeg:mpegB:cicp:systems:auxiliary:depth', 'hasDepth'],
    ['urn:com:apple:photo:2020:aux:hdrgainmap', 'hasGainMap'],
    ['urn:com:samsung:photo:2024:aux:hdrgainmap', 'hasGainMap'],
  ])('maps the auxiliary type %s to %s alone', async (auxiliaryType, flag) => {
    const auxiliary = {
      properties: [buildFullBox('auxC', auxiliaryType, '\0')],
      references: { auxl: [1] },
    };
    const info = await inspectImageBytes(buildHeif([{}, auxiliary]));
    expect(Object.entries(info).filter(([, value]) => value === true)).toEqual([[flag, true]]);
  });

  it("finds the stereo pair beside a vendor's group, as in an iPhone's spatial photo", async () => {
    const vendorGroup = buildBox('uuid', '\xff'.repeat(16));
    const groups = buildBox('grpl', vendorGroup, buildFullBox('ster', encodeInt32(9, 2, 1, 2)));
    expect((await inspectImageBytes(buildHeif([{}, {}], groups))).isSpatial).toBe(true);
  });

  it('reports the second picture of a collection', async () => {
    expect((await inspectImageBytes(buildHeif([{}, {}]))).hasExtraImages).toBe(true);
  });

  it('does not count a thumbnail as a second picture', async () => {
    const info = await inspectImageBytes(buildHeif([{}, { references: { thmb: [1] } }]));
    expect(info.hasExtraImages).toBe(false);
  });

  it('measures the video in an mpvd box', async () => {
    const info = await inspectImageBytes(buildHeif(), buildBox('mpvd', EMBEDDED_VIDEO));
    expect(info.embeddedVideoBytes).toBe(EMBEDDED_VIDEO.length);
  });

  it('takes an appended movie for a motion video, not for an animation', async () => {
    const info = await inspectImageBytes(buildHeif(), buildMp4());
    expect(info).toMatchObject({ isAnimated: false, embeddedVideoBytes: buildMp4().length });
  });

  it('reports a sequence without a still item as animated', async () => {
    const info = await inspectImageBytes(
      buildBox('ftyp', 'avis', encodeInt32(0), 'msf1'),
      buildMovieBox({ tracks: [{ handler: 'pict' }] }),
    );
    expect(info).toMatchObject({ format: 'avif', isAnimated: true });
  });

  it('reports a stereo pair as spatial even if it is truncated', async () => {
    const bytes = buildHeif([{}, {}], buildEntityGroup('ster', 1, 2)).subarray(0, -150);
    expect((await inspectImageBytes(bytes)).isSpatial).toBe(true);
  });

  it('accepts an unknown trailer', async () => {
    expect((await inspectImageBytes(buildHeif(), '\x01\x02\x03\x04\x05 vendor data')).format).toBe(
      'heic',
    );
  });
});

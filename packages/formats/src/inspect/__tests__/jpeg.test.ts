import { describe, expect, it } from 'vitest';
import { inspectMedia } from '..';
import {
  buildSamsungTrailer,
  createPadding,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import {
  buildExifSegment,
  buildJpeg,
  buildMultiPictureJpeg,
  buildSegment,
  buildXmpSegment,
  EMBEDDED_VIDEO,
} from '../../../../../test/file-builders/jpeg';
import { buildCameraExif, buildTiff, TAG } from '../../../../../test/file-builders/tiff';
import { createRecordingSource, inspectImageBytes } from './builders/sources';

const buildXmpJpeg = (xmp: string) => buildJpeg(buildXmpSegment(xmp));

function buildContainerXmp(...items: [semantic: string, length: number][]) {
  const entries = items.map(
    ([semantic, length]) =>
      `<rdf:li><C:Item I:Mime="any" I:Semantic="${semantic}" I:Length="${length}"/></rdf:li>`,
  );
  return `<C:Directory><rdf:Seq>${entries.join('')}</rdf:Seq></C:Directory>`;
}

const GAIN_MAP = buildXmpJpeg('<d xmlns:g="http://ns.adobe.com/hdr-gain-map/1.0/"/>');
const MOTION_XMP = `<d Cam:MotionPhoto="1">${buildContainerXmp(['MotionPhoto', EMBEDDED_VIDEO.length])}</d>`;

describe('JPEG geometry', () => {
  it.each([
    [0, 1, 40],
    [1, 1, 40],
    [4, 4, 40],
    [5, 5, 30],
    [8, 8, 30],
    [9, 1, 40],
  ])(
    'reads Exif orientation %i as %i, with a displayed width of %i',
    async (stored, orientation, width) => {
      const info = await inspectImageBytes(
        buildJpeg(buildExifSegment(buildTiff({ [TAG.orientation]: stored }))),
      );
      expect(info).toMatchObject({ orientation, displaySize: { width } });
    },
  );

  it('ignores the size of the Exif thumbnail', async () => {
    const exif = buildExifSegment([buildTiff({}), buildJpeg([], { width: 16, height: 12 })]);
    expect((await inspectImageBytes(buildJpeg(exif))).displaySize).toEqual({
      width: 40,
      height: 30,
    });
  });
});

describe('JPEG gain maps', () => {
  it.each([
    ['Adobe', GAIN_MAP],
    ['Apple', buildXmpJpeg('<apdi:Type>urn:com:apple:photo:2020:aux:hdrgainmap</apdi:Type>')],
    ['ISO 21496', buildJpeg(buildSegment(0xe2, 'urn:iso:std:iso:ts:21496:-1\0'))],
  ])('finds a second image with %s markers', async (_, gainMap) => {
    expect((await inspectImageBytes(buildMultiPictureJpeg(gainMap))).hasGainMap).toBe(true);
  });

  it('finds one whose MPF offset is stale', async () => {
    const info = await inspectImageBytes(buildMultiPictureJpeg(GAIN_MAP, { offsetError: 92 }));
    expect(info.hasGainMap).toBe(true);
  });

  it('finds one that precedes a motion video', async () => {
    const xmp = buildContainerXmp(
      ['GainMap', GAIN_MAP.length],
      ['MotionPhoto', EMBEDDED_VIDEO.length],
    );
    const info = await inspectImageBytes(buildXmpJpeg(xmp), GAIN_MAP, EMBEDDED_VIDEO);
    expect(info).toMatchObject({ hasGainMap: true, embeddedVideoBytes: EMBEDDED_VIDEO.length });
  });

  it('ignores XMP that announces one that is gone', async () => {
    const xmp = `<d hdrgm:Version="1.0">${buildContainerXmp(['GainMap', 100])}</d>`;
    expect((await inspectImageBytes(buildXmpJpeg(xmp))).hasGainMap).toBe(false);
  });

  it('does not take a preview image for one', async () => {
    expect((await inspectImageBytes(buildMultiPictureJpeg(buildJpeg()))).hasGainMap).toBe(false);
  });
});

describe('JPEG motion photos', () => {
  it.each([
    ['a container directory', [buildXmpJpeg(MOTION_XMP), EMBEDDED_VIDEO]],
    [
      'MicroVideoOffset',
      [
        buildXmpJpeg(`<G:MicroVideoOffset>${EMBEDDED_VIDEO.length}</G:MicroVideoOffset>`),
        EMBEDDED_VIDEO,
      ],
    ],
    [
      'a Samsung trailer',
      [buildJpeg(), buildSamsungTrailer(0x0a30, 'MotionPhoto_Data', EMBEDDED_VIDEO)],
    ],
    ['no metadata', [buildJpeg(), 'vendor data', EMBEDDED_VIDEO]],
  ])('measures a video declared by %s', async (_, parts) => {
    expect((await inspectImageBytes(parts)).embeddedVideoBytes).toBe(EMBEDDED_VIDEO.length);
  });

  it('finds a video that a later trailer has moved from its declared offset', async () => {
    const trailer = buildSamsungTrailer(0x0a01, 'Image_UTC_Data', '1680015209995');
    const info = await inspectImageBytes(buildXmpJpeg(MOTION_XMP), EMBEDDED_VIDEO, trailer);
    expect(info.embeddedVideoBytes).toBeGreaterThanOrEqual(EMBEDDED_VIDEO.length);
  });

  it('ignores XMP that announces a video that is gone', async () => {
    expect((await inspectImageBytes(buildXmpJpeg(MOTION_XMP))).embeddedVideoBytes).toBe(0);
  });

  it("finds a Live Photo's identifier in the maker note", async () => {
    const info = await inspectImageBytes(buildJpeg(buildExifSegment(buildCameraExif())));
    expect(info.hasLivePhotoIdentifier).toBe(true);
  });
});

describe('JPEG depth and stereo', () => {
  const extendedXmp = buildSegment(
    0xe1,
    'http://ns.adobe.com/xmp/extension/\0',
    createPadding(40),
    'base64',
  );
  const dynamicDepthJpeg = buildXmpJpeg(
    '<d xmlns:D="http://ns.google.com/photos/dd/1.0/depthmap/"/>',
  );

  it.each([
    ['extended XMP', [buildJpeg([buildXmpSegment('<d GDepth:Mime="image/png"/>'), extendedXmp])]],
    ['a Dynamic Depth container', [dynamicDepthJpeg, buildJpeg()]],
    [
      "Apple's second image",
      [buildMultiPictureJpeg(buildXmpJpeg('http://ns.apple.com/depthData/1.0/'))],
    ],
    ['a Samsung trailer', [buildJpeg(), buildSamsungTrailer(0x0ab1, 'DualShot_DepthMap_1', 'map')]],
  ])('finds depth in %s', async (_, parts) => {
    expect((await inspectImageBytes(parts)).hasDepth).toBe(true);
  });

  it('ignores XMP that announces a depth map that is gone', async () => {
    expect((await inspectImageBytes(dynamicDepthJpeg)).hasDepth).toBe(false);
  });

  it('reports the other views of a multi-angle set', async () => {
    const info = await inspectImageBytes(buildMultiPictureJpeg(buildJpeg(), { type: 0x020003 }));
    expect(info.hasExtraImages).toBe(true);
  });

  it('reports a stereo pair as spatial', async () => {
    const info = await inspectImageBytes(buildMultiPictureJpeg(buildJpeg(), { type: 0x020002 }));
    expect(info.isSpatial).toBe(true);
  });
});

describe('JPEG integrity', () => {
  it.each([
    ['zero padding', [buildJpeg(), createPadding(70_000)]],
    ['an unknown trailer', [buildJpeg(), 'vendor data']],
    ['stray and fill bytes between segments', [buildJpeg([buildXmpSegment(''), '\0\0\xff\xff'])]],
    ['a damaged Exif block', [buildJpeg(buildExifSegment('MM\0*\xff\xff\xff\xff'))]],
    [
      'a Samsung trailer in place of the end marker',
      [buildJpeg().subarray(0, -2), buildSamsungTrailer(0x08e0, 'Panorama_Shot_Info', '')],
    ],
  ])('accepts %s', async (_, parts) => {
    expect((await inspectImageBytes(parts)).displaySize).toEqual({ width: 40, height: 30 });
  });

  it('rejects a truncated file whose thumbnail has an end marker', async () => {
    const bytes = buildJpeg(buildExifSegment([buildTiff({}), buildJpeg()])).subarray(0, -50);
    await expect(inspectImageBytes(bytes)).rejects.toMatchObject({ code: 'truncated-file' });
  });

  it('rejects a partial download that is filled up with zeros', async () => {
    const result = inspectImageBytes(buildJpeg().subarray(0, -50), createPadding(50));
    await expect(result).rejects.toMatchObject({ code: 'truncated-file' });
  });

  it('rejects image data without a frame header', async () => {
    const result = inspectImageBytes(joinBytes('\xff\xd8', buildSegment(0xda), '\xff\xd9'));
    await expect(result).rejects.toMatchObject({ code: 'corrupt-file' });
  });

  it('reads only the start and the end of an ordinary photo', async () => {
    const source = createRecordingSource(buildJpeg([], { dataBytes: 5_000_000 }));
    await inspectMedia(source);
    expect(source.usage).toEqual({ readCount: 2, byteCount: 64 * 1024 });
  });

  it('reports the size of a photo past the pixel limit from its header alone', async () => {
    const header = buildJpeg([], { width: 20_000, height: 20_000 }).subarray(0, -2);
    const source = createRecordingSource(header, 500_000_000);
    expect(await inspectMedia(source)).toMatchObject({ displaySize: { width: 20_000 } });
    expect(source.usage.readCount).toBe(1);
  });
});

import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { inspectMedia } from '..';
import { encodeInt32, encodeInt8 } from '../../../../../test/file-builders/bytes';
import { buildChunk, buildPng } from '../../../../../test/file-builders/png';
import { buildCameraExif } from '../../../../../test/file-builders/tiff';
import { createRecordingSource, inspectImageBytes } from './builders/sources';

const CAPTURED_AT = '2019-05-04T10:00:00-04:00';
const EXIF = buildCameraExif();
const XMP = `<photoshop:DateCreated>${CAPTURED_AT}</photoshop:DateCreated>`;

describe('PNG', () => {
  it.each([
    ['RGB', buildPng(), false],
    ['RGBA', buildPng([], { colorType: 6 }), true],
    ['grey with alpha', buildPng([], { colorType: 4 }), true],
    ['a palette with tRNS', buildPng(buildChunk('tRNS', '\0'), { colorType: 3 }), true],
  ])('tells whether %s has an alpha channel', async (_, bytes, expected) => {
    expect((await inspectImageBytes(bytes)).hasAlphaChannel).toBe(expected);
  });

  it('reports three frames as animated even if the file is truncated', async () => {
    const bytes = buildPng(buildChunk('acTL', encodeInt32(3, 0))).subarray(0, -50);
    expect((await inspectImageBytes(bytes)).isAnimated).toBe(true);
  });

  it('does not report one frame as animated', async () => {
    expect(
      (await inspectImageBytes(buildPng(buildChunk('acTL', encodeInt32(1, 0))))).isAnimated,
    ).toBe(false);
  });

  it('reads an HDR transfer from cICP', async () => {
    const info = await inspectImageBytes(buildPng(buildChunk('cICP', encodeInt8(9, 16, 0, 1))));
    expect(info.hdrTransfer).toBe('pq');
  });

  it.each([
    ['eXIf', buildChunk('eXIf', EXIF)],
    ['XMP', buildChunk('iTXt', 'XML:com.adobe.xmp\0\0\0\0\0', XMP)],
    ['compressed XMP', buildChunk('iTXt', 'XML:com.adobe.xmp\0\x01\0\0\0', deflateSync(XMP))],
    [
      'a hexadecimal profile',
      buildChunk(
        'zTXt',
        'Raw profile type exif\0\0',
        deflateSync(`\nexif\n${EXIF.length}\n${EXIF.toString('hex')}\n`),
      ),
    ],
  ])('reads the date from %s', async (_, chunk) => {
    expect((await inspectImageBytes(buildPng(chunk))).metadata.capturedAt).toBe(CAPTURED_AT);
  });

  it.each([
    ['equal', Array(40).fill(8192)],
    ['unequal', [5000, 70_000, 12, 90_000]],
  ])('finds metadata after image data chunks of %s lengths', async (_, dataLengths) => {
    const bytes = buildPng([], { dataLengths, trailingChunks: buildChunk('eXIf', EXIF) });
    expect((await inspectImageBytes(bytes)).metadata.capturedAt).toBe(CAPTURED_AT);
  });

  it('skips image data that is split into equal chunks', async () => {
    const source = createRecordingSource(buildPng([], { dataLengths: Array(500).fill(8192) }));
    await inspectMedia(source);
    expect(source.usage.byteCount).toBeLessThan(200_000);
  });

  it('accepts a damaged colour profile and a trailer', async () => {
    const info = await inspectImageBytes(
      buildPng(buildChunk('iCCP', 'name\0\0not a zlib stream')),
      'trailer',
    );
    expect(info.colorProfile).toBe('srgb');
  });

  it('rejects a file without image data', async () => {
    await expect(inspectImageBytes(buildPng([], { dataLengths: [] }))).rejects.toMatchObject({
      code: 'corrupt-file',
    });
  });
});

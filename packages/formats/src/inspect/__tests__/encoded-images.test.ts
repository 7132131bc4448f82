import { describe, expect, it } from 'vitest';
import { buildBmp } from '../../../../../test/file-builders/bmp';
import { createFramePair, createPicture } from '../../../../../test/file-builders/encoded-images';
import { inspectImageBytes } from './builders/sources';

const displaySize = { width: 41, height: 30 };

async function inspectEncoded(picture: ReturnType<typeof createPicture>) {
  return inspectImageBytes(await picture.toBuffer());
}

describe('images written by libvips', () => {
  it.each(['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const)(
    'describes a still %s',
    async (format) => {
      expect(await inspectEncoded(createPicture().toFormat(format))).toMatchObject({
        format,
        displaySize,
        bitDepth: 8,
        colorProfile: 'srgb',
        isAnimated: false,
        hasExtraImages: false,
      });
    },
  );

  it.each([
    ['webp', {}],
    ['webp', { lossless: true }],
    ['gif', {}],
    ['tiff', { compression: 'lzw' }],
    ['avif', {}],
  ] as const)('finds the alpha channel of %s %o', async (format, options) => {
    const info = await inspectEncoded(createPicture(4).toFormat(format, options));
    expect(info).toMatchObject({ displaySize, hasAlphaChannel: true });
  });

  it.each(['jpeg', 'png', 'webp', 'tiff', 'avif'] as const)(
    'recognises Display P3 in %s',
    async (format) => {
      const info = await inspectEncoded(createPicture().withIccProfile('p3').toFormat(format));
      expect(info.colorProfile).toBe('display-p3');
    },
  );

  it.each([
    ['srgb', createPicture().withIccProfile('srgb')],
    ['cmyk', createPicture().toColorspace('cmyk')],
    ['gray', createPicture().toColorspace('b-w')],
  ])('recognises a progressive %s JPEG', async (colorProfile, picture) => {
    expect((await inspectEncoded(picture.jpeg({ progressive: true }))).colorProfile).toBe(
      colorProfile,
    );
  });

  it.each(['jpeg', 'png', 'webp', 'avif'] as const)('reads the Exif date of %s', async (format) => {
    const picture = createPicture().withExif({ IFD2: { DateTimeOriginal: '2019:05:04 10:00:00' } });
    expect((await inspectEncoded(picture.toFormat(format))).metadata.capturedAt).toBe(
      '2019-05-04T10:00:00',
    );
  });

  it.each(['gif', 'webp'] as const)('reports a two-frame %s as animated', async (format) => {
    expect(await inspectEncoded(createFramePair().toFormat(format))).toMatchObject({
      displaySize,
      isAnimated: true,
    });
  });

  it('reports the second page of a TIFF', async () => {
    expect((await inspectEncoded(createFramePair().tiff())).hasExtraImages).toBe(true);
  });
});

describe('BMP', () => {
  it('reads the height of a top-down bitmap as positive', async () => {
    expect((await inspectImageBytes(buildBmp(5, -3))).displaySize).toEqual({ width: 5, height: 3 });
  });
});

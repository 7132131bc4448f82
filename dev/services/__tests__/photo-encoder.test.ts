import { readFile, writeFile } from 'node:fs/promises';
import { execa } from 'execa';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryPath,
  drawPicture,
  generatePhoto,
  measureDifference,
  readPhoto,
  readPhotoPixels,
} from '../../../test/support';
import { mapPhotoQuality } from '../encoder/photo-settings';
import { encodeFile } from './fixtures';

const SRGB_TRANSFER = 13;

/** A flat HEIC of 170, 110, 90 whose ICC profile is overwritten with code points. */
async function generateTaggedHeic({ primaries = 1, matrix = 6, isFullRange = true }) {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: '#aa6e5a' } });
  const heicPath = await generatePhoto(
    createTemporaryPath('flat.heic'),
    image.withIccProfile('srgb'),
  );
  const bytes = await readFile(heicPath);
  const codePoints = [0, primaries, 0, SRGB_TRANSFER, 0, matrix, isFullRange ? 0x80 : 0];
  bytes.set([...Buffer.from('colrnclx'), ...codePoints], bytes.indexOf('colrprof'));
  await writeFile(heicPath, bytes);
  return heicPath;
}

describe('the photo encoder', () => {
  it.each([
    { format: 'jpeg', expectedQualities: [10, 59, 75, 86, 97] },
    { format: 'heic', expectedQualities: [14, 41, 50, 59, 68] },
  ] as const)('maps the quality onto the scale of $format', ({ format, expectedQualities }) => {
    const qualities = [0.1, 0.55, 0.7, 0.85, 1].map((quality) => mapPhotoQuality(format, quality));
    expect(qualities).toEqual(expectedQualities);
  });

  it.each(['heic', 'avif', 'webp', 'gif', 'tiff'])('reads a .%s source', async (extension) => {
    const sourcePath = await generatePhoto(createTemporaryPath(`source.${extension}`));
    const pixels = await readPhotoPixels(await encodeFile(sourcePath, { format: 'jpeg' }));
    expect(measureDifference(pixels, await readPhotoPixels(sourcePath))).toBeLessThan(3);
  });

  it('takes the primary picture of a HEIC collection, not the first', async () => {
    const firstPath = await generatePhoto(createTemporaryPath('first.png'), drawPicture().flip());
    const primaryPath = await generatePhoto(createTemporaryPath('primary.png'));
    const sourcePath = createTemporaryPath('collection.heic');
    await execa('heif-enc', ['-o', sourcePath, firstPath, primaryPath]);
    const bytes = await readFile(sourcePath);
    const lastItemId = bytes.readUInt16BE(bytes.lastIndexOf('infe') + 8);
    bytes.writeUInt16BE(lastItemId, bytes.indexOf('pitm') + 8);
    await writeFile(sourcePath, bytes);

    const pixels = await readPhotoPixels(await encodeFile(sourcePath, { format: 'jpeg' }));
    expect(measureDifference(pixels, await readPhotoPixels(primaryPath))).toBeLessThan(3);
  });

  it('reads a HEIC with a metadata reference that libheif refuses', async () => {
    const image = drawPicture().withExif({ IFD0: { Model: 'iPhone 15' } });
    const sourcePath = await generatePhoto(createTemporaryPath('source.heic'), image);
    const expectedPixels = await readPhotoPixels(sourcePath);
    const bytes = await readFile(sourcePath);
    const unknownItemId = 999;
    bytes.writeUInt16BE(unknownItemId, bytes.indexOf('cdsc') + 8);
    await writeFile(sourcePath, bytes);

    const pixels = await readPhotoPixels(await encodeFile(sourcePath, { format: 'jpeg' }));
    expect(measureDifference(pixels, expectedPixels)).toBeLessThan(3);
  });

  it.each([
    { width: 321, height: 241 },
    { width: 3, height: 5 },
  ])('keeps the odd size $width x $height in HEIC', async ({ width, height }) => {
    const sourcePath = await generatePhoto(
      createTemporaryPath('odd.png'),
      drawPicture(width, height),
    );
    const output = await readPhoto(await encodeFile(sourcePath));
    expect(await output.metadata()).toMatchObject({ width, height });
  });

  it.each([
    { format: 'heic', keepColorProfile: true },
    { format: 'jpeg', keepColorProfile: true },
    { format: 'jpeg', keepColorProfile: false },
  ] as const)('keeps the colours of a 16-bit Display P3 source under %j', async (plan) => {
    const image = drawPicture().toColourspace('rgb16').withIccProfile('p3');
    const outputPath = await encodeFile(
      await generatePhoto(createTemporaryPath('p3.png'), image),
      plan,
    );
    const expectedPixels = await drawPicture()
      .png()
      .toBuffer()
      .then((png) => sharp(png).ensureAlpha().raw().toBuffer());
    expect((await (await readPhoto(outputPath)).metadata()).hasProfile).toBe(plan.keepColorProfile);
    expect(measureDifference(await readPhotoPixels(outputPath), expectedPixels)).toBeLessThan(2.5);
  });

  it.each([
    { name: 'Display P3', color: { primaries: 12 }, expectedSrgb: [180, 107, 85] },
    { name: 'BT.2020', color: { primaries: 9 }, expectedSrgb: [198, 99, 85] },
    {
      name: 'limited-range BT.709',
      color: { matrix: 1, isFullRange: false },
      expectedSrgb: [185, 115, 86],
    },
  ])(
    'keeps the colour of a HEIC that states $name by code points',
    async ({ color, expectedSrgb }) => {
      const outputPath = await encodeFile(await generateTaggedHeic(color), { format: 'jpeg' });
      const pixel = (await readPhotoPixels(outputPath)).subarray(0, 3);
      expect(measureDifference(pixel, Uint8Array.from(expectedSrgb))).toBeLessThan(2.5);
    },
  );
});

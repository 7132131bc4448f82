import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  compressFile,
  compressFiles,
  createTemporaryPath,
  drawPicture,
  generatePhoto,
  generateVideo,
  measureDifference,
  readPhoto,
  readPhotoPixels,
} from '../support';
import { readPhotoTags } from '../support/read-capture-tags';

const SANTIAGO_EXIF = {
  IFD2: { DateTimeOriginal: '2019:05:04 10:00:00', OffsetTimeOriginal: '-04:00' },
  IFD3: {
    GPSLatitudeRef: 'S',
    GPSLatitude: '33/1 51/1 36/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '70/1 39/1 0/1',
  },
};
const SANTIAGO = { latitude: expect.closeTo(-33.86, 5), longitude: expect.closeTo(-70.65, 5) };
const MAX_DIFFERENCE = 4;

function createPhoto(fileName: string, image = drawPicture()) {
  return generatePhoto(createTemporaryPath(fileName), image);
}

async function comparePhotos(firstPath: string, secondPath: string) {
  return measureDifference(await readPhotoPixels(firstPath), await readPhotoPixels(secondPath));
}

describe('date and location', () => {
  it('acceptance check 7: a photo saved as HEIC keeps its capture date and location', async () => {
    const sourcePath = await createPhoto('photo.jpg', drawPicture().withExif(SANTIAGO_EXIF));
    const { sandbox, job, outputPath } = await compressFile(sourcePath, { photoFormat: 'heic' });

    expect(await sharp(outputPath).metadata()).toMatchObject({ compression: 'hevc' });
    expect(await readPhotoTags(outputPath)).toEqual({
      capturedAt: '2019-05-04T10:00:00-04:00',
      ...SANTIAGO,
    });
    expect(await sandbox.services.library.lookUpAssets([job.savedAssetId!])).toMatchObject([
      {
        snapshot: {
          attributes: { capturedAtMs: Date.parse('2019-05-04T14:00:00Z'), location: SANTIAGO },
        },
      },
    ]);
  });

  it('field case: a photo at -33.86, -70.65 keeps the signed values', async () => {
    const sourcePath = await createPhoto('photo.jpg', drawPicture().withExif(SANTIAGO_EXIF));
    const { outputPath } = await compressFile(sourcePath, { photoFormat: 'jpeg' });
    expect(await readPhotoTags(outputPath)).toMatchObject(SANTIAGO);
  });

  it.each(['photo.jpg', 'lossless.png'])(
    "writes the library's date into the copy of a rotated %s, with the file's offset",
    async (fileName) => {
      const filePath = await createPhoto(
        fileName,
        drawPicture().withMetadata({ orientation: 6 }).withExifMerge(SANTIAGO_EXIF),
      );
      const { outputPath } = await compressFile({
        filePath,
        capturedAtMs: Date.parse('2001-02-03T12:00:00Z'),
      });
      expect(await readPhotoTags(outputPath)).toEqual({
        capturedAt: '2001-02-03T08:00:00-04:00',
        ...SANTIAGO,
      });
      expect(await comparePhotos(filePath, outputPath)).toBeLessThan(MAX_DIFFERENCE);
    },
  );
});

describe('picture', () => {
  it.each(['heic', 'jpeg'] as const)(
    'field case: each of the 8 Exif orientations gives an upright %s copy',
    async (photoFormat) => {
      const sourcePaths = await Promise.all(
        [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
          createPhoto('letter.jpg', drawPicture(192, 128).withMetadata({ orientation })),
        ),
      );
      const { results } = await compressFiles(sourcePaths, { photoFormat });

      expect(results.map(({ job }) => job.state)).toEqual(Array(8).fill('saved'));
      for (const { originalPath, outputPath } of results) {
        expect(await comparePhotos(originalPath, outputPath!)).toBeLessThan(MAX_DIFFERENCE);
      }
    },
  );

  it.each([
    ['odd edges', () => drawPicture(321, 243)],
    ['one grey channel', () => drawPicture().toColourspace('b-w')],
    ['a Display P3 profile', () => drawPicture().withIccProfile('p3')],
  ])('copies a JPEG with %s', async (_title, createImage) => {
    const { originalPath, outputPath } = await compressFile(
      await createPhoto('photo.jpg', createImage()),
    );
    expect(await comparePhotos(originalPath, outputPath)).toBeLessThan(MAX_DIFFERENCE);
  });

  it('lists no change for a lossless PNG that is stored in a smaller colour type', async () => {
    const image = sharp(await drawPicture().greyscale().png().toBuffer()).toColourspace('rgb16');
    const { job } = await compressFile(await createPhoto('scan.png', image));
    expect(job.report!.changed).toEqual([]);
  });

  it('converts CMYK to sRGB and lists the change', async () => {
    const sourcePath = await createPhoto(
      'print.jpg',
      drawPicture().toColourspace('cmyk').withIccProfile('cmyk'),
    );
    const { job, outputPath } = await compressFile(sourcePath);
    expect(await comparePhotos(sourcePath, outputPath)).toBeLessThan(MAX_DIFFERENCE);
    expect(job.report!.changed).toContainEqual({
      property: 'color-profile',
      from: 'CMYK',
      to: 'sRGB',
    });
  });

  it('keeps the transparency of a PNG in HEIC when lossless is off', async () => {
    const image = sharp(await drawPicture().png().toBuffer()).ensureAlpha(0.5);
    const { job, outputPath } = await compressFile(await createPhoto('veil.png', image), {
      photoFormat: 'heic',
    });
    const { channels } = await (await readPhoto(outputPath)).stats();
    expect(channels[3].mean).toBeCloseTo(127, -1);
    expect(job.report!.kept).toContain('transparency');
  });

  it('lowers the quality until the photo fits a typed target', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
    const image = sharp({
      create: { width: 320, height: 240, channels: 3, background: 'gray', noise },
    });
    const settings = { photoFormat: 'jpeg', photoQuality: 1, targetValue: 10 } as const;
    const { job } = await compressFile(await createPhoto('grain.jpg', image), settings);
    expect(job.outputBytes! / job.sourceBytes).toBeLessThanOrEqual(0.1);
    expect(job.outputBytes! / job.sourceBytes).toBeGreaterThan(0.07);
  });
});

describe('motion', () => {
  it('acceptance check 6: a Live Photo gives a still, and the original stays live', async () => {
    const filePath = await createPhoto('live.heic');
    const pairedVideoPath = await generateVideo(createTemporaryPath('live.mov'), {
      durationSec: 0.5,
    });
    const { sandbox, job, outputPath } = await compressFile({ filePath, pairedVideoPath });

    const details = await sandbox.services.library.getAssetDetails([
      job.sourceAssetId,
      job.savedAssetId!,
    ]);
    expect(details.map(({ kind }) => kind)).toEqual(['live', 'photo']);
    expect(await sharp(outputPath).metadata()).toMatchObject({ pages: 1 });
    expect(job.report!.losses).toEqual(['motion']);
  });

  it('drops the video and the XMP of an Android motion photo', async () => {
    const video = await readFile(
      await generateVideo(createTemporaryPath('motion.mp4'), { durationSec: 0.5 }),
    );
    const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
      <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <rdf:Description xmlns:GCamera="http://ns.google.com/photos/1.0/camera/"
          GCamera:MicroVideo="1" GCamera:MicroVideoOffset="${video.length}" />
      </rdf:RDF></x:xmpmeta>`;
    const sourcePath = createTemporaryPath('motion.jpg');
    await writeFile(sourcePath, [await drawPicture().withXmp(xmp).jpeg().toBuffer(), video]);
    const { job, outputPath } = await compressFile(sourcePath, { photoFormat: 'jpeg' });

    expect(await readFile(outputPath, 'latin1')).not.toMatch(/MicroVideo|ftyp/);
    expect(job.report!.losses).toEqual(['motion']);
  });
});

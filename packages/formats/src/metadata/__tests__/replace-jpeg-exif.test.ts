import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { replaceJpegExif } from '..';
import { joinBytes } from '../../../../../test/file-builders/bytes';
import { createPicture } from '../../../../../test/file-builders/encoded-images';
import {
  buildExifSegment,
  buildJpeg,
  buildSegment,
  buildXmpSegment,
} from '../../../../../test/file-builders/jpeg';
import { buildCameraExif, buildTiff } from '../../../../../test/file-builders/tiff';

const EXIF = buildCameraExif();

describe('replaceJpegExif', () => {
  it('gives a JPEG that libvips reads with the new block and the same pixels', async () => {
    const original = await createPicture().withIccProfile('p3').jpeg().toBuffer();
    const result = sharp(replaceJpegExif(original, EXIF));
    expect((await result.metadata()).exif).toEqual(joinBytes('Exif\0\0', EXIF));
    expect(await result.raw().toBuffer()).toEqual(await sharp(original).raw().toBuffer());
  });

  it('removes the old Exif and XMP, and keeps the JFIF segment first', () => {
    const jfif = buildSegment(0xe0, 'JFIF\0');
    const original = buildJpeg([
      jfif,
      buildXmpSegment('<d G:MotionPhoto="1"/>'),
      buildExifSegment(buildTiff({})),
    ]);
    expect(Buffer.from(replaceJpegExif(original, EXIF))).toEqual(
      buildJpeg([jfif, buildExifSegment(EXIF)]),
    );
  });

  it('rejects bytes that are not a JPEG', () => {
    expect(() => replaceJpegExif(joinBytes('GIF89a'), EXIF)).toThrow('jpegBytes is not a JPEG');
  });

  it('rejects a block that does not fit a segment', () => {
    expect(() => replaceJpegExif(buildJpeg(), new Uint8Array(65_528))).toThrow('exif exceeds');
  });
});

import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoPlan } from '@pare/contracts';
import { replaceJpegExif } from '@pare/formats';
import type { PhotoReader } from '../decoder/photo-reader';
import type { SandboxPaths } from '../sandbox-paths';
import { insertPngChunk } from '../tools/png-chunk';
import { runProgram } from '../tools/run-program';
import type { EncodeTask } from './encode-task';
import { buildHeifArguments, mapPhotoQuality } from './photo-settings';

// Neither tool reports progress, so the steps do.
const PROGRESS_AFTER_OPEN = 0.1;
const PROGRESS_AFTER_RESIZE = 0.3;

export async function encodePhoto(
  plan: PhotoPlan,
  { sourcePath, outputPath, signal, onProgress }: EncodeTask,
  { paths, photos }: { paths: SandboxPaths; photos: PhotoReader },
): Promise<void> {
  const image = await photos.openPhoto(sourcePath, plan.source);
  signal.throwIfAborted();
  onProgress(PROGRESS_AFTER_OPEN);

  image.resize({ ...plan.displaySize, fit: 'fill', fastShrinkOnLoad: false });
  if (!plan.keepAlpha) {
    image.removeAlpha();
  }
  // Otherwise sharp converts the pixels to sRGB.
  if (plan.keepColorProfile && ['display-p3', 'other'].includes(plan.source.colorProfile)) {
    image.keepIccProfile();
  }

  if (plan.format === 'jpeg') {
    const jpeg = await image.jpeg({ quality: mapPhotoQuality('jpeg', plan.quality) }).toBuffer();
    await writeFile(outputPath, await replaceJpegExif(jpeg, plan.exif));
    return;
  }

  // heif-enc takes the pixels, the ICC profile and the Exif block from one PNG.
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  onProgress(PROGRESS_AFTER_RESIZE);
  await paths.withScratchDirectory(async (directory) => {
    const pngPath = path.join(directory, 'upright.png');
    await writeFile(pngPath, insertPngChunk(png, 'eXIf', plan.exif));
    await runProgram('heif-enc', buildHeifArguments(plan.quality, pngPath, outputPath), { signal });
  });
}

import type { PhotoPlan } from '@pare/contracts';
import type { PhotoRequest } from '@pare/native-media';
import { removeIfPresent, resolveFileUri, toArrayBuffer } from '../file-utils';
import type { ServiceContext } from '../service-context';

/** From this Exif orientation on, the stored width is the displayed height. */
const FIRST_SIDEWAYS_ORIENTATION = 5;

async function runCompressor(
  { imageCompressor, fileSystem }: ServiceContext,
  { sourceUri, width, height, quality }: PhotoRequest,
  orientation: number,
): Promise<string> {
  const isSideways = orientation >= FIRST_SIDEWAYS_ORIENTATION;
  // Manual mode scales the stored picture to these bounds, up or down. The default is 1280 px.
  const resultUri = await imageCompressor.compress(await resolveFileUri(fileSystem, sourceUri), {
    compressionMethod: 'manual',
    maxWidth: isSideways ? height : width,
    maxHeight: isSideways ? width : height,
    quality,
    output: 'jpg',
  });
  return resultUri.replace(/^file:\/+/, '/');
}

/**
 * Encodes with react-native-compressor. Resolves with `false` if that gave no file: the native
 * encoder then writes one, or fails with an error code, which this library's errors lack.
 */
export async function compressJpeg(
  context: ServiceContext,
  request: PhotoRequest,
  plan: PhotoPlan,
): Promise<boolean> {
  const { fileSystem, media } = context;
  const resultPath = await runCompressor(context, request, plan.source.orientation).catch(
    () => null,
  );
  // When its output is larger, it answers with the original's path, which must never be moved.
  if (!resultPath?.startsWith(`${fileSystem.CachesDirectoryPath}/`)) return false;
  try {
    await fileSystem.moveFile(resultPath, request.outputPath);
  } catch (error) {
    await removeIfPresent(fileSystem, resultPath);
    throw error;
  }
  // The Exif that it copies lacks the date's offset, and may repeat the applied orientation.
  await media.photoEncoder.replaceJpegExif(request.outputPath, toArrayBuffer(plan.exif));
  return true;
}

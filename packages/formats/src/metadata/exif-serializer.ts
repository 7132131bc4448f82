import { concatBytes, encodeLatin1 } from '../binary/bytes';
import { TIFF_HEADER_BYTES, type TiffDirectory } from '../containers/tiff-directory';
import { IMAGE_TAG } from '../containers/tiff-tags';
import { measureDirectory, serializeDirectory, setIntegers } from '../containers/tiff-writer';
import type { ExifData } from './exif-reader';

/** A JPEG segment's 65,535 bytes, less its length field and the Exif identifier. */
export const MAX_EXIF_BLOCK_BYTES = 65_527;

/** The date and the location are at most 24 bytes each, so comments and vendor data go first. */
function dropLargestFields(directories: TiffDirectory[], maxBytes: number): void {
  const candidates = directories
    .flatMap(({ fields }) => [...fields].map(([tag, { bytes }]) => ({ fields, tag, bytes })))
    .sort((left, right) => right.bytes.length - left.bytes.length);
  let totalBytes = directories.reduce((sum, directory) => sum + measureDirectory(directory), 0);
  for (const { fields, tag, bytes } of candidates) {
    if (totalBytes <= maxBytes) return;
    fields.delete(tag);
    totalBytes -= bytes.length;
  }
}

/** Returns a block that fits a JPEG APP1 segment. Modifies the directories. */
export function serializeExif({ image, photo, gps }: ExifData): Uint8Array {
  const children = [
    { pointerTag: IMAGE_TAG.exifDirectory, directory: photo },
    { pointerTag: IMAGE_TAG.gpsDirectory, directory: gps },
  ].filter(({ directory }) => directory.fields.size > 0);

  // The pointers take up space in the image directory, so they are added before it is measured.
  for (const { pointerTag } of children) setIntegers(image, pointerTag, 'long', [0]);
  dropLargestFields([image, photo, gps], MAX_EXIF_BLOCK_BYTES - TIFF_HEADER_BYTES);

  const childBlocks: Uint8Array[] = [];
  let offset = TIFF_HEADER_BYTES + measureDirectory(image);
  for (const { pointerTag, directory } of children) {
    setIntegers(image, pointerTag, 'long', [offset]);
    childBlocks.push(serializeDirectory(directory, offset));
    offset += measureDirectory(directory);
  }
  const header = encodeLatin1(image.isLittleEndian ? 'II*\0\x08\0\0\0' : 'MM\0*\0\0\0\x08');
  return concatBytes([header, serializeDirectory(image, TIFF_HEADER_BYTES), ...childBlocks]);
}

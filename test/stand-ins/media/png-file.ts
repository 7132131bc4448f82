import { PNG } from 'pngjs';
import { encodeInt32, joinBytes } from '../../file-builders/bytes';
import { buildChunk } from '../../file-builders/png';
import { createMemoryFile, type MemoryFile } from './memory-file';
import type { PhotoSpec } from './photo-spec';

interface PngSpec extends Omit<PhotoSpec, 'bytes'> {
  /** Zeros after the last chunk pad the file to this size. */
  bytes?: number;
}

const HEADER_CHUNK_END = 33;

/** A real, uncompressed PNG, which leaves the lossless optimizer something to save. */
export function buildPngFile(spec: PngSpec): MemoryFile {
  const image = new PNG(spec.displaySize);
  image.data.fill(Buffer.from(encodeInt32((spec.contentId << 8) | 0xff)));
  if (spec.isTransparent) image.data[image.data.length - 1] = 0;
  const png = PNG.sync.write(image, { deflateLevel: 0, filterType: 0 });
  const head = joinBytes(
    png.subarray(0, HEADER_CHUNK_END),
    buildChunk('eXIf', spec.exif),
    png.subarray(HEADER_CHUNK_END),
  );
  return createMemoryFile(head, spec.bytes);
}

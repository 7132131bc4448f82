import { type ByteSource, type MediaInfo, PareError } from '@pare/contracts';
import { createBufferedSource } from '../binary/byte-source';
import { detectFormat, FORMAT_HEADER_BYTES } from './detect-format';
import { inspectImage } from './image/inspect-image';
import { isRawTiff } from './image/tiff-raw';
import { inspectMp4 } from './mp4/inspect-mp4';
import { inspectWebm } from './webm/inspect-webm';

/**
 * Describes a file by its content. Rejects with `empty-file`, `truncated-file` or `corrupt-file`,
 * except that a truncated RAW, slow-motion, spatial or animated file is still described as such.
 */
export async function inspectMedia(file: ByteSource): Promise<MediaInfo> {
  if (file.size === 0) throw new PareError('empty-file', 'The file has 0 bytes');
  const source = createBufferedSource(file);
  const format = detectFormat(await source.read(0, FORMAT_HEADER_BYTES));
  if (format === 'tiff' && (await isRawTiff(source))) return { type: 'raw', bytes: source.size };

  switch (format) {
    case 'raw':
    case 'unrecognized':
      return { type: format, bytes: source.size };
    case 'mp4':
    case 'mov':
    case '3gp':
      return inspectMp4(source, format);
    case 'webm':
      return inspectWebm(source);
    default:
      return inspectImage(source, format);
  }
}

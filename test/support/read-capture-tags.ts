import { readFile } from 'node:fs/promises';
import ExifReader from 'exifreader';
import sharp, { type Metadata } from 'sharp';

import { probeVideo } from './read-video';

export interface CaptureTags {
  /** ISO 8601, with the offset that the file stores, if any. */
  capturedAt: string | null;
  latitude: number | null;
  longitude: number | null;
}

const EXIF_PREFIX = Buffer.from('Exif\0\0');

/** Older PNG writers put Exif into a text chunk, as hexadecimal under a name and a length. */
function findExifBlock({ exif, comments }: Metadata) {
  const text = comments?.find(({ keyword }) => keyword === 'Raw profile type exif')?.text;
  return exif ?? (text ? Buffer.from(text.split('\n').slice(3).join(''), 'hex') : undefined);
}

/** ExifReader expects the block to start at its TIFF header. */
function parseExifBlock(block: Buffer) {
  const headerOffset = block.indexOf(EXIF_PREFIX) === 0 ? EXIF_PREFIX.length : 0;
  return ExifReader.load(block.subarray(headerOffset), { expanded: true });
}

/** Read by sharp and ExifReader, which share no code with Pare's own inspection. */
export async function readPhotoTags(filePath: string): Promise<CaptureTags> {
  const metadata = await sharp(await readFile(filePath)).metadata();
  const exif = findExifBlock(metadata);
  const xmpTime = metadata.xmp?.toString().match(/DateCreated(?:>|=")([^<"]+)/)?.[1] ?? null;
  const tags = exif && parseExifBlock(exif);
  const localTime = tags?.exif?.DateTimeOriginal?.description.replace(
    /^(\d+):(\d+):(\d+) /,
    '$1-$2-$3T',
  );
  const offset = tags?.exif?.OffsetTimeOriginal?.description ?? '';
  return {
    capturedAt: localTime ? localTime + offset : xmpTime,
    latitude: tags?.gps?.Latitude ?? null,
    longitude: tags?.gps?.Longitude ?? null,
  };
}

/** Read by ffprobe. */
export async function readVideoTags(filePath: string): Promise<CaptureTags> {
  const { tags } = await probeVideo(filePath);
  const appleDate = tags['com.apple.quicktime.creationdate']?.replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  const location = tags['com.apple.quicktime.location.ISO6709'] ?? tags.location;
  const [latitude = null, longitude = null] = location?.match(/[+-][\d.]+/g)?.map(Number) ?? [];
  const movieDate = tags.creation_time ? `${tags.creation_time.slice(0, 19)}Z` : null;
  return { capturedAt: appleDate ?? movieDate, latitude, longitude };
}

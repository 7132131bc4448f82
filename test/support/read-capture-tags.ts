import { readFile } from 'node:fs/promises';
import readExif from 'exif-reader';
import sharp, { type Metadata } from 'sharp';

import { probeVideo } from './read-video';

export interface CaptureTags {
  /** ISO 8601, with the offset that the file stores, if any. */
  capturedAt: string | null;
  latitude: number | null;
  longitude: number | null;
}

function toSignedDegrees(parts: number[] | undefined, reference: string | undefined) {
  if (!parts) {
    return null;
  }
  const [degrees, minutes, seconds] = parts;
  return (
    (degrees + minutes / 60 + seconds / 3600) * (reference === 'S' || reference === 'W' ? -1 : 1)
  );
}

/** Older PNG writers put Exif into a text chunk, as hexadecimal under a name and a length. */
function findExifBlock({ exif, comments }: Metadata) {
  const text = comments?.find(({ keyword }) => keyword === 'Raw profile type exif')?.text;
  return exif ?? (text ? Buffer.from(text.split('\n').slice(3).join(''), 'hex') : undefined);
}

/** Read by sharp and exif-reader, which share no code with Pare's own inspection. */
export async function readPhotoTags(filePath: string): Promise<CaptureTags> {
  const metadata = await sharp(await readFile(filePath)).metadata();
  const exif = findExifBlock(metadata);
  const xmpTime = metadata.xmp?.toString().match(/DateCreated(?:>|=")([^<"]+)/)?.[1] ?? null;
  const tags = exif && readExif(exif);
  // exif-reader returns the local time as if it were UTC.
  const localTime = tags?.Photo?.DateTimeOriginal?.toISOString().slice(0, 19);
  const gps = tags?.GPSInfo;
  return {
    capturedAt: localTime ? localTime + (tags?.Photo?.OffsetTimeOriginal ?? '') : xmpTime,
    latitude: toSignedDegrees(gps?.GPSLatitude, gps?.GPSLatitudeRef),
    longitude: toSignedDegrees(gps?.GPSLongitude, gps?.GPSLongitudeRef),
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

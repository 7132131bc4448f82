import type { CaptureMetadata, GeoLocation } from '@pare/contracts';
import { buildTiff, type Directory, GPS_TAG, TAG } from '../../file-builders/tiff';
import { createMemoryFile, type MemoryFile } from './memory-file';

const RATIONAL_DENOMINATOR = 10_000;

export function buildExif(metadata: CaptureMetadata): Buffer {
  const { cameraMake, cameraModel, capturedAt, location } = metadata;
  const directory: Directory = {};
  if (cameraMake) directory[TAG.make] = cameraMake;
  if (cameraModel) directory[TAG.model] = cameraModel;
  if (capturedAt) directory[TAG.exif] = createDateDirectory(capturedAt);
  if (location) directory[TAG.gps] = createGpsDirectory(location);
  return buildTiff(directory);
}

export function buildRawFile(bytes: number): MemoryFile {
  return createMemoryFile(buildTiff({ [TAG.dngVersion]: { byteValues: [1, 4, 0, 0] } }), bytes);
}

function createDateDirectory(timestamp: string): Directory {
  const localTime = timestamp.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  const offset = timestamp.slice(19).replace('Z', '+00:00');
  const directory: Directory = { [TAG.dateTimeOriginal]: localTime };
  if (offset) directory[TAG.offsetTimeOriginal] = offset;
  return directory;
}

function createGpsDirectory({ latitude, longitude, altitudeMeters }: GeoLocation): Directory {
  const directory: Directory = {
    [GPS_TAG.latitudeRef]: latitude < 0 ? 'S' : 'N',
    [GPS_TAG.latitude]: toRationalTerms(splitDegrees(Math.abs(latitude))),
    [GPS_TAG.longitudeRef]: longitude < 0 ? 'W' : 'E',
    [GPS_TAG.longitude]: toRationalTerms(splitDegrees(Math.abs(longitude))),
  };
  if (altitudeMeters !== null) {
    directory[GPS_TAG.altitudeRef] = { byteValues: [altitudeMeters < 0 ? 1 : 0] };
    directory[GPS_TAG.altitude] = toRationalTerms([Math.abs(altitudeMeters)]);
  }
  return directory;
}

function splitDegrees(degrees: number): number[] {
  const minutes = (degrees % 1) * 60;
  return [Math.floor(degrees), Math.floor(minutes), (minutes % 1) * 60];
}

function toRationalTerms(values: number[]): number[] {
  return values.flatMap((value) => [
    Math.round(value * RATIONAL_DENOMINATOR),
    RATIONAL_DENOMINATOR,
  ]);
}

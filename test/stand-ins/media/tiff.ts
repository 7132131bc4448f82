import type { CaptureMetadata, GeoLocation } from '@pare/contracts';
import { encodeUint16, encodeUint32, joinBytes } from './bytes';
import { createMemoryFile, type MemoryFile } from './memory-file';

interface Field {
  tag: number;
  type: number;
  count: number;
  /** An array is a nested directory. */
  value: Buffer | Field[];
}

const FIELD_TYPES = { byte: 1, ascii: 2, long: 4, rational: 5 };
const TAGS = {
  latitudeRef: 1,
  latitude: 2,
  longitudeRef: 3,
  longitude: 4,
  altitudeRef: 5,
  altitude: 6,
  make: 0x010f,
  model: 0x0110,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  dngVersion: 0xc612,
};
const HEADER_BYTES = 8;
const RATIONAL_DENOMINATOR = 10_000;

export function buildExif(metadata: CaptureMetadata): Buffer {
  const { capturedAt, location } = metadata;
  return buildTiff([
    ...createAsciiFields(TAGS.make, metadata.cameraMake),
    ...createAsciiFields(TAGS.model, metadata.cameraModel),
    ...(capturedAt ? [createDirectoryField(TAGS.exifDirectory, createDateFields(capturedAt))] : []),
    ...(location ? [createDirectoryField(TAGS.gpsDirectory, createGpsFields(location))] : []),
  ]);
}

export function buildRawFile(bytes: number): MemoryFile {
  return createMemoryFile(buildTiff([createByteField(TAGS.dngVersion, [1, 4, 0, 0])]), bytes);
}

function createDateFields(timestamp: string): Field[] {
  const localTime = timestamp.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  return [
    ...createAsciiFields(TAGS.dateTimeOriginal, localTime),
    ...createAsciiFields(TAGS.offsetTimeOriginal, timestamp.slice(19).replace('Z', '+00:00')),
  ];
}

function createGpsFields({ latitude, longitude, altitudeMeters }: GeoLocation): Field[] {
  const fields = [
    ...createAsciiFields(TAGS.latitudeRef, latitude < 0 ? 'S' : 'N'),
    createRationalField(TAGS.latitude, splitDegrees(Math.abs(latitude))),
    ...createAsciiFields(TAGS.longitudeRef, longitude < 0 ? 'W' : 'E'),
    createRationalField(TAGS.longitude, splitDegrees(Math.abs(longitude))),
  ];
  if (altitudeMeters !== null) {
    fields.push(
      createByteField(TAGS.altitudeRef, [altitudeMeters < 0 ? 1 : 0]),
      createRationalField(TAGS.altitude, [Math.abs(altitudeMeters)]),
    );
  }
  return fields;
}

function splitDegrees(degrees: number): number[] {
  const minutes = (degrees % 1) * 60;
  return [Math.floor(degrees), Math.floor(minutes), (minutes % 1) * 60];
}

function createAsciiFields(tag: number, text: string | null): Field[] {
  if (!text) return [];
  return [{ tag, type: FIELD_TYPES.ascii, count: text.length + 1, value: joinBytes(text, [0]) }];
}

function createByteField(tag: number, values: number[]): Field {
  return { tag, type: FIELD_TYPES.byte, count: values.length, value: Buffer.from(values) };
}

function createRationalField(tag: number, values: number[]): Field {
  const fractions = values.flatMap((value) =>
    encodeUint32(Math.round(value * RATIONAL_DENOMINATOR), RATIONAL_DENOMINATOR),
  );
  return { tag, type: FIELD_TYPES.rational, count: values.length, value: Buffer.from(fractions) };
}

function createDirectoryField(tag: number, fields: Field[]): Field {
  return { tag, type: FIELD_TYPES.long, count: 1, value: fields };
}

function buildTiff(fields: Field[]): Buffer {
  return joinBytes('MM\0*', encodeUint32(HEADER_BYTES), buildDirectory(fields, HEADER_BYTES));
}

function buildDirectory(fields: Field[], directoryOffset: number): Buffer {
  const externalValues: Buffer[] = [];
  let valueOffset = directoryOffset + 2 + fields.length * 12 + 4;
  const entries = fields.map(({ tag, type, count, value }) => {
    const entryHeader = joinBytes(encodeUint16(tag, type), encodeUint32(count));
    const bytes = Array.isArray(value) ? buildDirectory(value, valueOffset) : value;
    if (bytes.length <= 4) return Buffer.concat([entryHeader, bytes], 12);
    const entry = joinBytes(entryHeader, encodeUint32(valueOffset));
    externalValues.push(bytes);
    valueOffset += bytes.length;
    return entry;
  });
  return joinBytes(encodeUint16(fields.length), ...entries, encodeUint32(0), ...externalValues);
}

import {
  type BytePart,
  createPadding,
  encodeInt16,
  encodeInt16Le,
  encodeInt32,
  encodeInt32Le,
  joinBytes,
} from './bytes';

/** ASCII, one LONG, RATIONAL terms, UNDEFINED bytes, BYTEs, or a pointer to a child directory. */
type FieldValue = string | number | number[] | Uint8Array | { byteValues: number[] } | Directory;

export interface Directory {
  [tag: number]: FieldValue;
}

export const TAG = {
  width: 0x100,
  height: 0x101,
  compression: 0x103,
  photometric: 0x106,
  description: 0x10e,
  make: 0x10f,
  model: 0x110,
  stripOffsets: 0x111,
  orientation: 0x112,
  subDirectories: 0x14a,
  exposureTime: 0x829a,
  exif: 0x8769,
  gps: 0x8825,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  makerNote: 0x927c,
  userComment: 0x9286,
  subSecTimeOriginal: 0x9291,
  pixelWidth: 0xa002,
  lensModel: 0xa434,
  dngVersion: 0xc612,
};

export const GPS_TAG = {
  latitudeRef: 1,
  latitude: 2,
  longitudeRef: 3,
  longitude: 4,
  altitudeRef: 5,
  altitude: 6,
};

/** 33.86° S, 70.65° W, 520 m. */
export const SANTIAGO_GPS = {
  [GPS_TAG.latitudeRef]: 'S',
  [GPS_TAG.latitude]: [33, 1, 51, 1, 36, 1],
  [GPS_TAG.longitudeRef]: 'W',
  [GPS_TAG.longitude]: [70, 1, 39, 1, 0, 1],
  [GPS_TAG.altitude]: [520, 1],
};

function buildDirectory(directory: Directory, offset: number, isLittleEndian: boolean): Buffer {
  const [toShort, toLong] = isLittleEndian
    ? [encodeInt16Le, encodeInt32Le]
    : [encodeInt16, encodeInt32];
  const entries: [string, FieldValue][] = Object.entries(directory);
  const values: BytePart[] = [];
  let nextOffset = offset + 6 + entries.length * 12;

  function appendValue(bytes: Uint8Array) {
    if (bytes.length <= 4) return [bytes, createPadding(4 - bytes.length)];
    values.push(bytes);
    nextOffset += bytes.length;
    return toLong(nextOffset - bytes.length);
  }
  function encodeField(value: FieldValue): [type: number, count: number, bytes: Uint8Array] {
    if (typeof value === 'string') return [2, value.length + 1, joinBytes(value, '\0')];
    if (typeof value === 'number') return [4, 1, toLong(value)];
    if (Array.isArray(value)) return [5, value.length / 2, toLong(...value)];
    if (value instanceof Uint8Array) return [7, value.length, value];
    if ('byteValues' in value) return [1, value.byteValues.length, joinBytes(value.byteValues)];
    return [4, 1, buildDirectory(value, nextOffset, isLittleEndian)];
  }
  const table = entries.map(([tag, value]) => {
    const [type, count, bytes] = encodeField(value);
    return [toShort(Number(tag), type), toLong(count), appendValue(bytes)];
  });
  return joinBytes(toShort(entries.length), table, toLong(0), values);
}

export function buildTiff(directory: Directory, isLittleEndian = false) {
  const header = isLittleEndian ? ['II*\0', encodeInt32Le(8)] : ['MM\0*', encodeInt32(8)];
  return joinBytes(header, buildDirectory(directory, 8, isLittleEndian));
}

export function buildAppleMakerNote(directory: Directory) {
  return joinBytes('Apple iOS\0\0\x01MM', buildDirectory(directory, 14, false));
}

export function buildCameraExif(isLittleEndian = false) {
  const exif = {
    [TAG.exposureTime]: [1, 250],
    [TAG.dateTimeOriginal]: '2019:05:04 10:00:00',
    [TAG.offsetTimeOriginal]: '-04:00',
    [TAG.subSecTimeOriginal]: '706',
    [TAG.makerNote]: buildAppleMakerNote({ 0x11: 'LIVE-IDENTIFIER', 0x21: [1234, 1000] }),
    [TAG.pixelWidth]: 4032,
    [TAG.lensModel]: 'Back camera 4mm',
  };
  const camera = { [TAG.make]: 'Acme', [TAG.model]: 'Phone 9   ', [TAG.orientation]: 6 };
  return buildTiff({ ...camera, [TAG.exif]: exif, [TAG.gps]: SANTIAGO_GPS }, isLittleEndian);
}

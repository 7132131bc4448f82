import { ByteReader } from '../binary/byte-reader';
import { decodeText } from '../binary/bytes';

export const FIELD_TYPE = {
  byte: 1,
  ascii: 2,
  short: 3,
  long: 4,
  rational: 5,
  undefined: 7,
  signedRational: 10,
  float: 11,
  double: 12,
  directory: 13,
} as const;

/** Bytes per value, indexed by field type. */
export const FIELD_TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
export const TIFF_HEADER_BYTES = 8;
export const DIRECTORY_ENTRY_BYTES = 12;
export const INLINE_VALUE_BYTES = 4;

export interface TiffField {
  type: number;
  /** In the directory's byte order. Empty if the value lies outside the file. */
  bytes: Uint8Array;
}

/** An image file directory (IFD), the structure that TIFF, Exif and MPF share. */
export interface TiffDirectory {
  isLittleEndian: boolean;
  fields: Map<number, TiffField>;
}

function readValue(reader: ByteReader, type: number): number {
  switch (type) {
    case FIELD_TYPE.rational:
      return reader.readUint32() / reader.readUint32();
    case FIELD_TYPE.signedRational:
      return reader.readInt32() / reader.readInt32();
    case FIELD_TYPE.float:
    case FIELD_TYPE.double:
      return reader.readFloat(FIELD_TYPE_BYTES[type]);
    default:
      return reader.readUint(FIELD_TYPE_BYTES[type]);
  }
}

export function getNumbers(directory: TiffDirectory, tag: number): number[] {
  const field = directory.fields.get(tag);
  if (!field) return [];
  const reader = new ByteReader(field.bytes, directory);
  const values: number[] = [];
  while (reader.remainingBytes > 0) values.push(readValue(reader, field.type));
  return values;
}

export function getNumber(directory: TiffDirectory, tag: number): number | null {
  const [value] = getNumbers(directory, tag);
  return Number.isFinite(value) ? value : null;
}

export function getText(directory: TiffDirectory, tag: number): string | null {
  const field = directory.fields.get(tag);
  return (field && decodeText(field.bytes)) || null;
}

export function filterFields(
  directory: TiffDirectory,
  isKept: (tag: number, field: TiffField) => boolean,
): TiffDirectory {
  const entries = [...directory.fields].filter(([tag, field]) => isKept(tag, field));
  return { isLittleEndian: directory.isLittleEndian, fields: new Map(entries) };
}

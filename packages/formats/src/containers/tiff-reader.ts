import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../binary/byte-reader';
import { readExactly } from '../binary/byte-source';
import { EMPTY_BYTES, hasSignature } from '../binary/bytes';
import { createCorruptError } from '../binary/format-errors';
import {
  DIRECTORY_ENTRY_BYTES,
  FIELD_TYPE_BYTES,
  INLINE_VALUE_BYTES,
  TIFF_HEADER_BYTES,
  type TiffDirectory,
  type TiffField,
} from './tiff-directory';

const MAX_ENTRY_COUNT = 1000;
/** Leaves out the layers and previews that editors store as field values. */
const MAX_DIRECTORY_VALUE_BYTES = 2 * 1024 * 1024;

export interface LinkedDirectory extends TiffDirectory {
  /** 0 for the last directory. */
  nextOffset: number;
}

/** Reads the entries that are present. Offsets are relative to the start of `source`. */
export async function readDirectory(
  source: ByteSource,
  offset: number,
  isLittleEndian: boolean,
): Promise<LinkedDirectory> {
  if (!Number.isInteger(offset) || offset < TIFF_HEADER_BYTES) {
    throw createCorruptError(`Invalid TIFF directory offset ${offset}`);
  }
  const countBytes = await readExactly(source, offset, 2);
  const entryCount = new ByteReader(countBytes, { isLittleEndian }).readUint16();
  if (entryCount > MAX_ENTRY_COUNT) {
    throw createCorruptError(`A TIFF directory has ${entryCount} entries`);
  }
  const table = await source.read(offset + 2, entryCount * DIRECTORY_ENTRY_BYTES + 4);
  const reader = new ByteReader(table, { isLittleEndian });
  const fields = new Map<number, TiffField>();
  let budgetBytes = MAX_DIRECTORY_VALUE_BYTES;

  while (reader.remainingBytes >= DIRECTORY_ENTRY_BYTES) {
    const tag = reader.readUint16();
    const type = reader.readUint16();
    const length = reader.readUint32() * (FIELD_TYPE_BYTES[type] ?? 0);
    let bytes = EMPTY_BYTES;
    if (length <= INLINE_VALUE_BYTES) {
      bytes = reader.readBytes(INLINE_VALUE_BYTES).subarray(0, length);
    } else {
      const valueOffset = reader.readUint32();
      if (length <= budgetBytes && valueOffset + length <= source.size) {
        bytes = await readExactly(source, valueOffset, length);
        budgetBytes -= length;
      }
    }
    if (!fields.has(tag)) fields.set(tag, { type, bytes });
  }
  const nextOffset = reader.remainingBytes === 4 ? reader.readUint32() : 0;
  return { isLittleEndian, fields, nextOffset };
}

export async function readFirstDirectory(source: ByteSource): Promise<LinkedDirectory> {
  const header = await readExactly(source, 0, TIFF_HEADER_BYTES);
  const isLittleEndian = hasSignature(header, 'II');
  const offset = new ByteReader(header, { isLittleEndian }).skip(4).readUint32();
  return readDirectory(source, offset, isLittleEndian);
}

import { strToU8 } from 'fflate';
import { createDataView } from '../binary/bytes';
import {
  DIRECTORY_ENTRY_BYTES,
  FIELD_TYPE,
  FIELD_TYPE_BYTES,
  INLINE_VALUE_BYTES,
  type TiffDirectory,
  type TiffField,
} from './tiff-directory';

export function setText(directory: TiffDirectory, tag: number, text: string): void {
  directory.fields.set(tag, { type: FIELD_TYPE.ascii, bytes: strToU8(`${text}\0`) });
}

/** For `rational`, `values` alternates numerators and denominators. */
export function setIntegers(
  directory: TiffDirectory,
  tag: number,
  typeName: 'byte' | 'short' | 'long' | 'rational',
  values: number[],
): void {
  const type = FIELD_TYPE[typeName];
  const valueBytes = Math.min(FIELD_TYPE_BYTES[type], 4);
  const bytes = new Uint8Array(values.length * valueBytes);
  const view = createDataView(bytes);
  values.forEach((value, index) => {
    if (valueBytes === 1) view.setUint8(index, value);
    else if (valueBytes === 2) view.setUint16(index * 2, value, directory.isLittleEndian);
    else view.setUint32(index * 4, value, directory.isLittleEndian);
  });
  directory.fields.set(tag, { type, bytes });
}

function measureTable(directory: TiffDirectory): number {
  return 2 + directory.fields.size * DIRECTORY_ENTRY_BYTES + 4;
}

/** TIFF requires values to start at even offsets. */
function measureExternalValue({ bytes }: TiffField): number {
  return bytes.length > INLINE_VALUE_BYTES ? bytes.length + (bytes.length % 2) : 0;
}

export function measureDirectory(directory: TiffDirectory): number {
  return [...directory.fields.values()].reduce(
    (length, field) => length + measureExternalValue(field),
    measureTable(directory),
  );
}

/** Serializes the entry table and its values, for placement at `directoryOffset`. */
export function serializeDirectory(directory: TiffDirectory, directoryOffset: number): Uint8Array {
  const { isLittleEndian } = directory;
  const bytes = new Uint8Array(measureDirectory(directory));
  const view = createDataView(bytes);
  const entries = [...directory.fields].sort(([leftTag], [rightTag]) => leftTag - rightTag);
  let valueOffset = measureTable(directory);

  view.setUint16(0, entries.length, isLittleEndian);
  entries.forEach(([tag, field], index) => {
    const entryOffset = 2 + index * DIRECTORY_ENTRY_BYTES;
    const valueCount = field.bytes.length / FIELD_TYPE_BYTES[field.type];
    view.setUint16(entryOffset, tag, isLittleEndian);
    view.setUint16(entryOffset + 2, field.type, isLittleEndian);
    view.setUint32(entryOffset + 4, valueCount, isLittleEndian);
    if (field.bytes.length <= INLINE_VALUE_BYTES) {
      bytes.set(field.bytes, entryOffset + 8);
    } else {
      view.setUint32(entryOffset + 8, directoryOffset + valueOffset, isLittleEndian);
      bytes.set(field.bytes, valueOffset);
      valueOffset += measureExternalValue(field);
    }
  });
  return bytes;
}

import { ByteReader } from '../../binary/byte-reader';
import { decodeText, EMPTY_BYTES } from '../../binary/bytes';
import { createCorruptError, parseOptional } from '../../binary/format-errors';

const MAX_CHILD_COUNT = 4096;
const MAX_INTEGER_BYTES = 8;

export interface EbmlElement {
  id: number;
  body: Uint8Array;
}

interface ElementHeader {
  id: number;
  /** `null` where a live recorder did not know it. */
  size: number | null;
}

/** The number of leading zeros in its first byte gives a variable-length integer's length. */
function getExtraByteCount(firstByte: number): number {
  if (firstByte === 0) throw createCorruptError('An EBML integer is longer than 8 bytes');
  return Math.clz32(firstByte) - 24;
}

/** Returns `null` for the reserved value, in which every bit is set. */
export function readVariableInteger(reader: ByteReader): number | null {
  const firstByte = reader.readUint8();
  const extraByteCount = getExtraByteCount(firstByte);
  const valueMask = 0x7f >> extraByteCount;
  let value = firstByte & valueMask;
  let isReserved = value === valueMask;
  for (let index = 0; index < extraByteCount; index++) {
    const byte = reader.readUint8();
    value = value * 256 + byte;
    isReserved &&= byte === 0xff;
  }
  return isReserved ? null : value;
}

export function readElementHeader(reader: ByteReader): ElementHeader {
  const firstByte = reader.readUint8();
  const extraByteCount = getExtraByteCount(firstByte);
  const id = firstByte * 256 ** extraByteCount + reader.readUint(extraByteCount);
  return { id, size: readVariableInteger(reader) };
}

export function parseElements(parent: Uint8Array = EMPTY_BYTES): EbmlElement[] {
  const reader = new ByteReader(parent);
  const elements: EbmlElement[] = [];
  while (reader.remainingBytes > 0 && elements.length < MAX_CHILD_COUNT) {
    const { id, size } = readElementHeader(reader);
    elements.push({ id, body: reader.readBytes(size ?? reader.remainingBytes) });
  }
  return elements;
}

export function findBody(elements: EbmlElement[], id: number): Uint8Array | undefined {
  return elements.find((element) => element.id === id)?.body;
}

/** Returns the children of each element with this `id`. */
export function parseEach(elements: EbmlElement[], id: number): EbmlElement[][] {
  return elements.filter((element) => element.id === id).map(({ body }) => parseElements(body));
}

export function findInteger(elements: EbmlElement[], id: number): number | null {
  const body = findBody(elements, id);
  return body && body.length <= MAX_INTEGER_BYTES
    ? new ByteReader(body).readUint(body.length)
    : null;
}

export function findFloat(elements: EbmlElement[], id: number): number | null {
  const value = parseOptional(findBody(elements, id), (body) =>
    new ByteReader(body).readFloat(body.length),
  );
  return Number.isFinite(value) ? value : null;
}

export function findString(elements: EbmlElement[], id: number): string {
  return decodeText(findBody(elements, id) ?? EMPTY_BYTES);
}

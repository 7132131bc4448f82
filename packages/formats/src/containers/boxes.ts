import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../binary/byte-reader';
import { readExactly } from '../binary/byte-source';
import { EMPTY_BYTES } from '../binary/bytes';
import {
  createCorruptError,
  createTruncatedError,
  ignoreFormatError,
} from '../binary/format-errors';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;
const MAX_SIBLING_COUNT = 20_000;

/** The version and flags that begin the body of a full box. */
export const FULL_BOX_PREFIX_BYTES = 4;

/** An ISO base media box. Offsets are relative to the parent's body, or to the file. */
interface BoxLocation {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

export interface Box extends BoxLocation {
  body: Uint8Array;
}

interface FullBox {
  version: number;
  flags: number;
  reader: ByteReader;
}

/** Returns `null` if `header` is incomplete. */
function parseBoxHeader(header: Uint8Array, start: number, parentEnd: number): BoxLocation | null {
  if (header.length < HEADER_BYTES) return null;
  const reader = new ByteReader(header);
  const size = reader.readUint32();
  const type = reader.readFourCc();
  if (size !== SIZE_IS_64_BIT) {
    const end = size === SIZE_TO_END ? parentEnd : start + size;
    return { type, start, bodyStart: start + HEADER_BYTES, end };
  }
  if (header.length < LARGE_HEADER_BYTES) return null;
  return { type, start, bodyStart: start + LARGE_HEADER_BYTES, end: start + reader.readUint(8) };
}

/** Stops at the first bytes that are not a box, as writers leave terminators and padding. */
export function parseBoxes(parent: Uint8Array = EMPTY_BYTES): Box[] {
  const boxes: Box[] = [];
  let offset = 0;
  while (boxes.length < MAX_SIBLING_COUNT) {
    const header = parent.subarray(offset, offset + LARGE_HEADER_BYTES);
    const box = parseBoxHeader(header, offset, parent.length);
    if (!box || box.end < box.bodyStart || box.end > parent.length) return boxes;
    boxes.push({ ...box, body: parent.subarray(box.bodyStart, box.end) });
    offset = box.end;
  }
  throw createCorruptError(`A box has more than ${MAX_SIBLING_COUNT} children`);
}

export function filterBoxes(boxes: Box[], type: string): Box[] {
  return boxes.filter((box) => box.type === type);
}

/** Follows `path` through nested boxes, taking the first of each type. */
export function findBoxBody(boxes: Box[], ...path: string[]): Uint8Array | undefined {
  const [type, ...childPath] = path;
  const body = boxes.find((box) => box.type === type)?.body;
  return childPath.length === 0 ? body : findBoxBody(parseBoxes(body), ...childPath);
}

export function requireBoxBody(boxes: Box[], ...path: string[]): Uint8Array {
  const body = findBoxBody(boxes, ...path);
  if (!body) throw createCorruptError(`The ${path.join('/')} box is missing`);
  return body;
}

export function parseFullBox(body: Uint8Array): FullBox {
  const reader = new ByteReader(body);
  return { version: reader.readUint8(), flags: reader.readUint(3), reader };
}

/** Walks the headers of the file's top-level boxes, without reading their bodies. */
export async function requireFileBox(
  source: ByteSource,
  type: string,
  startOffset = 0,
): Promise<BoxLocation> {
  let offset = startOffset;
  for (let index = 0; index < MAX_SIBLING_COUNT; index++) {
    const box = parseBoxHeader(await source.read(offset, LARGE_HEADER_BYTES), offset, source.size);
    if (!box) throw createTruncatedError(`The file ends before its ${type} box`);
    if (box.end < box.bodyStart || !/^[ -~]{4}$|^\0{4}$/.test(box.type)) break;
    if (box.type === type) return box;
    offset = box.end;
  }
  throw createCorruptError(`Invalid box at offset ${offset}, before the ${type} box`);
}

export function findFileBox(
  source: ByteSource,
  type: string,
  startOffset = 0,
): Promise<BoxLocation | null> {
  return requireFileBox(source, type, startOffset).catch(ignoreFormatError);
}

export function readBoxBody(source: ByteSource, box: BoxLocation): Promise<Uint8Array> {
  return readExactly(source, box.bodyStart, box.end - box.bodyStart);
}

import type { ByteSource } from '@pare/contracts';
import { createTimeSlicer } from '../time-slicer';
import { concatBytes, EMPTY_BYTES, indexOfSignature } from './bytes';
import { createCorruptError, createTruncatedError } from './format-errors';

const MIN_READ_AHEAD_BYTES = 32 * 1024;
const MAX_READ_AHEAD_BYTES = 1024 * 1024;
/** The size of a JPEG segment, so that skipping one still counts as sequential access. */
const MAX_SEQUENTIAL_GAP_BYTES = 64 * 1024;
const MAX_CACHED_RANGE_COUNT = 6;
const MAX_BYTES_PER_READ = 4 * 1024 * 1024;
/** Four times the sample tables of 12 hours at 60 frames per second. */
const MAX_STRUCTURE_BYTES = 256 * 1024 * 1024;
const SEARCH_CHUNK_BYTES = 256 * 1024;

interface CachedRange {
  start: number;
  end: number;
  bytes: Uint8Array;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

/**
 * Each read of `source` is a native call, so this reads ahead, further while access is sequential.
 * It never asks for bytes outside the file, and yields to the event loop during long walks.
 */
export function createBufferedSource(source: ByteSource): ByteSource {
  const slicer = createTimeSlicer();
  let ranges: CachedRange[] = [];
  let readAheadBytes = MIN_READ_AHEAD_BYTES;

  async function loadRange(requestStart: number, requestEnd: number): Promise<CachedRange> {
    const isSequential =
      ranges.length > 0 &&
      requestStart >= ranges[0].start &&
      requestStart <= ranges[0].end + MAX_SEQUENTIAL_GAP_BYTES;
    readAheadBytes = isSequential
      ? Math.min(readAheadBytes * 2, MAX_READ_AHEAD_BYTES)
      : MIN_READ_AHEAD_BYTES;
    // Trailers are parsed backwards, so a read near the end also covers what precedes it.
    const start = Math.max(0, Math.min(requestStart, source.size - MIN_READ_AHEAD_BYTES));
    const end = Math.min(source.size, Math.max(requestEnd, start + readAheadBytes));
    const range = { start, end, bytes: await source.read(start, end - start) };
    ranges = [range, ...ranges].slice(0, MAX_CACHED_RANGE_COUNT);
    return range;
  }

  return {
    size: source.size,
    async read(offset, length) {
      if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
      const end = Math.min(offset + length, source.size);
      if (offset < 0 || end <= offset) return EMPTY_BYTES;
      const range =
        ranges.find((candidate) => candidate.start <= offset && end <= candidate.end) ??
        (await loadRange(offset, end));
      return range.bytes.subarray(offset - range.start, end - range.start);
    },
  };
}

export function assertWithinFile(source: ByteSource, endOffset: number): void {
  if (endOffset > source.size) {
    throw createTruncatedError(`The file has ${source.size} bytes; its data ends at ${endOffset}`);
  }
}

/** Reads a structure whose `length` comes from the file, and checks that length first. */
export async function readExactly(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const end = offset + length;
  assertWithinFile(source, end);
  if (offset < 0 || length < 0 || length > MAX_STRUCTURE_BYTES) {
    throw createCorruptError(`Invalid structure of length ${length} at offset ${offset}`);
  }
  const parts: Uint8Array[] = [];
  for (let start = offset; start < end; start += MAX_BYTES_PER_READ) {
    parts.push(await source.read(start, Math.min(MAX_BYTES_PER_READ, end - start)));
  }
  const bytes = parts.length === 1 ? parts[0] : concatBytes(parts);
  if (bytes.length < length) {
    throw createTruncatedError(`Read ${bytes.length} of ${length} bytes at offset ${offset}`);
  }
  return bytes;
}

/** Returns the first offset from `startOffset` on where `signature` occurs and `isMatch` holds. */
export async function findSignature(
  source: ByteSource,
  signature: string,
  startOffset: number,
  isMatch?: (offset: number) => Promise<boolean>,
): Promise<number | null> {
  for (let offset = startOffset; offset < source.size; offset += SEARCH_CHUNK_BYTES) {
    const chunk = await source.read(offset, SEARCH_CHUNK_BYTES + signature.length - 1);
    let index = indexOfSignature(chunk, signature);
    while (index >= 0) {
      if (!isMatch || (await isMatch(offset + index))) return offset + index;
      index = indexOfSignature(chunk, signature, index + 1);
    }
  }
  return null;
}

import type { ImageInfo, VideoInfo } from '@pare/contracts';
import { type BytePart, joinBytes } from '../../../../../../test/file-builders/bytes';
import { createMemorySource } from '../../../binary/byte-source';
import { inspectMedia } from '../../inspect-media';

export function inspectBytes(...parts: BytePart[]) {
  return inspectMedia(createMemorySource(joinBytes(parts)));
}

export async function inspectImageBytes(...parts: BytePart[]) {
  return (await inspectBytes(parts)) as ImageInfo;
}

export async function inspectVideoBytes(...parts: BytePart[]) {
  return (await inspectBytes(parts)) as VideoInfo;
}

/** A file of `head`, then `gapBytes` zeros that take no memory, then `tail`. Records its reads. */
export function createRecordingSource(
  head: Uint8Array,
  gapBytes = 0,
  tail: Uint8Array = new Uint8Array(),
) {
  const tailOffset = head.length + gapBytes;
  const size = tailOffset + tail.length;
  const usage = { readCount: 0, byteCount: 0 };
  async function read(offset: number, length: number) {
    if (!Number.isInteger(offset) || offset < 0 || length < 0 || offset + length > size) {
      throw new RangeError(`A read of length ${length} at offset ${offset} is outside the file`);
    }
    usage.readCount++;
    usage.byteCount += length;
    const bytes = new Uint8Array(length);
    bytes.set(head.subarray(offset, offset + length));
    if (offset + length > tailOffset) {
      const tailPart = tail.subarray(
        Math.max(0, offset - tailOffset),
        offset + length - tailOffset,
      );
      bytes.set(tailPart, length - tailPart.length);
    }
    return bytes;
  }
  return { size, read, usage };
}

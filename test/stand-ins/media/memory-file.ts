/** A file of `size` bytes that reads as zeros between its `head` and its `tail`. */
export interface MemoryFile {
  head: Buffer;
  tail: Buffer;
  size: number;
}

const NO_BYTES: Buffer = Buffer.alloc(0);

export function createMemoryFile(head: Buffer, size = head.length, tail = NO_BYTES): MemoryFile {
  if (size < head.length + tail.length) {
    throw new RangeError(`size ${size} is less than the ${head.length + tail.length} stored bytes`);
  }
  return { head, tail, size };
}

export function readMemoryFile(file: MemoryFile, offset: number, length: number): Uint8Array {
  const end = Math.min(offset + length, file.size);
  const bytes = new Uint8Array(Math.max(0, end - offset));
  bytes.set(file.head.subarray(offset, end));
  const tailOffset = file.size - file.tail.length;
  for (let position = Math.max(offset, tailOffset); position < end; position++) {
    bytes[position - offset] = file.tail[position - tailOffset];
  }
  return bytes;
}

export function truncateMemoryFile(file: MemoryFile, size: number): MemoryFile {
  return size >= file.size ? file : createMemoryFile(file.head.subarray(0, size), size);
}

export function patchMemoryFile(file: MemoryFile, offset: number, bytes: Uint8Array): MemoryFile {
  const patchEnd = offset + bytes.length;
  const overlapsTail = patchEnd > file.size - file.tail.length;
  const head = Buffer.alloc(Math.max(patchEnd, overlapsTail ? file.size : file.head.length));
  head.set(readMemoryFile(file, 0, head.length));
  head.set(bytes, offset);
  return overlapsTail ? createMemoryFile(head) : { ...file, head };
}

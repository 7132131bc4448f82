import type { TimeSlicer } from '../time-slicer';

const REVERSED_POLYNOMIAL = 0xedb88320;
const BYTES_PER_STEP = 65_536;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) {
    remainder = remainder & 1 ? REVERSED_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

function updateCrc(initialCrc: number, bytes: Uint8Array): number {
  const { length } = bytes;
  let crc = initialCrc;
  for (let index = 0; index < length; index++) {
    crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return crc;
}

export async function computeCrc32(bytes: Uint8Array, slicer: TimeSlicer): Promise<number> {
  let crc = -1;
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    crc = updateCrc(crc, bytes.subarray(offset, offset + BYTES_PER_STEP));
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
  }
  return ~crc >>> 0;
}

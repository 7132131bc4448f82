// Deflate packs values from the least significant bit on. No value is longer than 16 bits.

export interface BitReader {
  peekBits(bitCount: number): number;
  skipBits(bitCount: number): void;
  readBits(bitCount: number): number;
}

export interface BitWriter {
  writeBits(value: number, bitCount: number): void;
  /** Pads the last byte, and returns the offset after it, which may exceed the buffer's length. */
  finish(): number;
}

export function createBitReader(bytes: Uint8Array, byteOffset: number): BitReader {
  let bitOffset = byteOffset * 8;
  function peekBits(bitCount: number): number {
    const index = bitOffset >> 3;
    const bits = bytes[index] | (bytes[index + 1] << 8) | (bytes[index + 2] << 16);
    return (bits >> (bitOffset & 7)) & ((1 << bitCount) - 1);
  }
  return {
    peekBits,
    skipBits(bitCount) {
      bitOffset += bitCount;
    },
    readBits(bitCount) {
      const value = peekBits(bitCount);
      bitOffset += bitCount;
      return value;
    },
  };
}

/** Bytes past the end of `bytes` are counted but not stored. */
export function createBitWriter(bytes: Uint8Array, byteOffset: number): BitWriter {
  let nextOffset = byteOffset;
  let pendingBits = 0;
  let pendingBitCount = 0;
  function writeBits(value: number, bitCount: number): void {
    pendingBits |= value << pendingBitCount;
    for (pendingBitCount += bitCount; pendingBitCount >= 8; pendingBitCount -= 8) {
      bytes[nextOffset++] = pendingBits;
      pendingBits >>= 8;
    }
  }
  return {
    writeBits,
    finish() {
      writeBits(0, (8 - pendingBitCount) % 8);
      return nextOffset;
    },
  };
}

import { createCorruptError } from './format-errors';

const MAX_EXP_GOLOMB_PREFIX_BITS = 32;

/** A cursor over bits, most significant first. Reading past the end throws `corrupt-file`. */
export class BitReader {
  private readonly bytes: Uint8Array;
  private bitOffset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  skip(bitCount: number): this {
    this.bitOffset += bitCount;
    if (this.bitOffset > this.bytes.length * 8) {
      throw createCorruptError(`A bit field exceeds its ${this.bytes.length}-byte structure`);
    }
    return this;
  }

  readFlag(): boolean {
    const offset = this.bitOffset;
    this.skip(1);
    return (this.bytes[offset >> 3] & (0x80 >> (offset & 7))) !== 0;
  }

  readBits(bitCount: number): number {
    let value = 0;
    for (let index = 0; index < bitCount; index++) value = value * 2 + Number(this.readFlag());
    return value;
  }

  readExpGolomb(): number {
    let prefixBits = 0;
    while (!this.readFlag()) {
      if (++prefixBits > MAX_EXP_GOLOMB_PREFIX_BITS) {
        throw createCorruptError(`An Exp-Golomb prefix exceeds ${MAX_EXP_GOLOMB_PREFIX_BITS} bits`);
      }
    }
    return 2 ** prefixBits - 1 + this.readBits(prefixBits);
  }

  readSignedExpGolomb(): number {
    const code = this.readExpGolomb();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  skipExpGolomb(valueCount: number): this {
    for (let index = 0; index < valueCount; index++) this.readExpGolomb();
    return this;
  }
}

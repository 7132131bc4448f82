import { createDataView, decodeLatin1 } from './bytes';
import { createCorruptError } from './format-errors';

/** A cursor over bytes in memory. Reading past the end throws `corrupt-file`. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;
  private offset = 0;

  constructor(bytes: Uint8Array, { isLittleEndian = false } = {}) {
    this.bytes = bytes;
    this.view = createDataView(bytes);
    this.isLittleEndian = isLittleEndian;
  }

  get remainingBytes(): number {
    return this.bytes.length - this.offset;
  }

  skip(length: number): this {
    this.advance(length);
    return this;
  }

  readUint8(): number {
    return this.bytes[this.advance(1)];
  }

  readUint16(): number {
    return this.view.getUint16(this.advance(2), this.isLittleEndian);
  }

  readInt16(): number {
    return this.view.getInt16(this.advance(2), this.isLittleEndian);
  }

  readUint32(): number {
    return this.view.getUint32(this.advance(4), this.isLittleEndian);
  }

  readInt32(): number {
    return this.view.getInt32(this.advance(4), this.isLittleEndian);
  }

  /** Big-endian only. Magnitudes above 2^53 are rounded. */
  readInt64(): number {
    return this.readInt32() * 2 ** 32 + this.readUint32();
  }

  /** A signed 16.16 fixed-point number. */
  readFixedPoint(): number {
    return this.readInt32() / 0x10000;
  }

  /** An unsigned integer of `length` bytes. Values above 2^53 are rounded. */
  readUint(length: number): number {
    const start = this.advance(length);
    let value = 0;
    for (let index = 0; index < length; index++) {
      value = value * 256 + this.bytes[start + (this.isLittleEndian ? length - 1 - index : index)];
    }
    return value;
  }

  /** A double if `length` is 8, otherwise a single. */
  readFloat(length: number): number {
    return length === 8
      ? this.view.getFloat64(this.advance(8), this.isLittleEndian)
      : this.view.getFloat32(this.advance(4), this.isLittleEndian);
  }

  /** Returns a view, not a copy. */
  readBytes(length: number): Uint8Array {
    const start = this.advance(length);
    return this.bytes.subarray(start, start + length);
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.remainingBytes);
  }

  readFourCc(): string {
    const { bytes } = this;
    const start = this.advance(4);
    return String.fromCharCode(bytes[start], bytes[start + 1], bytes[start + 2], bytes[start + 3]);
  }

  /** The end of the bytes also terminates the string. */
  readNullTerminatedString(): string {
    const terminatorIndex = this.bytes.indexOf(0, this.offset);
    if (terminatorIndex < 0) return decodeLatin1(this.readRemainingBytes());
    const text = decodeLatin1(this.readBytes(terminatorIndex - this.offset));
    this.skip(1);
    return text;
  }

  private advance(length: number): number {
    const start = this.offset;
    if (length < 0 || start + length > this.bytes.length) {
      throw createCorruptError(
        `A field of length ${length} at offset ${start} exceeds its ${this.bytes.length}-byte structure`,
      );
    }
    this.offset = start + length;
    return start;
  }
}

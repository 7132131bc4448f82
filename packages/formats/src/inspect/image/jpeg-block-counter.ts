const COEFFICIENTS_PER_BLOCK = 64;
const MARKER_PREFIX = 0xff;
const RESTART_MARKERS = { first: 0xd0, last: 0xd7 };
const ZERO_RUN_SYMBOL = 0xf0;

export const MAX_CODE_BITS = 16;

/** Maps the next 16 bits to the length of the code that they begin with, times 256, plus its symbol. */
export type HuffmanTable = Uint16Array;

export interface BlockTables {
  dc: HuffmanTable;
  ac: HuffmanTable;
}

/** Counts the 8x8 blocks in the entropy-coded data of a sequential JPEG, without their values. */
export class JpegBlockCounter {
  blockCount = 0;
  /** A marker has ended the scan. */
  isFinished = false;
  private bits = 0;
  /** Negative while the value bits of the last symbol are still to be skipped. */
  private bitCount = 0;
  private coefficientIndex = 0;
  private isAfterMarkerPrefix = false;
  private readonly unitTables: BlockTables[];

  /** `unitTables` has one entry per block of a minimum coded unit. */
  constructor(unitTables: BlockTables[]) {
    this.unitTables = unitTables;
  }

  addBytes(bytes: Uint8Array): void {
    for (let index = 0; index < bytes.length && !this.isFinished; index++) {
      const byte = bytes[index];
      if (byte === MARKER_PREFIX) this.isAfterMarkerPrefix = true;
      else if (this.isAfterMarkerPrefix) this.addMarker(byte);
      else this.addDataByte(byte);
    }
  }

  private addMarker(marker: number): void {
    this.isAfterMarkerPrefix = false;
    if (marker === 0) {
      this.addDataByte(MARKER_PREFIX);
    } else if (marker >= RESTART_MARKERS.first && marker <= RESTART_MARKERS.last) {
      this.bitCount = 0;
      this.coefficientIndex = 0;
    } else {
      this.isFinished = true;
    }
  }

  private addDataByte(byte: number): void {
    this.bits = (this.bits << 8) | byte;
    this.bitCount += 8;
    while (this.bitCount > 0) {
      const { dc, ac } = this.unitTables[this.blockCount % this.unitTables.length];
      const isDc = this.coefficientIndex === 0;
      const nextBits = (this.bits << (32 - this.bitCount)) >>> (32 - MAX_CODE_BITS);
      const entry = (isDc ? dc : ac)[nextBits];
      const codeBitCount = entry >> 8;
      if (codeBitCount > this.bitCount) return;

      // A symbol holds the count of preceding zero coefficients and the count of value bits.
      const symbol = entry & 0xff;
      const valueBitCount = symbol & 0x0f;
      const isEndOfBlock = !isDc && valueBitCount === 0 && symbol !== ZERO_RUN_SYMBOL;
      this.bitCount -= codeBitCount + valueBitCount;
      this.coefficientIndex += (symbol >> 4) + 1;
      if (isEndOfBlock || this.coefficientIndex >= COEFFICIENTS_PER_BLOCK) {
        this.coefficientIndex = 0;
        this.blockCount += 1;
      }
    }
  }
}

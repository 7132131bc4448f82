/** A number stands for one byte, and a string for its Latin-1 bytes. */
export type BytePart = Uint8Array | number | string | BytePart[];

export function joinBytes(...parts: BytePart[]): Buffer {
  return Buffer.concat(
    parts.map((part) => {
      if (Array.isArray(part)) return joinBytes(...part);
      if (typeof part === 'number') return Buffer.from([part]);
      return typeof part === 'string' ? Buffer.from(part, 'latin1') : part;
    }),
  );
}

/** A negative value is written in two's complement. */
function createIntegerEncoder(byteCount: number, isLittleEndian = false) {
  return (...values: number[]) =>
    joinBytes(
      values.map((value) => {
        const bytes = Buffer.allocUnsafe(8);
        bytes.writeBigInt64BE(BigInt(Math.trunc(value)));
        const field = bytes.subarray(8 - byteCount);
        return isLittleEndian ? field.reverse() : field;
      }),
    );
}

export const encodeInt8 = createIntegerEncoder(1);
export const encodeInt16 = createIntegerEncoder(2);
export const encodeInt32 = createIntegerEncoder(4);
export const encodeInt64 = createIntegerEncoder(8);
export const encodeInt16Le = createIntegerEncoder(2, true);
export const encodeInt32Le = createIntegerEncoder(4, true);

export function createPadding(length: number, value = 0) {
  return Buffer.alloc(length, value);
}

export function buildBox(type: string, ...parts: BytePart[]) {
  const body = joinBytes(parts);
  return joinBytes(encodeInt32(8 + body.length), type, body);
}

export function buildFullBox(type: string, ...parts: BytePart[]) {
  return buildBox(type, encodeInt32(0), parts);
}

export function buildSamsungTrailer(type: number, name: string, data: BytePart) {
  const block = joinBytes(encodeInt16Le(0, type), encodeInt32Le(name.length), name, data);
  const entry = [encodeInt16Le(0, type), encodeInt32Le(block.length, block.length)];
  const directory = joinBytes('SEFH', encodeInt32Le(106, 1), entry);
  return joinBytes(block, directory, encodeInt32Le(directory.length), 'SEFT');
}

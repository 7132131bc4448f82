/** A string stands for its Latin-1 bytes. */
export type Part = Uint8Array | string | Part[];

export function joinBytes(...parts: Part[]): Buffer {
  return Buffer.concat(
    parts.map((part) => {
      if (Array.isArray(part)) return joinBytes(...part);
      return typeof part === 'string' ? Buffer.from(part, 'latin1') : part;
    }),
  );
}

function createIntegerEncoder(byteCount: number, isLittleEndian = false) {
  return (...values: number[]) =>
    joinBytes(
      values.map((value) => {
        const bytes = Buffer.alloc(8);
        bytes.writeBigInt64BE(BigInt(value));
        const field = bytes.subarray(8 - byteCount);
        return isLittleEndian ? field.reverse() : field;
      }),
    );
}

export const toInt8 = createIntegerEncoder(1);
export const toInt16 = createIntegerEncoder(2);
export const toInt32 = createIntegerEncoder(4);
export const toInt64 = createIntegerEncoder(8);
export const toInt16Le = createIntegerEncoder(2, true);
export const toInt32Le = createIntegerEncoder(4, true);

export function createPadding(length: number, value = 0) {
  return Buffer.alloc(length, value);
}

export function buildBox(type: string, ...parts: Part[]) {
  const body = joinBytes(parts);
  return joinBytes(toInt32(8 + body.length), type, body);
}

export function buildFullBox(type: string, ...parts: Part[]) {
  return buildBox(type, toInt32(0), parts);
}

export function buildSamsungTrailer(type: number, name: string, data: Part) {
  const block = joinBytes(toInt16Le(0, type), toInt32Le(name.length), name, data);
  const entry = [toInt16Le(0, type), toInt32Le(block.length, block.length)];
  const directory = joinBytes('SEFH', toInt32Le(106, 1), entry);
  return joinBytes(block, directory, toInt32Le(directory.length), 'SEFT');
}

/** A string stands for its Latin-1 bytes. Integers are big-endian throughout. */
export type BytePart = Uint8Array | number[] | string;

export function joinBytes(...parts: BytePart[]): Buffer {
  return Buffer.concat(
    parts.map((part) =>
      typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part),
    ),
  );
}

export function encodeUint16(...values: number[]): number[] {
  return values.flatMap((value) => [(value >>> 8) & 0xff, value & 0xff]);
}

export function encodeUint32(...values: number[]): number[] {
  return values.flatMap((value) => encodeUint16(value >>> 16, value));
}

export function encodeUint64(value: number): number[] {
  return encodeUint32(Math.floor(value / 2 ** 32), value);
}

export function buildBox(type: string, ...parts: BytePart[]): Buffer {
  const body = joinBytes(...parts);
  return joinBytes(encodeUint32(body.length + 8), type, body);
}

/** A box with version 0 and no flags. */
export function buildFullBox(type: string, ...parts: BytePart[]): Buffer {
  return buildBox(type, encodeUint32(0), ...parts);
}

export function buildHandlerBox(handlerType: string): Buffer {
  return buildFullBox('hdlr', encodeUint32(0), handlerType, Buffer.alloc(13));
}

export const MEDIA_DATA_HEADER_BYTES = 16;

export function buildMediaDataHeader(payloadBytes: number): Buffer {
  return joinBytes(encodeUint32(1), 'mdat', encodeUint64(payloadBytes + MEDIA_DATA_HEADER_BYTES));
}

import { buildFullBox, encodeInt32, encodeInt64, joinBytes } from '../../file-builders/bytes';

export function buildHandlerBox(handlerType: string): Buffer {
  return buildFullBox('hdlr', encodeInt32(0), handlerType, Buffer.alloc(13));
}

export const MEDIA_DATA_HEADER_BYTES = 16;

export function buildMediaDataHeader(payloadBytes: number): Buffer {
  return joinBytes(encodeInt32(1), 'mdat', encodeInt64(payloadBytes + MEDIA_DATA_HEADER_BYTES));
}

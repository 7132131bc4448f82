import { strFromU8, strToU8 } from 'fflate';

export const EMPTY_BYTES: Uint8Array = new Uint8Array(0);

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function concatBytes(parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

export function encodeLatin1(text: string): Uint8Array {
  return strToU8(text, true);
}

/** Decodes UTF-8 up to the first NUL, without the spaces that cameras pad their fields with. */
export function decodeText(bytes: Uint8Array): string {
  const terminatorIndex = bytes.indexOf(0);
  const content = terminatorIndex < 0 ? bytes : bytes.subarray(0, terminatorIndex);
  try {
    return strFromU8(content).trim();
  } catch {
    // Without a TextDecoder, fflate throws on an incomplete UTF-8 sequence.
    return decodeLatin1(content).trim();
  }
}

/** Each character of `signature` stands for one byte. */
export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  for (let index = 0; index < signature.length; index++) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

/** The built-in `indexOf` finds the candidates, as an interpreted loop over every byte is slow. */
export function indexOfSignature(bytes: Uint8Array, signature: string, startIndex = 0): number {
  const firstByte = signature.charCodeAt(0);
  let index = bytes.indexOf(firstByte, startIndex);
  while (index >= 0 && !hasSignature(bytes, signature, index)) {
    index = bytes.indexOf(firstByte, index + 1);
  }
  return index;
}

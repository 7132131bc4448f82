import { createPadding, encodeInt16Le, encodeInt32Le, joinBytes } from './bytes';

export function buildBmp(width: number, height: number) {
  const pixels = createPadding(Math.ceil((width * 3) / 4) * 4 * Math.abs(height));
  const infoHeader = [encodeInt32Le(40, width, height), encodeInt16Le(1, 24), createPadding(24)];
  return joinBytes('BM', encodeInt32Le(54 + pixels.length, 0, 54), infoHeader, pixels);
}

import { createPadding, joinBytes, toInt16Le, toInt32Le } from './bytes';

export function buildBmp(width: number, height: number) {
  const pixels = createPadding(Math.ceil((width * 3) / 4) * 4 * Math.abs(height));
  const infoHeader = [toInt32Le(40, width, height), toInt16Le(1, 24), createPadding(24)];
  return joinBytes('BM', toInt32Le(54 + pixels.length, 0, 54), infoHeader, pixels);
}

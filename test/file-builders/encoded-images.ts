import sharp from 'sharp';

/** A 41x30 picture for sharp to encode. */
export function createPicture(channels: 3 | 4 = 3) {
  const background = { r: 200, g: 80, b: 40, alpha: 0.25 };
  return sharp({ create: { width: 41, height: 30, channels, background } });
}

/** Two different 41x30 frames. */
export function createFramePair() {
  const frameBytes = 41 * 30 * 3;
  const pixels = Buffer.concat([Buffer.alloc(frameBytes, 0), Buffer.alloc(frameBytes, 255)]);
  return sharp(pixels, { raw: { width: 41, height: 60, channels: 3, pageHeight: 30 } });
}

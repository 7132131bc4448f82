import type { CleanAperture, PixelSize, Rotation } from '@pare/contracts';
import { ByteReader } from '../binary/byte-reader';
import { createCorruptError, parseOptional } from '../binary/format-errors';
import { transposeSize } from '../metadata/orientation';

function isValidSize({ width, height }: PixelSize): boolean {
  return Number.isSafeInteger(width) && Number.isSafeInteger(height) && width > 0 && height > 0;
}

export function assertValidSize(size: PixelSize): void {
  if (!isValidSize(size)) {
    throw createCorruptError(`Invalid picture size ${size.width}x${size.height}`);
  }
}

/** Crops `size` to the body of a `clap` box. Decoders ignore one that does not fit. */
export function applyCleanAperture(size: PixelSize, body: Uint8Array | undefined): PixelSize {
  const aperture = parseOptional(body, (bytes) => {
    const reader = new ByteReader(bytes);
    const readFraction = (): number => Math.round(reader.readUint32() / reader.readUint32());
    return { width: readFraction(), height: readFraction() };
  });
  if (!aperture || !isValidSize(aperture)) return size;
  return aperture.width <= size.width && aperture.height <= size.height ? aperture : size;
}

/** Returns `null` if `body`, that of a `clap` box, crops nothing from `storedSize`. */
export function getUprightAperture(
  storedSize: PixelSize,
  body: Uint8Array | undefined,
  rotation: Rotation,
): CleanAperture | null {
  const size = applyCleanAperture(storedSize, body);
  if (size.width === storedSize.width && size.height === storedSize.height) return null;
  const offsets = parseOptional(body, (bytes) => {
    const reader = new ByteReader(bytes).skip(16);
    const readFraction = (): number => reader.readInt32() / (reader.readUint32() || 1);
    return { offsetX: readFraction(), offsetY: readFraction() };
  });
  let aperture = { ...size, offsetX: 0, offsetY: 0, ...offsets };
  for (let degrees = 0; degrees < rotation; degrees += 90) {
    aperture = {
      ...transposeSize(aperture),
      offsetX: -aperture.offsetY,
      offsetY: aperture.offsetX,
    };
  }
  return aperture;
}

export function roundToRotation(clockwiseDegrees: number): Rotation {
  const rotations: Rotation[] = [0, 90, 180, 270];
  return rotations[Math.round(clockwiseDegrees / 90) & 3];
}

export function getVideoDisplaySize(
  croppedSize: PixelSize,
  pixelAspectRatio: number,
  rotation: Rotation,
): PixelSize {
  const size = { ...croppedSize, width: Math.round(croppedSize.width * pixelAspectRatio) };
  assertValidSize(size);
  return rotation % 180 === 0 ? size : transposeSize(size);
}

/** Returns `null` if either term is 0, which means unspecified. */
export function toAspectRatio(horizontal: number, vertical: number): number | null {
  return horizontal > 0 && vertical > 0 ? horizontal / vertical : null;
}

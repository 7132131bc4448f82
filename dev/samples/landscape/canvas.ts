import type { PixelSize } from '@pare/contracts';
import sharp, { type Sharp } from 'sharp';

/** sRGB components from 0 to 1. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

export function parseColor(hex: string): Color {
  const [red, green, blue] = Buffer.from(hex.slice(1), 'hex');
  return { red: red / 255, green: green / 255, blue: blue / 255 };
}

/** 0 at `start`, 1 at `end`, and eased between them. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = (value - start) / (end - start);
  if (fraction <= 0) return 0;
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}

export class Canvas {
  readonly width: number;
  readonly height: number;
  /** Column by column, which is the order in which every layer paints. */
  private readonly samples: Float32Array;

  constructor({ width, height }: PixelSize) {
    this.width = width;
    this.height = height;
    this.samples = new Float32Array(width * height * 3);
  }

  getPixel(x: number, y: number): Color {
    const { samples } = this;
    const offset = this.getOffset(x, y);
    return { red: samples[offset], green: samples[offset + 1], blue: samples[offset + 2] };
  }

  blendPixel(x: number, y: number, color: Color, opacity: number): void {
    const { samples } = this;
    const offset = this.getOffset(x, y);
    samples[offset] += (color.red - samples[offset]) * opacity;
    samples[offset + 1] += (color.green - samples[offset + 1]) * opacity;
    samples[offset + 2] += (color.blue - samples[offset + 2]) * opacity;
  }

  /** Multiplies the pixel by `ambient` plus `intensity` times `direct`. */
  lightPixel(x: number, y: number, ambient: Color, direct: Color, intensity: number): void {
    const offset = this.getOffset(x, y);
    this.samples[offset] *= ambient.red + direct.red * intensity;
    this.samples[offset + 1] *= ambient.green + direct.green * intensity;
    this.samples[offset + 2] *= ambient.blue + direct.blue * intensity;
  }

  toImage(): Sharp {
    const { width, height, samples } = this;
    const pixels = new Uint8ClampedArray(samples.length);
    for (let x = 0; x < width; x++) {
      for (let y = 0; y < height; y++) {
        for (let channel = 0; channel < 3; channel++) {
          pixels[(y * width + x) * 3 + channel] = samples[this.getOffset(x, y) + channel] * 255;
        }
      }
    }
    return sharp(pixels, { raw: { width, height, channels: 3 } });
  }

  private getOffset(x: number, y: number): number {
    return (x * this.height + y) * 3;
  }
}

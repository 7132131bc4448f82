import type { HybridObject } from 'react-native-nitro-modules';

/**
 * `luma`: one full-range byte a pixel. `rgba`: four sRGB bytes a pixel, premultiplied by alpha.
 * HDR is tone-mapped by the system, except in iOS video samples, which keep their coded values.
 */
export type PlaneFormat = 'luma' | 'rgba';

/**
 * An output bitmap and the position of the picture in it. Build it with `createViewport`.
 *
 * The point (u, v) of the picture, from (0, 0) at its top left to (1, 1), is drawn at the pixel
 * (a·u + c·v + tx, b·u + d·v + ty), with an anti-aliasing filter. A photo is taken as stored,
 * before its orientation. A video frame is taken upright.
 */
export interface Viewport {
  width: number;
  height: number;
  a: number;
  b: number;
  c: number;
  d: number;
  tx: number;
  ty: number;
}

export interface FrameRequest {
  uri: string;
  /**
   * Absent for a photo. Each time selects the last frame presented at or before it, or else the
   * first frame. No tolerance is added.
   */
  timesSec?: number[];
  viewports: Viewport[];
  format: PlaneFormat;
}

export interface FrameSamples {
  /** The presentation time of each selected frame. `[0]` for a photo. */
  timesSec: number[];
  /** For each frame, the plane of each viewport, row by row, without any padding. */
  pixels: ArrayBuffer;
}

export interface PngRequest {
  uri: string;
  /** Absent for a photo. See `FrameRequest.timesSec`. */
  timeSec?: number;
  viewport: Viewport;
  /** An absolute path in a directory that exists. */
  outputPath: string;
}

/** Rejects with `file-missing`, `decode-failed` or, after iOS was backgrounded, `interrupted`. */
export interface FrameDecoder extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  sampleFrames(request: FrameRequest): Promise<FrameSamples>;
  renderPng(request: PngRequest): Promise<void>;
  /** Reads every pixel of a still image at 8 bits. */
  hasTransparentPixel(uri: string): Promise<boolean>;
}

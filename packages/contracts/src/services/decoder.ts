import type { PixelRect, PixelSize } from '../model/media';
import type { TimeRange } from '../model/plan';

/** Covers the rounding of timestamps. See `SampleRequest.timesSec`. */
export const FRAME_TOLERANCE_SEC = 0.001;

export interface PlayableClip {
  /** A source for the video player. On a phone, the file itself. */
  uri: string;
  /** The player position at which the requested range begins. */
  startSec: number;
}

export interface StillRequest {
  uri: string;
  /** `null` for a photo. For a video, see `SampleRequest.timesSec`. */
  timeSec: number | null;
  /** In the file's displayed pixels. `null` is the whole picture. */
  region: PixelRect | null;
  /** A larger region is scaled down to fit. A smaller one is never enlarged. */
  maxSize: PixelSize;
}

/** A losslessly stored, upright picture. */
export interface RenderedStill extends PixelSize {
  /** A source for React Native's `Image`. */
  uri: string;
}

export interface SampleRequest {
  uri: string;
  /**
   * `null` for a photo. For a video, ascending presentation times: each selects the last frame
   * presented no later than `FRAME_TOLERANCE_SEC` after it, or the first frame.
   */
  timesSec: number[] | null;
  /** The upright picture is scaled to exactly this size, with an anti-aliasing filter. */
  scaledSize: PixelSize;
  /** Crops of the scaled picture. `null` gives one plane of all of it. */
  regions: PixelRect[] | null;
  /**
   * `luma`: one full-range byte a pixel. `rgba`: four bytes a pixel, premultiplied by alpha; photos
   * are converted to sRGB, and two videos with the same colour tags are converted alike.
   */
  pixelFormat: 'luma' | 'rgba';
}

export interface SampledFrame {
  /** The presentation time of the frame that was selected. 0 for a photo. */
  timeSec: number;
  /** One per region, row by row, without padding. */
  planes: Uint8Array[];
}

/** A file that cannot be decoded rejects with `decode-failed`. */
export interface Decoder {
  openClip(uri: string, range: TimeRange): Promise<PlayableClip>;
  renderStill(request: StillRequest): Promise<RenderedStill>;
  /** Frees a `uri` from `openClip` or `renderStill`. Never removes the file that it came from. */
  release(uri: string): Promise<void>;
  /** One frame per requested time, or one for a photo. */
  sampleFrames(request: SampleRequest): Promise<SampledFrame[]>;
  /** For still images. */
  hasTransparentPixel(uri: string): Promise<boolean>;
}

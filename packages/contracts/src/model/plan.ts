import type { CaptureMetadata, HdrTransfer, PixelSize } from './media';
import type { ImageInfo, VideoColor, VideoInfo } from './media-info';
import type { PhotoFormat, VideoCodec } from './preset';

export interface TimeRange {
  startSec: number;
  durationSec: number;
}

export type AudioPlan =
  | { mode: 'none' }
  | { mode: 'copy'; trackIndex: number }
  | {
      mode: 'aac';
      trackIndex: number;
      bitsPerSec: number;
      channelCount: number;
      sampleRateHz: number;
    };

export interface VideoPlan {
  type: 'video';
  source: VideoInfo;
  container: 'mp4' | 'mov';
  codec: VideoCodec;
  /** Upright, even and with square pixels. The encoder may rotate the pixels or tag a rotation. */
  displaySize: PixelSize;
  /** Average-bitrate control, the only kind that phone encoders share. */
  videoBitsPerSec: number;
  /** Set where an average overshot and cannot be lowered further. An encoder may lack this mode. */
  prefersConstantBitrate?: boolean;
  /** The expected average frame rate of the output. */
  framesPerSec: number;
  /** Frames above this rate are dropped. Kept frames keep their timestamps. `null` keeps all. */
  frameRateLimit: number | null;
  keyFrameIntervalSec: number;
  bitDepth: 8 | 10;
  color: VideoColor;
  hdrTransfer: HdrTransfer | null;
  audio: AudioPlan;
  /** The output starts at 0 with the first frame presented at or after `startSec`. */
  timeRange: TimeRange | null;
  metadata: CaptureMetadata;
}

export interface PhotoPlan {
  type: 'photo';
  source: ImageInfo;
  format: PhotoFormat;
  displaySize: PixelSize;
  /** 0.1 to 1. Each encoder maps it to its own scale, so that 0.7 looks like JPEG 70 to 80. */
  quality: number;
  keepGainMap: boolean;
  keepAlpha: boolean;
  /** `false` converts the pixels to sRGB. */
  keepColorProfile: boolean;
  metadata: CaptureMetadata;
  /**
   * The Exif block for the copy, from its TIFF header on: the source's camera tags with `metadata`
   * applied, orientation 1, and nothing that would go stale. Embed it with upright pixels.
   */
  exif: Uint8Array;
}

export interface LosslessPngPlan {
  type: 'png';
  source: ImageInfo;
  metadata: CaptureMetadata;
  /** Replaces the `eXIf` chunk. `null` keeps the source's, which then already says `metadata`. */
  exif: Uint8Array | null;
}

/** What a platform's `Encoder` carries out. Lossless PNG runs in TypeScript. */
export type EncoderPlan = VideoPlan | PhotoPlan;
export type Plan = EncoderPlan | LosslessPngPlan;

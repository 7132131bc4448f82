import type { HybridObject } from 'react-native-nitro-modules';
import type { CancellationToken } from './cancellation-token.nitro';
import type { Coordinates } from './photo-library.nitro';

export type OutputCodec = 'hevc' | 'h264';

export interface VideoSupport {
  encodesHevc: boolean;
  /** In 10-bit HEVC. */
  encodesHlg: boolean;
  encodesPq: boolean;
  /**
   * Android lists every video and audio decoder (`video/hevc`, `audio/mp4a-latm`). iOS lists only
   * those that depend on the model: `video/av01` and `video/prores`.
   */
  decoderMimeTypes: string[];
}

export interface AacSettings {
  /** iOS uses the nearest bitrate that its encoder offers. */
  bitsPerSec: number;
  /** 1 or 2. */
  channelCount: number;
  /** At most 48,000. */
  sampleRateHz: number;
}

/** The output starts at 0 with the first frame presented at or after `startSec`. */
export interface SourceRange {
  startSec: number;
  durationSec: number;
}

/** A text entry in the `mdta` key space, such as `com.apple.quicktime.creationdate`. */
export interface QuickTimeEntry {
  key: string;
  text: string;
}

export interface VideoRequest {
  sourceUri: string;
  /** An absolute path. iOS writes QuickTime, Android MP4. */
  outputPath: string;
  range?: SourceRange;

  /** Index among the source's video tracks. */
  videoTrackIndex: number;
  codec: OutputCodec;
  /** The output size before the source's rotation. iOS encodes it and copies the rotation tag. */
  storedWidth: number;
  storedHeight: number;
  /** The upright output size, to which Android scales. */
  displayWidth: number;
  displayHeight: number;
  /** The output is smaller than the source, so Android adds a resampling filter. */
  isDownscaled: boolean;
  videoBitsPerSec: number;
  /** Android 12 and later raise a low variable bitrate, but not a constant one. iOS ignores it. */
  prefersConstantBitrate: boolean;
  /** The expected average, as a hint for rate control. */
  framesPerSec: number;
  /** Frames above this rate are dropped. Kept frames keep their timestamps. */
  frameRateLimit?: number;
  keyFrameIntervalSec: number;
  /** The expected duration of the picture, up to which Android extends the last frame. */
  durationSec: number;
  /** The limit of that extension, so that it cannot hide missing frames from verification. */
  maxFrameDurationSec: number;
  /** Needs `hevc`. Android writes 10 bits for HDR sources, and only for those. */
  isTenBit: boolean;
  /** ITU-T H.273 code points. Android takes the colour from the source instead. */
  colorPrimaries: number;
  colorTransfer: number;
  colorMatrix: number;
  isFullRange: boolean;

  /** Index among the source's audio tracks. When absent, the output has no audio. */
  audioTrackIndex?: number;
  /** When absent, the audio track is copied. */
  aac?: AacSettings;

  /** The output has these entries and none of the source's. */
  quickTimeEntries: QuickTimeEntry[];
  /** Android writes it to the movie header. iOS always writes the current time there. */
  creationTimeMs?: number;
  /** Android writes it to `©xyz`, to four decimals. iOS needs it in `quickTimeEntries`. */
  location?: Coordinates;
}

export interface VideoEncoder extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  getSupport(): Promise<VideoSupport>;
  /**
   * Progress is from 0 to 1. Rejects with `cancelled`, `interrupted`, `file-missing`,
   * `not-enough-space`, `decode-failed` or `encode-failed`, and then leaves no file.
   */
  encodeVideo(
    request: VideoRequest,
    token: CancellationToken,
    onProgress: (progress: number) => void,
  ): Promise<void>;
}

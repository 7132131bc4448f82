import type { HdrTransfer } from '../model/media';
import type {
  ImageFormat,
  SourceAudioCodec,
  SourceVideoCodec,
  VideoContainer,
} from '../model/media-info';
import type { EncoderPlan, VideoPlan } from '../model/plan';
import {
  PHOTO_QUALITY_RANGE,
  type PhotoFormat,
  REFERENCE_PHOTO_QUALITY,
  type VideoCodec,
} from '../model/preset';
import type { Subscribable } from '../subscription';

export interface EncoderCapabilities {
  videoCodecs: VideoCodec[];
  videoContainer: VideoPlan['container'];
  /** The transfer functions that stay HDR in 10-bit HEVC. */
  hdrTransfers: HdrTransfer[];
  /** Audio that can go into `videoContainer` without re-encoding. */
  passthroughAudioCodecs: SourceAudioCodec[];
  maxAacChannelCount: number;
  photoFormats: PhotoFormat[];
  heicKeepsGainMap: boolean;
  heicKeepsAlpha: boolean;
  /** The formats in which a profile other than sRGB survives. */
  colorProfileFormats: PhotoFormat[];
  decodableImageFormats: ImageFormat[];
  decodableVideoContainers: VideoContainer[];
  decodableVideoCodecs: SourceVideoCodec[];
  decodableAudioCodecs: SourceAudioCodec[];
}

export interface EncodeRequest {
  runId: string;
  sourceUri: string;
  /** A `workPath` of `Files`, with the extension of the planned format. */
  outputPath: string;
  plan: EncoderPlan;
}

export interface EncodeResult {
  /** Equals `Files.resolveUri(outputPath)`. The caller checks that it does. */
  uri: string;
  bytes: number;
}

export interface RunProgress {
  runId: string;
  /** 0 to 1. */
  progress: number;
}

export interface Encoder extends Subscribable<RunProgress> {
  getCapabilities(): Promise<EncoderCapabilities>;
  /** A run that rejects leaves no file at `outputPath`. */
  start(request: EncodeRequest): Promise<EncodeResult>;
  /** Makes the run reject with `cancelled`. Ignores a run that is unknown or over. */
  cancel(runId: string): Promise<void>;
}

/** An encoder's own values for the lowest, the reference and the highest quality. */
export interface QualityScale {
  min: number;
  reference: number;
  max: number;
}

/** Maps the `quality` of a `PhotoPlan` onto an encoder's own scale. */
export function scaleQuality(quality: number, scale: QualityScale): number {
  const bound = quality < REFERENCE_PHOTO_QUALITY ? 'min' : 'max';
  const fraction =
    (quality - REFERENCE_PHOTO_QUALITY) / (PHOTO_QUALITY_RANGE[bound] - REFERENCE_PHOTO_QUALITY);
  return scale.reference + fraction * (scale[bound] - scale.reference);
}

import type {
  CaptureMetadata,
  EncoderCapabilities,
  Preset,
  VideoInfo,
  VideoPlan,
} from '@pare/contracts';

import { planVideoSize } from './plan-size';
import { planVideoColor } from './video-color';
import { planVideoRates } from './video-rates';

const KEY_FRAME_INTERVAL_SEC = 2;

/** A phone's "60 fps" can measure 60.06. Dropping a frame now and then would only add stutter. */
const NOMINAL_FRAME_RATE_TOLERANCE = 1.01;

export function planVideo(
  source: VideoInfo,
  metadata: CaptureMetadata,
  preset: Preset,
  capabilities: EncoderCapabilities,
): VideoPlan {
  const { audio, videoBitsPerSec } = planVideoRates(source, preset, capabilities);
  const exceedsMaxFps =
    preset.maxFps !== null && source.framesPerSec > preset.maxFps * NOMINAL_FRAME_RATE_TOLERANCE;
  const frameRateLimit = exceedsMaxFps ? preset.maxFps : null;
  return {
    type: 'video',
    source,
    container: capabilities.videoContainer,
    codec: preset.videoCodec,
    displaySize: planVideoSize(source.displaySize, preset.maxVideoShortEdge),
    videoBitsPerSec,
    framesPerSec: frameRateLimit ?? source.framesPerSec,
    frameRateLimit,
    keyFrameIntervalSec: KEY_FRAME_INTERVAL_SEC,
    bitDepth: source.hdrTransfer ? 10 : 8,
    color: planVideoColor(source),
    hdrTransfer: source.hdrTransfer,
    audio,
    timeRange: null,
    metadata,
  };
}

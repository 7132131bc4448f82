import type { CaptureMetadata, VideoPlan } from '@pare/contracts';
import { createQuickTimeTags, toEpochMs } from '@pare/formats';
import type { QuickTimeEntry, VideoRequest } from '@pare/native-media';
import { toCoordinates } from '../coordinates';
import type { PhonePlatform } from '../native-libraries';

/** Android 12 raises a low variable bitrate, up to 1080p, which would defeat a size target. */
const QUALITY_FLOOR = { minApiLevel: 31, maxPixelCount: 1920 * 1088, bitsPerSecPerPixel: 3 };

function isBelowQualityFloor(platform: PhonePlatform, plan: VideoPlan): boolean {
  const pixelCount = plan.displaySize.width * plan.displaySize.height;
  return (
    platform.os === 'android' &&
    platform.apiLevel >= QUALITY_FLOOR.minApiLevel &&
    pixelCount <= QUALITY_FLOOR.maxPixelCount &&
    plan.videoBitsPerSec < pixelCount * QUALITY_FLOOR.bitsPerSecPerPixel
  );
}

function createQuickTimeEntries(
  { os }: PhonePlatform,
  metadata: CaptureMetadata,
): QuickTimeEntry[] {
  // Android hides only `©xyz` from apps without the location permission, so this entry would leak.
  const location = os === 'ios' ? metadata.location : null;
  return createQuickTimeTags({ ...metadata, location });
}

export function createVideoSettings(
  platform: PhonePlatform,
  plan: VideoPlan,
): Omit<VideoRequest, 'sourceUri' | 'outputPath'> {
  const { source, audio, color, metadata } = plan;
  const { width, height } = plan.displaySize;
  const isSideways = source.rotation % 180 !== 0;
  const droppedDurationSec = plan.frameRateLimit === null ? 0 : 1 / plan.frameRateLimit;
  return {
    range: plan.timeRange ?? undefined,
    videoTrackIndex: source.videoTrackIndex,
    codec: plan.codec,
    storedWidth: isSideways ? height : width,
    storedHeight: isSideways ? width : height,
    displayWidth: width,
    displayHeight: height,
    isDownscaled: width < source.displaySize.width || height < source.displaySize.height,
    videoBitsPerSec: plan.videoBitsPerSec,
    prefersConstantBitrate: plan.prefersConstantBitrate || isBelowQualityFloor(platform, plan),
    framesPerSec: plan.framesPerSec,
    frameRateLimit: plan.frameRateLimit ?? undefined,
    keyFrameIntervalSec: plan.keyFrameIntervalSec,
    durationSec: (plan.timeRange ?? source).durationSec,
    maxFrameDurationSec: source.maxFrameDurationSec + droppedDurationSec,
    isTenBit: plan.bitDepth === 10,
    colorPrimaries: color.primaries,
    colorTransfer: color.transfer,
    colorMatrix: color.matrix,
    isFullRange: color.isFullRange,
    audioTrackIndex: audio.mode === 'none' ? undefined : audio.trackIndex,
    aac: audio.mode === 'aac' ? audio : undefined,
    quickTimeEntries: createQuickTimeEntries(platform, metadata),
    creationTimeMs: metadata.capturedAt === null ? undefined : toEpochMs(metadata.capturedAt),
    location: toCoordinates(metadata.location),
  };
}

import { COMPARE_CLIP_DURATION_SEC, type QualitySample, type TimeRange } from '@pare/contracts';
import { clamp } from '../../../utils/clamp';

const MIN_WINDOW_WIDTH = 20;

/** The clip that starts nearest to `startSec`. A short video is one clip. */
export function getClipRange(startSec: number, videoDurationSec: number): TimeRange {
  const durationSec = Math.min(COMPARE_CLIP_DURATION_SEC, videoDurationSec);
  return { startSec: clamp(startSec, 0, videoDurationSec - durationSec), durationSec };
}

export function getCenteredStartSec(centerSec: number): number {
  return centerSec - COMPARE_CLIP_DURATION_SEC / 2;
}

export function getEndSec({ startSec, durationSec }: TimeRange): number {
  return startSec + durationSec;
}

/** Where the filmstrip draws `range`. It stays visible however long the video is. */
export function getClipWindow(
  range: TimeRange,
  videoDurationSec: number,
  stripWidth: number,
): { left: number; width: number } {
  const pointsPerSec = stripWidth / videoDurationSec;
  const width = Math.max(MIN_WINDOW_WIDTH, range.durationSec * pointsPerSec);
  const center = (range.startSec + range.durationSec / 2) * pointsPerSec;
  return { left: clamp(center - width / 2, 0, stripWidth - width), width };
}

/** Divides the video among its scores: each covers the times that are nearest to its sample. */
export function listScoreSegments(
  samples: readonly QualitySample[],
  videoDurationSec: number,
): { score: number; durationSec: number }[] {
  const getBoundarySec = (index: number): number => {
    if (index === 0) return 0;
    if (index === samples.length) return videoDurationSec;
    return (samples[index - 1].timeSec + samples[index].timeSec) / 2;
  };
  return samples.map(({ score }, index) => ({
    score,
    durationSec: getBoundarySec(index + 1) - getBoundarySec(index),
  }));
}

import {
  type CancellationSignal,
  type Decoder,
  type QualityReport,
  type SampledFrame,
  throwIfCancelled,
  type VideoPlan,
} from '@pare/contracts';
import {
  createTimeSlicer,
  type FrameQuality,
  getScore,
  measureVideoFrame,
  planCrops,
  spreadSampleTimes,
} from '@pare/formats';

import { clamp } from './interpolation';
import { createVideoReport } from './quality-report';

export interface ScoringContext {
  decoder: Decoder;
  sourceUri: string;
  signal: CancellationSignal;
}

interface EncodedVideo {
  plan: VideoPlan;
  uri: string;
}

interface MeasuredFrame extends FrameQuality {
  timeSec: number;
}

const CROP_COUNT = 192;
const SAMPLE_INTERVAL_SEC = 2;
const SAMPLE_COUNT_RANGE = { min: 12, max: 60 };

/** More than the decoder's tolerance and a timescale's rounding, and less than any frame lasts. */
const TIME_MARGIN_SEC = 0.002;

function removeRepeatedFrames(frames: SampledFrame[]): SampledFrame[] {
  return frames.filter((frame, index) => frame.timeSec !== frames[index - 1]?.timeSec);
}

/** The source times of the frame that the output shows at `outputTimeSec`, and of its neighbors. */
function listSourceTimes({ source, timeRange }: VideoPlan, outputTimeSec: number): number[] {
  const timeSec = outputTimeSec + (timeRange?.startSec ?? 0);
  return [
    Math.max(0, timeSec - TIME_MARGIN_SEC),
    timeSec + TIME_MARGIN_SEC,
    timeSec + TIME_MARGIN_SEC + 1 / source.framesPerSec,
  ];
}

/** Measures the output's frames at `timesSec`, against the source scaled to the output's size. */
export async function measureFrames(
  { decoder, sourceUri, signal }: ScoringContext,
  { plan, uri }: EncodedVideo,
  timesSec: number[],
): Promise<MeasuredFrame[]> {
  const request = { ...planCrops(plan.displaySize, CROP_COUNT), pixelFormat: 'luma' } as const;
  // The output goes first: under a frame-rate limit, it lacks frames that the source has.
  const outputFrames = removeRepeatedFrames(
    await decoder.sampleFrames({ ...request, uri, timesSec }),
  );
  throwIfCancelled(signal);
  const timeGroups = outputFrames.map((frame) => listSourceTimes(plan, frame.timeSec));
  const sourceTimesSec = timeGroups.flat().sort((first, second) => first - second);
  const sourceFrames = await decoder.sampleFrames({
    ...request,
    uri: sourceUri,
    timesSec: sourceTimesSec,
  });

  const slicer = createTimeSlicer(signal);
  const frames: MeasuredFrame[] = [];
  for (const [index, { timeSec, planes }] of outputFrames.entries()) {
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    const neighbors = timeGroups[index].map((time) => sourceFrames[sourceTimesSec.indexOf(time)]);
    const neighborCrops = removeRepeatedFrames(neighbors).map((frame) => frame.planes);
    frames.push({ timeSec, ...measureVideoFrame(neighborCrops, planes) });
  }
  return frames;
}

/** Measures a copy of a whole video along its length. */
export function measureVideo(
  context: ScoringContext,
  video: EncodedVideo,
): Promise<MeasuredFrame[]> {
  const { durationSec } = video.plan.source;
  const sampleCount = clamp(Math.ceil(durationSec / SAMPLE_INTERVAL_SEC), SAMPLE_COUNT_RANGE);
  return measureFrames(context, video, spreadSampleTimes(durationSec, sampleCount));
}

export function summarizeFrames(frames: MeasuredFrame[]): QualityReport {
  return createVideoReport(
    frames.map((frame) => ({ timeSec: frame.timeSec, score: Number(getScore(frame).toFixed(1)) })),
  );
}

export async function scoreVideo(
  context: ScoringContext,
  video: EncodedVideo,
): Promise<QualityReport> {
  return summarizeFrames(await measureVideo(context, video));
}

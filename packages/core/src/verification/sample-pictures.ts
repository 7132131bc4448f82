import {
  type CancellationSignal,
  type Decoder,
  type ImageInfo,
  type PixelSize,
  type SampledFrame,
  throwIfCancelled,
  type VideoInfo,
} from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import { findFrameFault, hasShiftedContrast, isFrozen, type SamplePair } from './resemblance';

const MAX_SAMPLE_EDGE = 32;
/** Averaging over this many pixels hides chroma subsampling, which a tiny picture would show. */
const MIN_PIXELS_PER_SAMPLE_PIXEL = 8;

const SAMPLE_INTERVAL_SEC = 2;
const SAMPLE_COUNT_RANGE = { min: 9, max: 60 };

/** Timescales round timestamps and muxers shift a late first frame, each by up to two frames. */
const NEIGHBOUR_FRAME_OFFSETS = [-2, -1, 0.25, 0.5, 1, 1.5, 2];

interface FilePair {
  sourceUri: string;
  outputUri: string;
  signal?: CancellationSignal;
}

type Sampler = (uri: string, timesSec: number[] | null) => Promise<SampledFrame[]>;

/** Samples are square whatever the picture's shape, so that a quarter turn can be tested on them. */
function createSampler(decoder: Decoder, { width, height }: PixelSize): Sampler {
  const fittingEdge = Math.floor(Math.min(width, height) / MIN_PIXELS_PER_SAMPLE_PIXEL);
  const edge = Math.max(1, Math.min(fittingEdge, MAX_SAMPLE_EDGE));
  const scaledSize = { width: edge, height: edge };
  return (uri, timesSec) =>
    decoder.sampleFrames({ uri, timesSec, scaledSize, regions: null, pixelFormat: 'rgba' });
}

/** Evenly spread from the first frame to the last. */
function planSampleTimes(durationSec: number): number[] {
  const intervalCount = Math.ceil(durationSec / SAMPLE_INTERVAL_SEC);
  const count = Math.max(
    SAMPLE_COUNT_RANGE.min,
    Math.min(intervalCount + 1, SAMPLE_COUNT_RANGE.max),
  );
  return Array.from({ length: count }, (_, index) => (durationSec * index) / (count - 1));
}

function findMomentFault(pair: SamplePair, previous: SamplePair | undefined): string | null {
  return previous && isFrozen(previous, pair) ? 'The picture is frozen' : findFrameFault(pair);
}

export async function findPhotoFault(
  decoder: Decoder,
  { sourceUri, outputUri }: FilePair,
  outputInfo: ImageInfo,
): Promise<string | null> {
  const sampleFile = createSampler(decoder, outputInfo.displaySize);
  const [output] = await sampleFile(outputUri, null);
  const [source] = await sampleFile(sourceUri, null);
  return findFrameFault({ source: source.planes[0], output: output.planes[0] });
}

export async function findVideoFault(
  decoder: Decoder,
  { sourceUri, outputUri, signal }: FilePair,
  { displaySize, durationSec, framesPerSec }: VideoInfo,
): Promise<string | null> {
  const sampleFile = createSampler(decoder, displaySize);
  // The output goes first: under a frame-rate limit, it lacks frames that the source has.
  const outputFrames = await sampleFile(outputUri, planSampleTimes(durationSec));
  throwIfCancelled(signal);
  const sourceFrames = await sampleFile(
    sourceUri,
    outputFrames.map((frame) => frame.timeSec),
  );

  const slicer = createTimeSlicer(signal);
  let previous: SamplePair | undefined;
  let shiftedCount = 0;
  for (const [index, { timeSec, planes }] of outputFrames.entries()) {
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    let pair: SamplePair | undefined = { source: sourceFrames[index].planes[0], output: planes[0] };
    const fault = findMomentFault(pair, previous);
    if (fault !== null) {
      const timesSec = NEIGHBOUR_FRAME_OFFSETS.map((offset) =>
        Math.max(0, timeSec + offset / framesPerSec),
      );
      pair = (await sampleFile(sourceUri, timesSec))
        .map((neighbour) => ({ source: neighbour.planes[0], output: planes[0] }))
        .find((candidate) => findMomentFault(candidate, previous) === null);
    }
    if (!pair) {
      return `${fault} at ${timeSec.toFixed(2)} s`;
    }
    shiftedCount += hasShiftedContrast(pair) ? 1 : 0;
    previous = pair;
  }
  return shiftedCount > outputFrames.length / 2 ? 'The levels are washed out or crushed' : null;
}

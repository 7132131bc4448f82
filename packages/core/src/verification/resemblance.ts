import {
  createReorientedSamples,
  measureError,
  measureTone,
  swapRedAndBlue,
} from './sample-metrics';

// Compression removes detail and leaves local averages nearly alone, so even a poor copy stays close
// to its source in a sample this small. Absolute bounds catch gross faults. A dark or flat picture
// stays within them whatever is done to it, so it is also tested against each known kind of fault.

const MAX_MEAN_ERROR = 24;
const MAX_BLOCK_ERROR = 80;

/** At or below this mean error, no fault of the whole picture would be visible. */
const NEGLIGIBLE_MEAN_ERROR = 1.5;

/** A fault is taken as proven when applying it to the source removes half of the error. */
const MAX_EXPLAINED_ERROR_SHARE = 0.5;

const MIN_VISIBLE_CONTRAST = 4;
const MIN_VISIBLE_SATURATION = 10;
const MIN_VISIBLE_MOTION = 10;
const MIN_RETAINED_SHARE = 0.2;

/** A mislabelled range scales contrast by 219/255 or by its inverse, less what clips. */
const MAX_CONTRAST_DEVIATION = 0.1;
const MIN_MEASURABLE_CONTRAST = 20;

export interface SamplePair {
  source: Uint8Array;
  output: Uint8Array;
}

/** Describes how one output sample fails to resemble its source, or returns `null`. */
export function findFrameFault({ source, output }: SamplePair): string | null {
  const { mean, worstBlock } = measureError(source, output);
  if (mean > MAX_MEAN_ERROR || worstBlock > MAX_BLOCK_ERROR) {
    return `The mean error is ${mean.toFixed(1)}, and ${worstBlock.toFixed(1)} in the worst block`;
  }
  if (mean <= NEGLIGIBLE_MEAN_ERROR) {
    return null;
  }
  const sourceTone = measureTone(source);
  const outputTone = measureTone(output);
  if (
    sourceTone.contrast >= MIN_VISIBLE_CONTRAST &&
    outputTone.contrast < sourceTone.contrast * MIN_RETAINED_SHARE
  ) {
    return 'The picture is blank';
  }
  if (
    sourceTone.saturation >= MIN_VISIBLE_SATURATION &&
    outputTone.saturation < sourceTone.saturation * MIN_RETAINED_SHARE
  ) {
    return 'The picture has no colour';
  }
  const explainsError = (candidate: Uint8Array): boolean =>
    measureError(candidate, output).mean < mean * MAX_EXPLAINED_ERROR_SHARE;
  if (explainsError(swapRedAndBlue(source))) {
    return 'The colour channels are swapped';
  }
  return createReorientedSamples(source).some(explainsError)
    ? 'The picture is rotated or mirrored'
    : null;
}

/** The source has moved between two moments, and the output has not. */
export function isFrozen(previous: SamplePair, current: SamplePair): boolean {
  const sourceMotion = measureError(previous.source, current.source).worstBlock;
  return (
    sourceMotion >= MIN_VISIBLE_MOTION &&
    measureError(previous.output, current.output).worstBlock < sourceMotion * MIN_RETAINED_SHARE
  );
}

export function hasShiftedContrast({ source, output }: SamplePair): boolean {
  const sourceContrast = measureTone(source).contrast;
  return (
    sourceContrast >= MIN_MEASURABLE_CONTRAST &&
    Math.abs(measureTone(output).contrast / sourceContrast - 1) > MAX_CONTRAST_DEVIATION
  );
}

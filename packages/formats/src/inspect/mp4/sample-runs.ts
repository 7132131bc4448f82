import { createCorruptError } from '../../binary/format-errors';
import { createTimeSlicer } from '../../time-slicer';
import { RUN_ENTRY_BYTES, type SampleTable, sumSampleBytes } from './sample-table';
import type { ByteCounter, TrackTimeline } from './track-timeline';

/** A few milliseconds of work in an interpreter. */
const MIN_SAMPLES_PER_BATCH = 4096;
const MAX_BATCH_COUNT = 4096;

/** Feeds a sample table to `timeline`, merging the duration runs with the composition runs. */
export async function addTableRuns(table: SampleTable, timeline: TrackTimeline): Promise<void> {
  const { sampleCount, durationRuns, compositionRuns } = table;
  const durationTableBytes = durationRuns.byteLength;
  const compositionTableBytes = compositionRuns.byteLength;
  // A table of constant-size samples, such as PCM, can declare billions in a few bytes.
  const samplesPerBatch = Math.max(MIN_SAMPLES_PER_BATCH, Math.ceil(sampleCount / MAX_BATCH_COUNT));
  const slicer = createTimeSlicer();
  let durationCursor = 0;
  let durationRunEnd = 0;
  let durationTicks = 0;
  let compositionCursor = 0;
  let compositionRunEnd = 0;
  let offsetTicks = 0;
  let batchEnd = 0;
  let index = 0;
  const sumBytes: ByteCounter = (indexInRun, count) =>
    sumSampleBytes(table, index + indexInRun, count);

  while (index < sampleCount) {
    if (index === batchEnd) {
      batchEnd = Math.min(index + samplesPerBatch, sampleCount);
      if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    }
    while (index === durationRunEnd && durationCursor < durationTableBytes) {
      durationRunEnd += durationRuns.getUint32(durationCursor);
      // Read as signed, because some muxers correct their clock with a negative duration.
      durationTicks = durationRuns.getInt32(durationCursor + 4);
      durationCursor += RUN_ENTRY_BYTES;
    }
    while (index === compositionRunEnd && compositionCursor < compositionTableBytes) {
      compositionRunEnd += compositionRuns.getUint32(compositionCursor);
      offsetTicks = compositionRuns.getInt32(compositionCursor + 4);
      compositionCursor += RUN_ENTRY_BYTES;
    }
    // The last value of a table that ends early applies to the remaining samples.
    let runEnd = batchEnd;
    if (durationRunEnd > index && durationRunEnd < runEnd) runEnd = durationRunEnd;
    if (compositionRunEnd > index && compositionRunEnd < runEnd) runEnd = compositionRunEnd;
    const count = runEnd - index;
    timeline.addRun(count, durationTicks, offsetTicks, sumBytes);
    index += count;
  }
  if (sampleCount > 1 && timeline.decodeTicks <= 0) {
    throw createCorruptError(`A track has ${sampleCount} samples but no duration`);
  }
}

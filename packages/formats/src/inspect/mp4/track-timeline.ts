import type { Edit } from './edit-list';
import type { DataRange } from './sample-table';

/** Totals over the samples whose presentation time falls inside one edit. */
interface EditTotals extends Edit {
  sampleCount: number;
  byteCount: number;
  firstTicks: number;
  lastTicks: number;
  /** Of the last sample in decoding order, where muxers put the final frame's duration. */
  finalDurationTicks: number;
  totalDurationTicks: number;
  maxDurationTicks: number;
}

/** Sums the sizes of `sampleCount` samples, from `indexInRun` on. */
export type ByteCounter = (indexInRun: number, sampleCount: number) => number;

export interface PresentedSamples {
  sampleCount: number;
  durationSec: number;
  maxSampleDurationSec: number;
  samplesPerSec: number;
  bitsPerSec: number;
}

interface EditDurations {
  durationSec: number;
  /** With whole first and last frames, so that an edit that cuts them does not change the rates. */
  uncutDurationSec: number;
  maxSampleDurationSec: number;
}

function measureEdit(edit: EditTotals, trackStartTicks: number, timescale: number): EditDurations {
  const { firstTicks, lastTicks, finalDurationTicks, sampleCount } = edit;
  const ticksPerSec = timescale * edit.rate;
  const spanTicks = lastTicks - firstTicks;
  const shownTicks = Math.min(finalDurationTicks, edit.endTicks - lastTicks);
  const meanTicks = sampleCount > 1 ? spanTicks / (sampleCount - 1) : finalDurationTicks;
  const uncutTicks = Math.max(shownTicks, Math.min(meanTicks, finalDurationTicks));
  // Decoding times trail reordered frames, so the sample durations lack the final intervals.
  const unlistedTicks = spanTicks + finalDurationTicks - edit.totalDurationTicks;
  const maxTicks = Math.max(edit.maxDurationTicks, finalDurationTicks + unlistedTicks);
  return {
    durationSec:
      (lastTicks + shownTicks - Math.max(edit.startTicks, trackStartTicks)) / ticksPerSec,
    uncutDurationSec: (spanTicks + uncutTicks) / ticksPerSec,
    maxSampleDurationSec: maxTicks / ticksPerSec,
  };
}

/** Measures what a track presents, from runs of samples and in constant memory. */
export class TrackTimeline {
  /** `null` until the track has samples. */
  dataRange: DataRange | null = null;
  /** The decoding time of the next sample. */
  decodeTicks = 0;
  private earliestTicks = Infinity;
  private readonly timescale: number;
  private readonly edits: EditTotals[];

  constructor(edits: Edit[], timescale: number) {
    this.timescale = timescale;
    this.edits = edits.map((edit) => ({
      ...edit,
      sampleCount: 0,
      byteCount: 0,
      firstTicks: Infinity,
      lastTicks: -Infinity,
      finalDurationTicks: 0,
      totalDurationTicks: 0,
      maxDurationTicks: 0,
    }));
  }

  /**
   * Appends `sampleCount` samples that share a duration and a composition offset. This runs once
   * per frame for reordered video, so it allocates nothing.
   */
  addRun(
    sampleCount: number,
    durationTicks: number,
    offsetTicks: number,
    sumBytes: ByteCounter,
  ): void {
    const runFirstTicks = this.decodeTicks + offsetTicks;
    const runLastTicks = runFirstTicks + (sampleCount - 1) * durationTicks;
    this.decodeTicks += sampleCount * durationTicks;
    if (runFirstTicks < this.earliestTicks) this.earliestTicks = runFirstTicks;

    const { edits } = this;
    for (let index = 0; index < edits.length; index++) {
      const edit = edits[index];
      const { startTicks, endTicks } = edit;
      if (runLastTicks < startTicks || runFirstTicks >= endTicks) continue;
      const leadingCount =
        runFirstTicks < startTicks ? Math.ceil((startTicks - runFirstTicks) / durationTicks) : 0;
      const trailingCount =
        runLastTicks >= endTicks ? Math.floor((runLastTicks - endTicks) / durationTicks) + 1 : 0;
      const presentedCount = sampleCount - leadingCount - trailingCount;
      if (presentedCount <= 0) continue;

      const firstTicks = runFirstTicks + leadingCount * durationTicks;
      const lastTicks = runLastTicks - trailingCount * durationTicks;
      edit.sampleCount += presentedCount;
      edit.byteCount += sumBytes(leadingCount, presentedCount);
      edit.totalDurationTicks += presentedCount * durationTicks;
      if (durationTicks > edit.maxDurationTicks) edit.maxDurationTicks = durationTicks;
      if (firstTicks < edit.firstTicks) edit.firstTicks = firstTicks;
      if (lastTicks > edit.lastTicks) edit.lastTicks = lastTicks;
      // Muxers that do not know the final frame's duration write 0.
      if (durationTicks > 0) edit.finalDurationTicks = durationTicks;
    }
  }

  /** Returns `null` if the track presents nothing. */
  getPresentedSamples(): PresentedSamples | null {
    const edits = this.edits
      .filter((edit) => edit.sampleCount > 0)
      .map((edit) => ({ ...edit, ...measureEdit(edit, this.earliestTicks, this.timescale) }));
    const sumField = (key: keyof EditTotals | keyof EditDurations): number =>
      edits.reduce((total, edit) => total + edit[key], 0);
    const sampleCount = sumField('sampleCount');
    const durationSec = sumField('durationSec');
    const uncutDurationSec = sumField('uncutDurationSec');
    if (durationSec <= 0 || uncutDurationSec <= 0) return null;
    return {
      sampleCount,
      durationSec,
      maxSampleDurationSec: Math.max(...edits.map((edit) => edit.maxSampleDurationSec)),
      samplesPerSec: sampleCount / uncutDurationSec,
      bitsPerSec: Math.round((sumField('byteCount') * 8) / uncutDurationSec),
    };
  }
}

import type { Edit } from './edit-list';
import type { DataRange } from './sample-table';

/** Totals over the samples whose presentation time falls inside one edit. */
interface EditTotals extends Edit {
  sampleCount: number;
  byteCount: number;
  firstTicks: number;
  lastTicks: number;
  lastDurationTicks: number;
  maxDurationTicks: number;
}

export interface PresentedSamples {
  sampleCount: number;
  durationSec: number;
  maxSampleDurationSec: number;
  samplesPerSec: number;
  bitsPerSec: number;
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
      lastDurationTicks: 0,
      maxDurationTicks: 0,
    }));
  }

  /**
   * Appends `sampleCount` samples that share a duration and a composition offset. This runs once
   * per frame for reordered video, so the common path allocates nothing and calls nothing.
   */
  addRun(sampleCount: number, durationTicks: number, offsetTicks: number, byteCount: number): void {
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
      edit.byteCount += (byteCount * presentedCount) / sampleCount;
      if (durationTicks > edit.maxDurationTicks) edit.maxDurationTicks = durationTicks;
      if (firstTicks < edit.firstTicks) edit.firstTicks = firstTicks;
      if (lastTicks > edit.lastTicks) {
        edit.lastTicks = lastTicks;
        // Muxers that do not know the final frame's duration write 0.
        if (durationTicks > 0) edit.lastDurationTicks = durationTicks;
      }
    }
  }

  /** Returns `null` if the track presents nothing. */
  getPresentedSamples(): PresentedSamples | null {
    let sampleCount = 0;
    let byteCount = 0;
    let durationSec = 0;
    let maxSampleDurationSec = 0;
    // An edit can cut its first and last frames short, which must not change the rates.
    let uncutDurationSec = 0;
    for (const edit of this.edits.filter((candidate) => candidate.sampleCount > 0)) {
      const ticksPerSec = this.timescale * edit.rate;
      const uncutEndTicks = edit.lastTicks + edit.lastDurationTicks;
      const startTicks = Math.max(edit.startTicks, this.earliestTicks);
      sampleCount += edit.sampleCount;
      byteCount += edit.byteCount;
      durationSec += (Math.min(edit.endTicks, uncutEndTicks) - startTicks) / ticksPerSec;
      uncutDurationSec += (uncutEndTicks - edit.firstTicks) / ticksPerSec;
      maxSampleDurationSec = Math.max(maxSampleDurationSec, edit.maxDurationTicks / ticksPerSec);
    }
    if (durationSec <= 0 || uncutDurationSec <= 0) return null;
    return {
      sampleCount,
      durationSec,
      maxSampleDurationSec,
      samplesPerSec: sampleCount / uncutDurationSec,
      bitsPerSec: Math.round((byteCount * 8) / uncutDurationSec),
    };
  }
}

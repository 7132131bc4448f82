import type { CopyReport, Job, LedgerEntry, Loss, ReadBackState } from '@pare/contracts';
import type { Pair } from './sides';

export type FileLocation = { type: 'asset' | 'work-file'; id: string };

/** What Compare needs of an unsaved copy or of a saved pair. */
export interface ComparedItem {
  jobId: string;
  fileName: string;
  originalAssetId: string;
  /** `id` is an asset id or a `workPath`. */
  copyLocation: FileLocation;
  bytes: Pair<number>;
  report: CopyReport;
  losses: readonly Loss[];
  /** `null` until the copy is saved. */
  readBack: ReadBackState | null;
}

/** `null` when there is no copy, as after a discard. */
export function getComparedItem(
  job: Job | undefined,
  entry: LedgerEntry | undefined,
): ComparedItem | null {
  if (job?.report && job.tempOutputPath !== null && job.outputBytes !== null) {
    return {
      jobId: job.id,
      fileName: job.sourceFileName,
      originalAssetId: job.sourceAssetId,
      copyLocation: { type: 'work-file', id: job.tempOutputPath },
      bytes: { original: job.sourceBytes, copy: job.outputBytes },
      report: job.report,
      losses: job.report.losses,
      readBack: null,
    };
  }
  if (entry === undefined) {
    return null;
  }
  return {
    jobId: entry.jobId,
    fileName: entry.original.fileName,
    originalAssetId: entry.original.assetId,
    copyLocation: { type: 'asset', id: entry.copy.assetId },
    bytes: { original: entry.original.bytes, copy: entry.copy.bytes },
    report: entry.report,
    losses: entry.losses,
    readBack: entry.readBack,
  };
}

export type Warning = 'readBackFailed' | 'noSaving' | 'lowQuality';

/** The most serious reason not to rely on the copy, if there is one. */
export function getWarning({ readBack, report }: ComparedItem): Warning | null {
  if (readBack === 'failed') return 'readBackFailed';
  if (report.noSaving) return 'noSaving';
  return report.quality?.isLowQuality ? 'lowQuality' : null;
}

import type { Fingerprint } from './asset';
import type { MediaKind } from './media';
import type { CopyReport, Loss } from './verification';

export const DELETION_RESULTS = ['deleted', 'declined', 'failed'] as const;
export type DeletionResult = (typeof DELETION_RESULTS)[number];

export interface OriginalDeletion {
  jobId: string;
  sourceAssetId: string;
  confirmedAt: string;
  result: DeletionResult;
}

/** The result of reading the saved copy back from the library. */
export const READ_BACK_STATES = ['pending', 'verified', 'failed'] as const;
export type ReadBackState = (typeof READ_BACK_STATES)[number];

export interface LedgerAsset {
  assetId: string;
  fileName: string;
  bytes: number;
  thumbnailUri: string;
  fingerprint: Fingerprint;
}

/** One saved copy and its original. It outlives the job and the queue. */
export interface LedgerEntry {
  jobId: string;
  mediaKind: MediaKind;
  savedAt: string;
  original: LedgerAsset;
  copy: LedgerAsset;
  readBack: ReadBackState;
  report: CopyReport;
  /** The report's losses, and those that arose in the library, such as albums not carried. */
  losses: Loss[];
  /** `false` when saved under limited access. */
  isInAppAlbum: boolean;
  /** The latest attempt. */
  deletion: OriginalDeletion | null;
  /** The deleted original's space has been seen to return, or its 30 days are over. */
  isSpaceFreed: boolean;
  /** The original came back after Pare had deleted it. */
  wasRestored: boolean;
}

export const DELETION_BLOCKERS = [
  'copy-unverified',
  'copy-missing',
  'copy-changed',
  'original-changed',
  'original-missing',
  'presence-unknown',
  'metadata-not-carried',
  // The original is itself the copy that justifies another deletion in the same request.
  'original-is-needed-copy',
  // A loss has appeared that the user was not shown.
  'new-loss',
] as const;
export type DeletionBlocker = (typeof DELETION_BLOCKERS)[number];

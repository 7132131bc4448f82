import type { DeletionBlocker, DeletionResult, LedgerEntry } from '../model/ledger';
import type { Loss } from '../model/verification';
import type { Subscribable } from '../subscription';

export interface ReviewItem {
  entry: LedgerEntry;
  /** As of the last `refreshReview`. `deleteOriginals` checks again. */
  blocker: DeletionBlocker | null;
}

export interface SpaceTotals {
  /** Originals that have a copy and are still in the library, and those copies. */
  originalBytes: number;
  copyBytes: number;
  /** Deleted originals whose space has not been seen to return. */
  waitingBytes: number;
  /** Original minus copy bytes, over deleted originals whose space has returned. */
  freedBytes: number;
  /** Original minus copy bytes, over all deleted originals. */
  savedBytes: number;
}

export interface Review {
  /** `false` until `refreshReview` has looked every pair up once. */
  isLoaded: boolean;
  /** Pairs whose original is still in the library, or may be. Newest first. */
  items: readonly ReviewItem[];
  totals: SpaceTotals;
}

export interface DeletionRequestItem {
  jobId: string;
  /** The losses that the confirm sheet showed. */
  acceptedLosses: readonly Loss[];
}

export type DeletionOutcome =
  | { jobId: string; result: DeletionResult }
  | { jobId: string; result: 'blocked'; blocker: DeletionBlocker };

export interface LedgerService extends Subscribable {
  /** Reads the stored entries, once. Launch does not wait for it. */
  load(): Promise<void>;
  /** The asset has or had a copy, or is one. Complete once `load` has resolved. */
  isCompressed(assetId: string): boolean;
  getEntry(jobId: string): LedgerEntry | undefined;
  getReview(): Review;
  /** Deleted originals that can still be restored and whose copy has gone missing, oldest first. */
  getRestoreAlerts(): readonly LedgerEntry[];
  /** The part of `refreshReview` that the alerts need: it looks up only the recent deletions. */
  refreshRestoreAlerts(): Promise<void>;
  /** Looks every open pair up in the library and retries pending read-backs. */
  refreshReview(): Promise<void>;
  /** Checks each pair again, shows the system prompt for those that pass, and records results. */
  deleteOriginals(items: readonly DeletionRequestItem[]): Promise<DeletionOutcome[]>;
  /** Hides pairs or restore alerts. Their entries stay in the ledger. */
  dismissEntries(jobIds: readonly string[]): Promise<void>;
}

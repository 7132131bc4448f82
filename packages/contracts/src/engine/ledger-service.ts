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
  /** `false` until the first `refreshReview` resolves. */
  isLoaded: boolean;
  /** Pairs whose original is still in the library, or may be. Newest first. */
  items: readonly ReviewItem[];
  /** The copy has gone missing, and the deleted original can still be restored. */
  restoreAlerts: readonly LedgerEntry[];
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
  /** Looks every open pair up in the library and retries pending read-backs. */
  refreshReview(): Promise<void>;
  /** Checks each pair again, shows the system prompt for those that pass, and records results. */
  deleteOriginals(items: readonly DeletionRequestItem[]): Promise<DeletionOutcome[]>;
  /** Takes a pair or a restore alert out of the review. The entry stays in the ledger. */
  dismissEntry(jobId: string): Promise<void>;
}

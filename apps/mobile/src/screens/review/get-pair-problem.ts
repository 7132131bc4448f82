import type { DeletionBlocker, ReviewItem } from '@pare/contracts';

export type PairProblem = DeletionBlocker | 'copy-failed';

/** Tells a failed read-back, which is final, from a pending one, which can be checked again. */
export function getPairProblem({ entry, blocker }: ReviewItem): PairProblem | null {
  return blocker === 'copy-unverified' && entry.readBack === 'failed' ? 'copy-failed' : blocker;
}

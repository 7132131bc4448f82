import type {
  LedgerService,
  QueueService,
  QueueSummary,
  SpaceGoal,
  SpaceGoalStep,
} from '@pare/contracts';

import type { GoalRecord } from './goal-record';

type GoalAmounts = Pick<SpaceGoal, 'deletableBytes' | 'waitingBytes' | 'freedBytes'>;

export function computeGoalAmounts(jobIds: readonly string[], ledger: LedgerService): GoalAmounts {
  const amounts = { deletableBytes: 0, waitingBytes: 0, freedBytes: 0 };
  // A copy that is still being read back counts too, so that no round is started in its place.
  const deletableItems = ledger
    .getReview()
    .items.filter((item) => item.blocker === null || item.entry.readBack === 'pending');
  const deletableJobIds = new Set(deletableItems.map((item) => item.entry.jobId));
  for (const jobId of jobIds) {
    const entry = ledger.getEntry(jobId);
    if (!entry) continue;
    const savingBytes = entry.original.bytes - entry.copy.bytes;
    if (entry.deletion?.result === 'deleted') {
      amounts[entry.isSpaceFreed ? 'freedBytes' : 'waitingBytes'] += savingBytes;
    } else if (deletableJobIds.has(jobId)) {
      amounts.deletableBytes += savingBytes;
    }
  }
  return amounts;
}

export function isCompressing(summary: QueueSummary | undefined): boolean {
  return summary !== undefined && summary.remainingCount + summary.countByState.saving > 0;
}

function getStep(
  targetBytes: number,
  amounts: GoalAmounts,
  summary: QueueSummary | undefined,
): SpaceGoalStep {
  if (isCompressing(summary)) return 'compress';
  if (amounts.freedBytes >= targetBytes) return 'done';
  if (amounts.waitingBytes > 0) return 'empty-trash';
  if (amounts.deletableBytes > 0) return 'review';
  return summary && summary.countByState.encoded > 0 ? 'compare' : 'next-round';
}

export function describeGoal(
  { targetBytes, includeFavorites, roundCount, queueId }: GoalRecord,
  amounts: GoalAmounts,
  queues: QueueService,
): SpaceGoal {
  const coveredBytes = amounts.deletableBytes + amounts.waitingBytes + amounts.freedBytes;
  return {
    targetBytes,
    includeFavorites,
    roundCount,
    queueId,
    step: getStep(targetBytes, amounts, queues.getQueueSummary(queueId)),
    ...amounts,
    remainingBytes: Math.max(0, targetBytes - coveredBytes),
  };
}

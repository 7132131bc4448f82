import {
  type DeletionBlocker,
  type DeletionRequestItem,
  type DeviceStatus,
  PareError,
} from '@pare/contracts';

import type { EngineContext } from '../engine/context';
import { checkPairs, PAIRS_PER_LOOKUP } from '../ledger/check-pairs';
import type { Ledger } from '../ledger/ledger';
import { forEachBatch } from '../utils';

/** A running queue or a cloud sync can change the library without end. */
const MAX_PASSES_WHILE_LIBRARY_CHANGES = 3;

export function checkAllPairs(
  context: EngineContext,
  ledger: Ledger,
  jobIds: readonly string[],
): Promise<void> {
  return forEachBatch(jobIds, PAIRS_PER_LOOKUP, (batch) =>
    checkPairs(context, ledger, batch, 'carry'),
  );
}

/**
 * Checking thousands of pairs takes long enough for the first answers to go stale, so the check is
 * repeated if the library changed or the user left the app meanwhile. Resolves with the device
 * status that held throughout the last pass; `SystemMonitor` replaces that object on any change.
 */
export async function checkPairsUntilStable(
  context: EngineContext,
  ledger: Ledger,
  jobIds: readonly string[],
): Promise<DeviceStatus> {
  const { system, services } = context;
  for (let passCount = 1; ; passCount += 1) {
    const status = system.getStatus();
    if (!status.isForeground) {
      throw new PareError('delete-failed', 'The app left the foreground before the prompt');
    }
    let changeCount = 0;
    const unsubscribe = services.library.subscribe(({ type }) => {
      if (type !== 'download-progress') changeCount += 1;
    });
    await checkAllPairs(context, ledger, jobIds).finally(unsubscribe);

    const isLastPass = changeCount === 0 || passCount >= MAX_PASSES_WHILE_LIBRARY_CHANGES;
    if (isLastPass && system.getStatus() === status) return status;
  }
}

/** `neededCopyIds` are the copies of all pairs in the request. */
export function findBlocker(
  ledger: Ledger,
  { jobId, acceptedLosses }: DeletionRequestItem,
  neededCopyIds: ReadonlySet<string>,
): DeletionBlocker | null {
  const blocker = ledger.getBlocker(jobId);
  if (blocker) return blocker;
  const { original, losses } = ledger.getRecord(jobId).entry;
  if (neededCopyIds.has(original.assetId)) return 'original-is-needed-copy';
  return losses.every((loss) => acceptedLosses.includes(loss)) ? null : 'new-loss';
}

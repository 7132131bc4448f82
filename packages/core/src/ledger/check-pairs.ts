import { type AssetLookup, type DeletionBlocker, type LedgerEntry, LOSSES } from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';
import type { EngineContext } from '../engine/context';
import { type AttributeComparison, compareAttributes } from './compare-attributes';
import { isSameFingerprint } from './fingerprint';
import type { Ledger, PairStatus } from './ledger';
import { isOriginalDeleted, type LedgerRecord } from './ledger-record';

/** The batch size for `checkPairs`: a lookup takes milliseconds an asset on iOS. */
export const PAIRS_PER_LOOKUP = 100;

interface PairCheck {
  status: PairStatus;
  /** `null` unless both assets are present and unchanged. */
  attributes: AttributeComparison | null;
}

function getAssetIds({ original, copy }: LedgerEntry): string[] {
  return [original.assetId, copy.assetId];
}

function evaluatePair(record: LedgerRecord, [original, copy]: AssetLookup[]): PairCheck {
  const { entry, carriedAttributes } = record;
  const createCheck = (
    blocker: DeletionBlocker | null,
    attributes: AttributeComparison | null = null,
  ): PairCheck => ({
    status: {
      originalPresence: original.presence,
      copyPresence: copy.presence,
      isOriginalCloudOnly: original.presence === 'present' && original.snapshot.details.isCloudOnly,
      blocker,
    },
    attributes,
  });

  if (original.presence === 'missing') return createCheck('original-missing');
  if (copy.presence === 'missing') return createCheck('copy-missing');
  if (original.presence !== 'present' || copy.presence !== 'present') {
    return createCheck('presence-unknown');
  }
  if (!isSameFingerprint(original.snapshot.fingerprint, entry.original.fingerprint)) {
    return createCheck('original-changed');
  }
  if (!isSameFingerprint(copy.snapshot.fingerprint, entry.copy.fingerprint)) {
    return createCheck('copy-changed');
  }
  const attributes = compareAttributes(
    original.snapshot.attributes,
    copy.snapshot.attributes,
    carriedAttributes,
  );
  return createCheck(attributes.carried ? null : 'metadata-not-carried', attributes);
}

function recordCheck(ledger: Ledger, jobId: string, { status, attributes }: PairCheck): void {
  const { entry, carriedAttributes, hasUncarriedAttributes, isDismissed } = ledger.getRecord(jobId);
  ledger.setStatus(jobId, status);

  if (isOriginalDeleted(entry) && status.originalPresence === 'present') {
    ledger.updateRecord(
      jobId,
      { deletion: null, isSpaceFreed: false, wasRestored: true },
      { spaceBaseline: null, isDismissed: false },
    );
  } else if (isOriginalDeleted(entry) && status.copyPresence === 'present' && isDismissed) {
    // The copy is back, so losing it again must raise a new restore alert.
    ledger.updateRecord(jobId, {}, { isDismissed: false });
  }

  if (!attributes) return;
  const allLosses = [...entry.report.losses, ...attributes.losses];
  const losses = LOSSES.filter((loss) => allLosses.includes(loss));
  const changes = {
    carriedAttributes: attributes.carried ?? carriedAttributes,
    hasUncarriedAttributes: attributes.update !== null || attributes.losses.length > 0,
  };
  const previousValues = [entry.losses, { carriedAttributes, hasUncarriedAttributes }];
  if (JSON.stringify([losses, changes]) !== JSON.stringify(previousValues)) {
    ledger.updateRecord(jobId, { losses }, changes);
  }
}

/**
 * Looks both assets of each pair up, and records its blocker and losses in `ledger`, for the caller
 * to commit. `carry` writes changed attributes to the copy. `review` only repeats an attempt that
 * fell short, so that looking at the review does not undo what the user has done to a copy.
 */
export async function checkPairs(
  { services: { library }, log }: EngineContext,
  ledger: Ledger,
  jobIds: readonly string[],
  mode: 'carry' | 'review',
): Promise<void> {
  const assetIds = jobIds.flatMap((jobId) => getAssetIds(ledger.getRecord(jobId).entry));
  const lookups = await library.lookUpAssets(assetIds);

  for (const [index, jobId] of jobIds.entries()) {
    const record = ledger.getRecord(jobId);
    let check = evaluatePair(record, lookups.slice(index * 2, index * 2 + 2));
    const update = check.attributes?.update;
    if (update && (mode === 'carry' || record.hasUncarriedAttributes)) {
      await library
        .updateAttributes(record.entry.copy.assetId, update)
        .catch(createFailureLogger(log, 'attribute-update-failed'));
      check = evaluatePair(record, await library.lookUpAssets(getAssetIds(record.entry)));
    } else if (update) {
      // Not a blocker yet: the check before deletion will carry the attributes.
      check = { status: { ...check.status, blocker: null }, attributes: null };
    }
    recordCheck(ledger, jobId, check);
  }
}

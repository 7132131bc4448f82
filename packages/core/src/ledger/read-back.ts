import {
  type AssetLookup,
  type ErrorCode,
  getErrorCode,
  type LedgerEntry,
  type Preset,
  type ReadBackState,
} from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';
import type { EngineContext } from '../engine/context';
import { checkPairs } from './check-pairs';
import { isSameFingerprint } from './fingerprint';
import type { Ledger } from './ledger';
import type { LedgerRecord } from './ledger-record';

/** These say that the copy is bad. Any other error says only that it cannot be read right now. */
const BAD_COPY_ERRORS: readonly ErrorCode[] = ['empty-file', 'truncated-file', 'corrupt-file'];

async function verifyAgainstOriginal(
  { openAsset, pipeline }: EngineContext,
  entry: LedgerEntry,
  { original, preset, copyUri }: { original: AssetLookup; preset: Preset; copyUri: string },
): Promise<ReadBackState> {
  if (original.presence !== 'present') return 'pending';
  const { snapshot } = original;
  if (!isSameFingerprint(snapshot.fingerprint, entry.original.fingerprint)) return 'pending';

  const source = await openAsset(original.id, { allowDownload: true });
  try {
    const outcome = await pipeline.planWork({ uri: source.uri, snapshot }, preset);
    if (outcome.status === 'skipped') return 'failed';
    const mismatches = await pipeline.verifyCopy(outcome.work, copyUri);
    return mismatches.length === 0 ? 'verified' : 'failed';
  } finally {
    await source.close();
  }
}

async function verifySavedFile(
  context: EngineContext,
  { entry, pendingReadBack }: LedgerRecord,
): Promise<ReadBackState> {
  if (!pendingReadBack) return entry.readBack;
  const { library, files } = context.services;
  const [original, copy] = await library.lookUpAssets([entry.original.assetId, entry.copy.assetId]);
  if (copy.presence !== 'present') return 'pending';
  // A copy that is adopted after a crash may have been edited before its fingerprint was taken.
  const { hasEditHistory, fingerprint } = copy.snapshot;
  if (hasEditHistory || !isSameFingerprint(fingerprint, entry.copy.fingerprint)) return 'failed';

  const { outputDigest, preset } = pendingReadBack;
  const file = await context.openAsset(copy.id, { allowDownload: true });
  try {
    if ((await files.computeDigest(file.uri)) === outputDigest) return 'verified';
    return await verifyAgainstOriginal(context, entry, { original, preset, copyUri: file.uri });
  } finally {
    await file.close();
  }
}

async function runReadBack(context: EngineContext, ledger: Ledger, jobId: string): Promise<void> {
  const logError = createFailureLogger(context.log, 'read-back-error');
  const readBack = await verifySavedFile(context, ledger.getRecord(jobId)).catch(
    (error: unknown): ReadBackState => {
      logError(error);
      return BAD_COPY_ERRORS.includes(getErrorCode(error)) ? 'failed' : 'pending';
    },
  );
  if (readBack === 'pending') return;
  if (readBack === 'failed') context.log.recordEvent('read-back-failed');

  // The pair's losses must be known before it shows as verified.
  await checkPairs(context, ledger, [jobId], 'carry').catch(logError);
  ledger.updateRecord(jobId, { readBack }, { pendingReadBack: null });
  await ledger.commitChanges();
}

/**
 * Reads a saved copy back from the library, then compares its attributes with the original's.
 * Never rejects: a copy that cannot be read stays `pending` for the next review.
 */
export async function readBackCopy(
  context: EngineContext,
  ledger: Ledger,
  jobId: string,
): Promise<void> {
  // A verified pair may be in the middle of a deletion, whose check this one would overwrite.
  if (ledger.getRecord(jobId).entry.readBack !== 'pending') return;
  const { activeReadBacks } = ledger;
  const readBack =
    activeReadBacks.get(jobId) ??
    runReadBack(context, ledger, jobId).finally(() => activeReadBacks.delete(jobId));
  activeReadBacks.set(jobId, readBack);
  await readBack;
}

import type { DeletionOutcome, DeletionRequestItem, DeviceStatus, Presence } from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';
import type { EngineContext } from '../engine/context';
import type { Ledger } from '../ledger/ledger';
import type { SpaceTracker } from '../ledger/space-tracker';
import { createRecordTable, type RecordTable } from '../storage';
import { mapBatches } from '../utils';
import { checkAllPairs, checkPairsUntilStable, findBlocker } from './deletion-check';
import {
  DELETION_INTENTS_FORMAT,
  type DeletionIntent,
  getDeletionResult,
  OPEN_INTENTS_ID,
  type PromptAnswer,
} from './deletion-intent';

/** Android's limit for one trash request. */
const MAX_ASSETS_PER_PROMPT = 2000;

/** The only caller of `MediaLibrary.requestDeletion`. Its methods must not run concurrently. */
export class OriginalDeleter {
  private readonly table: RecordTable<DeletionIntent[]>;
  private openIntents: DeletionIntent[] = [];

  constructor(
    private readonly context: EngineContext,
    private readonly ledger: Ledger,
    private readonly spaceTracker: SpaceTracker,
  ) {
    const { services, log } = context;
    this.table = createRecordTable({ store: services.store, log }, DELETION_INTENTS_FORMAT);
  }

  async recoverIntents(): Promise<void> {
    this.openIntents = (await this.table.get(OPEN_INTENTS_ID)) ?? [];
    await this.settleIntents();
  }

  async settleIntents(): Promise<void> {
    if (this.openIntents.length === 0) return;
    await this.ledger.load();
    await this.recordResults(this.openIntents, null);
  }

  /** Resolves with one outcome for each distinct `jobId`, in the order of `requestItems`. */
  async deleteOriginals(requestItems: readonly DeletionRequestItem[]): Promise<DeletionOutcome[]> {
    await this.ledger.load();
    await this.settleIntents();
    await this.spaceTracker.detectFreedSpace();

    const items = [...new Map(requestItems.map((item) => [item.jobId, item])).values()];
    const neededCopyIds = new Set(
      items.flatMap(({ jobId }) => this.ledger.findRecord(jobId)?.entry.copy.assetId ?? []),
    );
    let isDeclined = false;
    return mapBatches(items, MAX_ASSETS_PER_PROMPT, async (batch): Promise<DeletionOutcome[]> => {
      if (isDeclined) return batch.map(({ jobId }) => ({ jobId, result: 'declined' }));
      const outcomes = await this.deleteBatch(batch, neededCopyIds);
      isDeclined = outcomes.some(({ result }) => result === 'declined');
      return outcomes;
    });
  }

  private async deleteBatch(
    items: DeletionRequestItem[],
    neededCopyIds: ReadonlySet<string>,
  ): Promise<DeletionOutcome[]> {
    const { context, ledger } = this;
    const adjustedFreeBytes = await this.spaceTracker.readAdjustedFreeBytes();
    const knownJobIds = items.map(({ jobId }) => jobId).filter((jobId) => ledger.findRecord(jobId));
    const checkedStatus = await checkPairsUntilStable(context, ledger, knownJobIds);

    const blockers = items.map((item) => findBlocker(ledger, item, neededCopyIds));
    const confirmedAt = new Date(context.now()).toISOString();
    const intents = items
      .filter((_item, index) => blockers[index] === null)
      .map(({ jobId }): DeletionIntent => {
        const { assetId, bytes } = ledger.getRecord(jobId).entry.original;
        const localBytes = ledger.findStatus(jobId)?.isOriginalCloudOnly ? 0 : bytes;
        const spaceBaseline = { adjustedFreeBytes, localBytes };
        return { jobId, sourceAssetId: assetId, confirmedAt, spaceBaseline };
      });
    await ledger.commitChanges();

    const outcomes = intents.length > 0 ? await this.executeIntents(intents, checkedStatus) : null;
    return items.map(
      ({ jobId }, index) =>
        outcomes?.get(jobId) ?? {
          jobId,
          result: 'blocked',
          blocker: blockers[index] ?? 'presence-unknown',
        },
    );
  }

  private async executeIntents(
    intents: DeletionIntent[],
    checkedStatus: DeviceStatus,
  ): Promise<Map<string, DeletionOutcome>> {
    const { context, ledger } = this;
    const { services, system, writes, log } = context;
    this.storeIntents([...this.openIntents, ...intents]);
    await writes.flush();
    // The writes ahead of the intent can take long enough for the user to leave the app.
    if (system.getStatus() !== checkedStatus) return this.recordResults(intents, null);

    const assetIds = [...new Set(intents.map((intent) => intent.sourceAssetId))];
    const answer = await services.library
      .requestDeletion(assetIds)
      .catch(createFailureLogger(log, 'deletion-failed'));
    log.recordEvent('deletion-answered', { assetCount: assetIds.length, answer: answer ?? null });
    const outcomes = await this.recordResults(intents, answer ?? null);

    // A copy can go missing while the prompt is open. Its restore alert must show at once.
    await checkAllPairs(context, ledger, [...outcomes.keys()]).catch(
      createFailureLogger(log, 'deletion-lookup-failed'),
    );
    await ledger.commitChanges();
    return outcomes;
  }

  /** Resolves with the known outcomes, by job id. */
  private async recordResults(
    intents: DeletionIntent[],
    answer: PromptAnswer,
  ): Promise<Map<string, DeletionOutcome>> {
    const presences = await this.lookUpOriginals(intents);
    const outcomes = new Map<string, DeletionOutcome>();
    for (const [index, { spaceBaseline, ...attempt }] of intents.entries()) {
      const { jobId } = attempt;
      const result = getDeletionResult(answer, presences[index]);
      if (result === null) continue;
      outcomes.set(jobId, { jobId, result });
      if (this.ledger.findRecord(jobId)) {
        const deletion = { ...attempt, result };
        this.ledger.updateRecord(jobId, { deletion }, { spaceBaseline, isDismissed: false });
      }
    }
    if (outcomes.size > 0) {
      this.storeIntents(this.openIntents.filter(({ jobId }) => !outcomes.has(jobId)));
      await this.ledger.commitChanges();
    }
    return outcomes;
  }

  private async lookUpOriginals(intents: DeletionIntent[]): Promise<Presence[]> {
    const { services, log } = this.context;
    const lookups = await services.library
      .lookUpAssets(intents.map((intent) => intent.sourceAssetId))
      .catch(createFailureLogger(log, 'deletion-lookup-failed'));
    return intents.map((_intent, index) => lookups?.[index].presence ?? 'unknown');
  }

  private storeIntents(intents: DeletionIntent[]): void {
    this.openIntents = intents;
    this.context.writes.enqueue(() => this.table.set(OPEN_INTENTS_ID, intents));
  }
}

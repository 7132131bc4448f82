import type { LedgerService, QueueService, QueueSummary, SpaceGoal } from '@pare/contracts';

import { createRecordTable, type StorageContext } from '../storage';
import { createThrottle, isShallowEqual, memoizeLoad } from '../utils';
import { computeGoalAmounts, describeGoal, isCompressing } from './goal-progress';
import { GOAL_RECORD_FORMAT, GOAL_RECORD_ID, type GoalRecord } from './goal-record';

/** A round may save thousands of copies, and the amounts are a sum over all of them. */
const MIN_UPDATE_INTERVAL_MS = 250;

interface GoalTrackerDependencies {
  storage: StorageContext;
  queues: QueueService;
  ledger: LedgerService;
  onChange(): void;
}

/** Stores the goal, and derives its progress from the queue and the ledger. */
interface GoalTracker {
  /** Reads the stored goal, once, and brings its progress up to date. */
  load(): Promise<void>;
  getRecord(): GoalRecord | null;
  setRecord(record: GoalRecord | null): Promise<void>;
  getGoal(): SpaceGoal | null;
  wasAttempted(assetId: string): boolean;
  dispose(): void;
}

export function createGoalTracker(dependencies: GoalTrackerDependencies): GoalTracker {
  const { storage, queues, ledger, onChange } = dependencies;
  const records = createRecordTable(storage, GOAL_RECORD_FORMAT);
  const updateTask = createThrottle(updateGoal, MIN_UPDATE_INTERVAL_MS);
  let record: GoalRecord | null = null;
  let attemptedAssetIds = new Set<string>();
  let summary: QueueSummary | undefined;
  let goal: SpaceGoal | null = null;

  function updateGoal(): void {
    const next = record && describeGoal(record, computeGoalAmounts(record.jobIds, ledger), queues);
    if (next === goal || (next && goal && isShallowEqual(next, goal))) return;
    goal = next;
    onChange();
  }

  function applyRecord(next: GoalRecord | null): void {
    record = next;
    attemptedAssetIds = new Set(next?.attemptedAssetIds);
    updateGoal();
  }

  function handleChange(): void {
    if (goal?.step === 'compress' && isCompressing(queues.getQueueSummary(goal.queueId))) {
      updateTask.schedule();
    } else {
      updateGoal();
    }
  }

  function handleQueueChange(): void {
    const previousSummary = summary;
    summary = goal ? queues.getQueueSummary(goal.queueId) : undefined;
    if (summary !== previousSummary) handleChange();
  }

  const subscriptions = [queues.subscribe(handleQueueChange), ledger.subscribe(handleChange)];

  const loadRecord = memoizeLoad(async () => {
    const stored = await records.get(GOAL_RECORD_ID);
    if (!stored) return;
    await Promise.all([ledger.refreshReview(), queues.loadQueue(stored.queueId)]);
    applyRecord(stored);
  });

  return {
    async load() {
      await loadRecord();
      updateGoal();
    },
    getRecord: () => record,
    async setRecord(next) {
      // The review, from which the amounts are read, follows saves only after its first refresh.
      if (!ledger.getReview().isLoaded) await ledger.refreshReview();
      await (next ? records.set(GOAL_RECORD_ID, next) : records.remove(GOAL_RECORD_ID));
      applyRecord(next);
    },
    getGoal: () => goal,
    wasAttempted: (assetId) => attemptedAssetIds.has(assetId),
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      updateTask.dispose();
    },
  };
}

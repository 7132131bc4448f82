import * as v from 'valibot';

import type { RecordFormat } from '../storage';

const goalRecordSchema = v.object({
  targetBytes: v.number(),
  includeFavorites: v.boolean(),
  roundCount: v.number(),
  queueId: v.string(),
  /** Of all rounds. They lead to the ledger's entries after the queues have been cleared. */
  jobIds: v.array(v.string()),
  /** No later round picks these again, so an item that fails or is discarded cannot stall it. */
  attemptedAssetIds: v.array(v.string()),
});

export type GoalRecord = v.InferOutput<typeof goalRecordSchema>;

export const GOAL_RECORD_FORMAT: RecordFormat<GoalRecord> = {
  name: 'space-goal',
  schema: goalRecordSchema,
};

/** There is one goal at a time. */
export const GOAL_RECORD_ID = 'current';

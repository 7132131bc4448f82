import type { DeletionResult, MediaLibrary, Presence } from '@pare/contracts';
import * as v from 'valibot';

import { spaceBaselineSchema } from '../ledger/ledger-record';

const deletionIntentSchema = v.object({
  jobId: v.string(),
  sourceAssetId: v.string(),
  confirmedAt: v.string(),
  spaceBaseline: spaceBaselineSchema,
});

export type DeletionIntent = v.InferOutput<typeof deletionIntentSchema>;

/** All open intents share one key, so that launch finds them without reading the ledger. */
export const OPEN_INTENTS_ID = 'open';
export const DELETION_INTENTS_FORMAT = {
  name: 'deletion-intents',
  schema: v.array(deletionIntentSchema),
};

/** `null` when the request was not made or threw, or the process ended before the answer. */
export type PromptAnswer = Awaited<ReturnType<MediaLibrary['requestDeletion']>> | null;

/** `null` while the result is unknown, which keeps the intent open. */
export function getDeletionResult(answer: PromptAnswer, presence: Presence): DeletionResult | null {
  if (presence === 'missing') return 'deleted';
  if (answer === 'declined') return 'declined';
  if (presence === 'present') return 'failed';
  // Under limited access a deleted asset is `unknown`, never `missing`. It was visible before the
  // prompt and the system reports success; should it reappear, it counts as restored.
  return answer === 'confirmed' ? 'deleted' : null;
}

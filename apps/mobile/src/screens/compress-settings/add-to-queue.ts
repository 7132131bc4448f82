import type { CreateQueueRequest } from '@pare/contracts';
import { t } from 'i18next';
import { getEngine } from '../../stores/engine-store';
import { clearSelection } from '../../stores/selection-store';
import { showToast } from '../../stores/toast-store';

/** Resolves with the new queue's id, or `null` when every item was left out. */
export async function addToQueue(
  request: CreateQueueRequest,
  replacedJobId: string | undefined,
): Promise<string | null> {
  const { queues } = getEngine();
  if (replacedJobId !== undefined) {
    // A source can have only one live job. Whichever of these the job's state allows ends it.
    await queues.discardJob(replacedJobId);
    await queues.cancelJob(replacedJobId);
  }
  const { queueId, ...leftOutCounts } = await queues.createQueue(request);

  const messages = (['alreadyQueuedCount', 'alreadyCompressedCount', 'missingCount'] as const)
    .filter((key) => leftOutCounts[key] > 0)
    .map((key) => t(`compressSettings:leftOut.${key}`, { count: leftOutCounts[key] }));
  if (messages.length > 0) {
    showToast(messages.join('\n'));
  }
  if (queueId !== null && replacedJobId === undefined) {
    clearSelection();
  }
  return queueId;
}

import { t } from 'i18next';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { getEngine } from '../../stores/engine-store';
import { runAction, showToast } from '../../stores/toast-store';
import { formatFileName } from '../../utils/format';
import type { ComparedItem } from './compared-item';

export type Decision = 'save' | 'discard';

interface DecisionState {
  /** The item as it was at the tap. It stays on screen while the engine moves or removes its file. */
  decidedItem: ComparedItem | null;
  submitDecision: (item: ComparedItem, decision: Decision) => void;
}

/** The other jobs of the queue in the order of its list, from the one after `jobId` around. */
function listFollowingJobIds(jobId: string): string[] {
  const { queues } = getEngine();
  const job = queues.getJob(jobId);
  const jobIds = job ? queues.getQueueJobs(job.queueId).map(({ id }) => id) : [];
  const index = jobIds.indexOf(jobId);
  return [...jobIds.slice(index + 1), ...jobIds.slice(0, index)];
}

/** Saves or discards a copy, then opens the queue's next encoded job or goes back. */
export function useDecision(): DecisionState {
  const navigation = useAppNavigation();
  const [decidedItem, setDecidedItem] = useState<ComparedItem | null>(null);

  async function applyDecision(jobId: string, decision: Decision): Promise<void> {
    const { queues, ledger } = getEngine();
    const followingJobIds = listFollowingJobIds(jobId);
    await (decision === 'save' ? queues.saveJob(jobId) : queues.discardJob(jobId));

    const nextJob = followingJobIds
      .map((id) => queues.getJob(id))
      .find((job) => job?.state === 'encoded');
    if (ledger.getEntry(jobId)?.readBack === 'failed') {
      showToast(t('compare:warnings.readBackFailed.title'));
    } else if (nextJob === undefined) {
      // With a next job, the toast would cover its name.
      showToast(t(`compare:outcomes.${decision}`));
    }

    if (!navigation.isFocused()) {
      return;
    }
    if (nextJob === undefined) {
      navigation.goBack();
      return;
    }
    navigation.setParams({ jobId: nextJob.id });
    AccessibilityInfo.announceForAccessibility(
      t('compare:outcomes.next', { name: formatFileName(nextJob.sourceFileName) }),
    );
  }

  function submitDecision(item: ComparedItem, decision: Decision): void {
    setDecidedItem(item);
    runAction(
      applyDecision(item.jobId, decision).catch((error: unknown) => {
        setDecidedItem(null);
        throw error;
      }),
    );
  }

  return { decidedItem, submitDecision };
}

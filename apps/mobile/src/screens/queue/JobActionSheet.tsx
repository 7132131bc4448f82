import { hasUnresolvedSave, type Job, type JobState } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { useAppNavigation } from '../../navigation/routes';
import { getEngine, getRuntime, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatFileName } from '../../utils/format';
import { JobSummary } from './JobSummary';

const ACTION_STYLES = {
  compare: { icon: 'compare', tone: 'action' },
  save: { icon: 'tray-arrow-down', tone: 'saving' },
  retry: { icon: 'refresh', tone: 'action' },
  allowAccess: { icon: 'lock-open-outline', tone: 'action' },
  otherSettings: { icon: 'tune-variant', tone: 'action' },
  discard: { icon: 'close', tone: 'danger' },
  cancel: { icon: 'close', tone: 'danger' },
} as const;

type JobAction = keyof typeof ACTION_STYLES;

const ACTIONS_BY_STATE: Record<JobState, JobAction[]> = {
  queued: ['otherSettings', 'cancel'],
  fetching: ['cancel'],
  encoding: ['cancel'],
  paused: ['otherSettings', 'cancel'],
  encoded: ['compare', 'save', 'otherSettings', 'discard'],
  saving: [],
  saved: ['compare', 'otherSettings'],
  discarded: ['otherSettings'],
  cancelled: ['otherSettings'],
  skipped: ['otherSettings'],
  failed: ['retry', 'otherSettings', 'cancel'],
};

function getActions(job: Job): JobAction[] {
  const actions: JobAction[] = hasUnresolvedSave(job)
    ? ['retry', 'discard']
    : ACTIONS_BY_STATE[job.state];
  return job.error === 'access-denied' ? ['allowAccess', ...actions] : actions;
}

interface JobActionSheetProps {
  jobId: string;
  onHidden: () => void;
}

export function JobActionSheet({ jobId, onHidden }: JobActionSheetProps): ReactElement | null {
  const { t } = useTranslation('queue');
  const navigation = useAppNavigation();
  const job = useEngineState((engine) => engine.queues.getJob(jobId));
  if (job === undefined) {
    return null;
  }

  const { queues } = getEngine();
  const handlers: Record<JobAction, () => void> = {
    compare: () => navigation.navigate('Compare', { jobId }),
    save: () => runAction(queues.saveJob(jobId)),
    retry: () => runAction(queues.retryJob(jobId)),
    allowAccess: () => runAction(getRuntime().services.device.openSystemSettings()),
    otherSettings: () =>
      navigation.navigate('CompressSettings', {
        assetIds: [job.sourceAssetId],
        replacedJobId: jobId,
      }),
    discard: () => runAction(queues.discardJob(jobId)),
    cancel: () => runAction(queues.cancelJob(jobId)),
  };

  const actions = getActions(job).map((id) => ({
    ...ACTION_STYLES[id],
    id,
    title: t(`job.actions.${id}`),
    onPress: handlers[id],
  }));

  return (
    <ActionSheet title={formatFileName(job.sourceFileName)} actions={actions} onHidden={onHidden}>
      <View>
        <JobSummary job={job} />
      </View>
    </ActionSheet>
  );
}

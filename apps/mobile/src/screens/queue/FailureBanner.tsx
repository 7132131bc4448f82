import type { ErrorCode, Job } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';

function countFailuresByCode(jobs: readonly Job[]): Map<ErrorCode, number> {
  const counts = new Map<ErrorCode, number>();
  for (const { error } of jobs) {
    if (error !== null) {
      counts.set(error, (counts.get(error) ?? 0) + 1);
    }
  }
  return counts;
}

interface FailureBannerProps {
  queueId: string;
  jobs: readonly Job[];
}

export function FailureBanner({ queueId, jobs }: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation(['queue', 'common']);
  const failedCount = useEngineState(
    (engine) => engine.queues.getQueueSummary(queueId)?.errorCount ?? 0,
  );
  if (failedCount === 0) {
    return null;
  }
  const lines = [...countFailuresByCode(jobs)].map(([code, total]) =>
    t('failures.group', { reason: t(`common:errors.${code}`), total }),
  );
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      title={t('failures.title', { count: failedCount })}
      message={lines.join('\n')}
      actions={[
        {
          label: t('actions.retryFailed'),
          onPress: () => runAction(getEngine().queues.retryFailedJobs(queueId)),
        },
      ]}
    />
  );
}

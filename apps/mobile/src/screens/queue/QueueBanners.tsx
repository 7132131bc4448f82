import type { Queue } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppNavigation } from '../../navigation/routes';
import { getRuntime, useEngineState } from '../../stores/engine-store';
import { usePauseNoticeStore } from '../../stores/pause-notice-store';
import { runAction } from '../../stores/toast-store';
import { isQueueOpen } from './is-queue-open';

function SpaceBanner({ queueId }: { queueId: string }): ReactElement {
  const { t } = useTranslation('queue');
  const navigation = useAppNavigation();
  const unsavedJobId = useEngineState(
    (engine) => engine.queues.getQueueJobs(queueId).find((job) => job.state === 'encoded')?.id,
  );
  const actions = [
    {
      label: t('actions.review'),
      onPress: (): void => navigation.popTo('Home', { tab: 'review' }),
    },
  ];
  if (unsavedJobId !== undefined) {
    actions.unshift({
      label: t('banners.saveOrDiscard'),
      onPress: () => navigation.navigate('Compare', { jobId: unsavedJobId }),
    });
  }
  return (
    <Banner
      icon="harddisk"
      tone="caution"
      title={t('banners.spaceTitle')}
      message={t('banners.spaceMessage')}
      actions={actions}
    />
  );
}

interface QueueBannersProps {
  queue: Queue;
  otherQueues: readonly Queue[];
}

export function QueueBanners({ queue, otherQueues }: QueueBannersProps): ReactElement {
  const { t } = useTranslation('queue');
  const navigation = useAppNavigation();
  const openQueues = otherQueues.filter(isQueueOpen);
  const isPauseNoticeVisible = usePauseNoticeStore((state) => state.isVisible);
  const isAccessLimited = useEngineState((engine) => engine.access.getAccess() === 'limited');
  return (
    <>
      {isPauseNoticeVisible && (
        <Banner
          icon="pause-circle-outline"
          tone="caution"
          title={t('banners.background')}
          message={t('banners.backgroundMessage')}
        />
      )}
      {queue.pauseReason === 'space' && <SpaceBanner queueId={queue.id} />}
      {openQueues.length > 0 && (
        <Banner
          icon="tray-full"
          tone="action"
          title={t('banners.unfinished', { count: openQueues.length })}
          actions={[
            {
              label: t('banners.showUnfinished'),
              onPress: () => navigation.popTo('Home', { tab: 'queue', queueId: openQueues[0].id }),
            },
          ]}
        />
      )}
      {isAccessLimited && (
        <Banner
          icon="lock-outline"
          tone="action"
          title={t('banners.limitedTitle')}
          message={t('banners.limitedMessage')}
          actions={[
            {
              label: t('banners.allowFullAccess'),
              onPress: () => runAction(getRuntime().services.device.openSystemSettings()),
            },
          ]}
        />
      )}
    </>
  );
}

import type { Queue, QueueState } from '@pare/contracts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import type { ListRowProps } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { getEngine } from '../../stores/engine-store';
import { formatDate } from '../../utils/format';
import { getPresetName } from '../../utils/get-preset-name';
import { countUnsavedCopies } from './is-queue-open';

const STATE_ICONS: Record<QueueState, Pick<ListRowProps, 'icon' | 'tone'>> = {
  draft: { icon: 'tray-full', tone: 'action' },
  running: { icon: 'play-outline', tone: 'action' },
  paused: { icon: 'pause', tone: 'caution' },
  finished: { icon: 'check', tone: 'saving' },
};

/** Opens from the header, because the end of a list of thousands of jobs is out of reach. */
export function OtherQueues({ queues }: { queues: readonly Queue[] }): ReactElement {
  const { t } = useTranslation(['queue', 'common']);
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function describeState(queue: Queue): string {
    const count = countUnsavedCopies(queue);
    return queue.state === 'finished' && count > 0
      ? t('unsavedCopies', { count })
      : t(`states.${queue.state}`);
  }

  return (
    <>
      <IconButton
        isFilled
        icon="history"
        color="muted"
        label={t('otherQueues')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('otherQueues')}
          onHidden={() => setIsOpen(false)}
          actions={queues.map((queue) => ({
            ...STATE_ICONS[queue.state],
            id: queue.id,
            title: `${t('common:itemCount', { count: getEngine().queues.getQueueSummary(queue.id)?.jobCount ?? 0 })} · ${getPresetName(queue.presetSnapshot)}`,
            subtitle: `${describeState(queue)} · ${formatDate(Date.parse(queue.createdAt), 'dateTime')}`,
            onPress: () => navigation.popTo('Home', { tab: 'queue', queueId: queue.id }),
          }))}
        />
      )}
    </>
  );
}

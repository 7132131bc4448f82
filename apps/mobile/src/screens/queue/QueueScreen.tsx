import type { Queue } from '@pare/contracts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LargeTitle } from '../../components/LargeTitle';
import { pageStyles } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { useEngineState } from '../../stores/engine-store';
import { isQueueOpen } from './is-queue-open';
import { QueueDetails } from './QueueDetails';

function findActiveQueue(queues: readonly Queue[]): Queue | undefined {
  return (
    queues.find(({ state }) => state === 'running') ??
    queues.find(({ state }) => state !== 'finished') ??
    queues.find(isQueueOpen)
  );
}

export function QueueScreen({ requestedQueueId }: { requestedQueueId?: string }): ReactElement {
  const { t } = useTranslation('queue');
  const navigation = useAppNavigation();
  const queues = useEngineState((engine) => engine.queues.getQueues());
  // Chosen once, so that the screen does not jump to another queue when this one finishes.
  const [activeQueueId] = useState(() => findActiveQueue(queues)?.id);
  const queue = queues.find(({ id }) => id === (requestedQueueId ?? activeQueueId)) ?? queues.at(0);

  if (queue === undefined) {
    return (
      <ScrollView contentContainerStyle={pageStyles.listContent}>
        <LargeTitle title={t('title')} subtitle={t('empty.subtitle')} />
        <EmptyState
          icon="tray-full"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.popTo('Home', { tab: 'library' }),
          }}
        />
      </ScrollView>
    );
  }
  return (
    <QueueDetails
      key={queue.id}
      queue={queue}
      otherQueues={queues.filter((other) => other !== queue)}
    />
  );
}

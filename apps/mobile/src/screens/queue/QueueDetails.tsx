import type { Queue } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { LargeTitle } from '../../components/LargeTitle';
import { pageStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useEngineState } from '../../stores/engine-store';
import { getPresetName } from '../../utils/get-preset-name';
import { CancelQueueButton } from './CancelQueueButton';
import { DraftCard } from './DraftCard';
import { FailureBanner } from './FailureBanner';
import { JobActionSheet } from './JobActionSheet';
import { JobRow } from './JobRow';
import { OtherQueues } from './OtherQueues';
import { ProgressCard } from './ProgressCard';
import { QueueBanners } from './QueueBanners';

interface QueueDetailsProps {
  queue: Queue;
  otherQueues: readonly Queue[];
}

export function QueueDetails({ queue, otherQueues }: QueueDetailsProps): ReactElement {
  const { t } = useTranslation('queue');
  const jobs = useEngineState((engine) => engine.queues.getQueueJobs(queue.id));
  const [actionJobId, setActionJobId] = useState<string | null>(null);

  const header = (
    <View style={styles.header}>
      <LargeTitle
        title={t('title')}
        subtitle={t(`subtitles.${queue.state}`, { preset: getPresetName(queue.presetSnapshot) })}
        trailing={
          <>
            {otherQueues.length > 0 && <OtherQueues queues={otherQueues} />}
            {queue.state !== 'finished' && <CancelQueueButton queueId={queue.id} />}
          </>
        }
      />
      <QueueBanners queue={queue} otherQueues={otherQueues} />
      {queue.state === 'draft' ? <DraftCard queue={queue} /> : <ProgressCard queue={queue} />}
      <FailureBanner queueId={queue.id} jobs={jobs} />
      <SectionLabel>{t('jobs')}</SectionLabel>
    </View>
  );

  return (
    <>
      <FlatList
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === jobs.length - 1}>
            <JobRow job={item} onShowActions={setActionJobId} />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        windowSize={5}
        contentContainerStyle={pageStyles.listContent}
      />
      {actionJobId !== null && (
        <JobActionSheet jobId={actionJobId} onHidden={() => setActionJobId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

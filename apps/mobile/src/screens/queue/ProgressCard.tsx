import type { Queue } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton, ButtonRow } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import { ProgressTrack } from '../../components/ProgressTrack';
import { StatTiles } from '../../components/StatTiles';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useAppNavigation } from '../../navigation/routes';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { describeTimeEstimate } from '../../utils/describe-time-estimate';
import { formatBytes, formatNumber, formatPercent } from '../../utils/format';

export function ProgressCard({ queue }: { queue: Queue }): ReactElement {
  const { t } = useTranslation('queue');
  const navigation = useAppNavigation();
  const summary = useEngineState((engine) => engine.queues.getQueueSummary(queue.id));
  const [isSavingAll, runSaveAll] = useBusyAction();
  if (summary === undefined) {
    return <LoadingState message={t('loading')} />;
  }

  const { queues } = getEngine();
  const { jobCount, remainingCount, remainingSec, saveAllCount, countByState } = summary;
  const isFinished = queue.state === 'finished';
  const title = t(`progress.${queue.state}`, {
    position: Math.min(jobCount, jobCount - remainingCount + 1),
    total: jobCount,
  });
  const timeLeft = remainingSec === null ? '–' : describeTimeEstimate(remainingSec);
  const canSaveAll = saveAllCount > 0 || isSavingAll;
  const canReview = isFinished && countByState.saved > 0;

  return (
    <Card>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="label" color="action">
          {formatPercent(summary.progress)}
        </AppText>
      </View>
      <ProgressTrack label={title} progress={summary.progress} />
      <StatTiles
        stats={[
          isFinished
            ? { label: t('stats.saved'), value: formatNumber(countByState.saved) }
            : { label: t('stats.timeLeft'), value: timeLeft },
          queue.autoSave && !isFinished
            ? { label: t('stats.saved'), value: formatNumber(countByState.saved) }
            : { label: t('stats.ready'), value: formatNumber(countByState.encoded) },
          {
            label: t('stats.smallerBy'),
            value: formatBytes(Math.max(0, summary.savedBytes)),
            tone: 'saving',
          },
        ]}
      />
      {(!isFinished || canSaveAll || canReview) && (
        <ButtonRow>
          {queue.state === 'running' && (
            <AppButton
              variant="secondary"
              label={t('actions.pause')}
              onPress={() => runAction(queues.pauseQueue(queue.id))}
            />
          )}
          {queue.state === 'paused' && (
            <AppButton
              label={t('actions.resume')}
              onPress={() => runAction(queues.resumeQueue(queue.id))}
            />
          )}
          {canReview && (
            <AppButton
              variant={canSaveAll ? 'secondary' : 'primary'}
              label={t('actions.review')}
              onPress={() => navigation.popTo('Home', { tab: 'review' })}
            />
          )}
          {canSaveAll && (
            <AppButton
              variant={queue.state === 'paused' ? 'secondary' : 'primary'}
              label={t('actions.saveAll', { total: saveAllCount })}
              isBusy={isSavingAll}
              onPress={() => runSaveAll(queues.saveAll(queue.id))}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

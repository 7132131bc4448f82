import type { Job, JobState } from '@pare/contracts';
import { spacing, type Tone } from '@pare/design-tokens';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { ProgressTrack } from '../../components/ProgressTrack';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatFileName, formatPercent } from '../../utils/format';
import { JobSummary } from './JobSummary';

const STATE_TONES: Record<JobState | 'saveFailed', Tone> = {
  queued: 'muted',
  fetching: 'action',
  encoding: 'action',
  paused: 'muted',
  encoded: 'saving',
  saving: 'action',
  saved: 'action',
  discarded: 'muted',
  cancelled: 'muted',
  skipped: 'caution',
  failed: 'danger',
  saveFailed: 'danger',
};

interface JobRowProps {
  job: Job;
  onShowActions: (jobId: string) => void;
}

export const JobRow = memo(function JobRow({ job, onShowActions }: JobRowProps): ReactElement {
  const { t } = useTranslation(['queue', 'common']);
  const navigation = useAppNavigation();
  const progress = useEngineState((engine) => engine.queues.getJobProgress(job.id));
  const name = formatFileName(job.sourceFileName);
  const displayState = job.error !== null && job.state !== 'failed' ? 'saveFailed' : job.state;

  function handlePress(): void {
    if (job.state === 'encoded' || job.state === 'saved') {
      navigation.navigate('Compare', { jobId: job.id });
    } else if (job.state === 'failed') {
      runAction(getEngine().queues.retryJob(job.id));
    } else {
      onShowActions(job.id);
    }
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={handlePress} style={styles.content}>
        <Thumbnail uri={job.sourceThumbnailUri} />
        <View style={styles.details}>
          <View style={styles.summary}>
            <View style={styles.texts}>
              <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
                {name}
              </AppText>
              <JobSummary job={job} />
            </View>
            <Pill
              tone={STATE_TONES[displayState]}
              label={t(`job.states.${displayState}`, { percent: formatPercent(progress) })}
            />
          </View>
          {(job.state === 'fetching' || job.state === 'encoding') && (
            <View aria-hidden style={styles.progress}>
              <ProgressTrack label={name} progress={progress} height={4} />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="muted"
        label={t('common:actions.showActions', { name })}
        onPress={() => onShowActions(job.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  details: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  // With `flexShrink`, Yoga would ignore the basis of this only flexible child and never wrap.
  texts: { flexGrow: 1, maxWidth: '100%', flexBasis: 88, gap: spacing.xxs },
  progress: { paddingTop: spacing.xs },
});

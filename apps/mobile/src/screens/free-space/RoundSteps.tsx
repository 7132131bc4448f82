import type { SpaceGoal } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useEngineState } from '../../stores/engine-store';
import { formatPercent } from '../../utils/format';

const STEPS = [
  { name: 'compress', icon: 'arrow-collapse' },
  { name: 'review', icon: 'check-decagram-outline' },
  { name: 'empty-trash', icon: 'delete-empty-outline' },
] as const;

const STEP_INDEXES: Record<SpaceGoal['step'], number> = {
  compress: 0,
  compare: 1,
  review: 1,
  'empty-trash': 2,
  'next-round': STEPS.length,
  done: STEPS.length,
};

interface RoundStepsProps {
  goal: SpaceGoal;
  onShowQueue: () => void;
}

export function RoundSteps({ goal, onShowQueue }: RoundStepsProps): ReactElement {
  const { t } = useTranslation('freeSpace');
  const isRunning = useEngineState(
    ({ queues }) => queues.getQueue(goal.queueId)?.state === 'running',
  );
  const summary = useEngineState(({ queues }) => queues.getQueueSummary(goal.queueId));
  const { failed = 0, skipped = 0, cancelled = 0, discarded = 0 } = summary?.countByState ?? {};
  const uncopiedCount = failed + skipped + cancelled + discarded;
  const currentIndex = STEP_INDEXES[goal.step];
  const progress = isRunning ? formatPercent(summary?.progress ?? 0) : t('steps.paused');

  return (
    <>
      <SectionLabel>{t('goal.round', { number: goal.roundCount })}</SectionLabel>
      {uncopiedCount !== summary?.jobCount && (
        <RowCard>
          {STEPS.map(({ name, icon }, index) =>
            index < currentIndex ? (
              <ListRow
                key={name}
                icon="check"
                tone="saving"
                title={t(`steps.${name}.title`)}
                subtitle={t('steps.done')}
              />
            ) : (
              <ListRow
                key={name}
                icon={icon}
                tone={index === currentIndex ? 'action' : 'muted'}
                title={t(`steps.${name}.title`)}
                subtitle={t(`steps.${name}.text`)}
                value={name === 'compress' ? progress : undefined}
              />
            ),
          )}
        </RowCard>
      )}
      {uncopiedCount > 0 && (
        <Banner
          icon="alert-outline"
          tone="caution"
          title={t('goal.uncopied', { count: uncopiedCount })}
          actions={[{ label: t('actions.showReasons'), onPress: onShowQueue }]}
        />
      )}
    </>
  );
}

import type { Queue } from '@pare/contracts';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getRuntime, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { describeEstimatedTotal } from './describe-job';

const START_MODES = ['compareFirst', 'autoSave'] as const;

export function DraftCard({ queue }: { queue: Queue }): ReactElement {
  const { t } = useTranslation('queue');
  const [mode, setMode] = useState<(typeof START_MODES)[number]>('compareFirst');
  const jobCount = useEngineState(
    (engine) => engine.queues.getQueueSummary(queue.id)?.remainingCount ?? 0,
  );
  const jobs = useEngineState((engine) => engine.queues.getQueueJobs(queue.id));
  const estimatedTotal = useMemo(() => describeEstimatedTotal(jobs), [jobs]);

  async function startQueue(): Promise<void> {
    const { engine, services } = getRuntime();
    await engine.queues.startQueue(queue.id, { autoSave: mode === 'autoSave' });
    await services.device.requestNotificationPermission();
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="title">
          {t('draft.title', { count: jobCount })}
        </AppText>
        {estimatedTotal !== null && <AppText color="muted">{estimatedTotal}</AppText>}
      </View>
      <SegmentedControl
        label={t('draft.modeLabel')}
        options={START_MODES.map((value) => ({ value, label: t(`draft.${value}.title`) }))}
        value={mode}
        onChange={setMode}
      />
      <AppText variant="caption" color="muted">
        {t(`draft.${mode}.text`)}
      </AppText>
      <AppButton label={t('actions.start')} onPress={() => runAction(startQueue())} />
    </Card>
  );
}

import type { SpaceGoal } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatTiles } from '../../components/StatTiles';
import { formatBytes } from '../../utils/format';
import { StackedBar } from './StackedBar';

export function GoalCard({ goal }: { goal: SpaceGoal }): ReactElement {
  const { t } = useTranslation('freeSpace');
  const amounts = [
    { label: t('amounts.freed'), color: 'saving', bytes: goal.freedBytes },
    { label: t('amounts.waiting'), color: 'caution', bytes: goal.waitingBytes },
    { label: t('amounts.couldBeFreed'), color: 'action', bytes: goal.deletableBytes },
  ] as const;
  return (
    <Card>
      <AppText role="heading" variant="title">
        {t('goal.progress', {
          freed: formatBytes(goal.freedBytes),
          target: formatBytes(goal.targetBytes),
        })}
      </AppText>
      <StackedBar segments={amounts} totalBytes={goal.targetBytes} />
      <StatTiles
        stats={amounts.map(({ label, color, bytes }) => ({
          label,
          value: formatBytes(bytes),
          tone: color,
        }))}
      />
    </Card>
  );
}

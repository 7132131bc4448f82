import type { SpacePlan } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatTiles } from '../../components/StatTiles';
import { describeTimeEstimate } from '../../utils/describe-time-estimate';
import { formatBytes, formatNumber } from '../../utils/format';

export function PlanSummary({ plan }: { plan: SpacePlan }): ReactElement {
  const { t } = useTranslation('freeSpace');
  const itemCount = plan.rounds.reduce((count, round) => count + round.length, 0);
  return (
    <>
      <StatTiles
        stats={[
          { label: t('plan.items'), value: formatNumber(itemCount) },
          { label: t('plan.time'), value: describeTimeEstimate(plan.encodeSec) },
          { label: t('plan.saving'), value: formatBytes(plan.savingBytes), tone: 'saving' },
        ]}
      />
      <AppText variant="caption" color="muted" style={styles.note}>
        {t('plan.note')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});

import type { SpaceTotals } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LargeTitle } from '../../components/LargeTitle';
import { StatTiles } from '../../components/StatTiles';
import { formatBytes } from '../../utils/format';
import { OutcomeBanners, type OutcomeCount } from './OutcomeBanners';
import { RestoreAlerts } from './RestoreAlerts';

interface ReviewHeaderProps {
  totals: SpaceTotals;
  /** Of the deletion that was last requested on this screen. */
  outcomeCounts: readonly OutcomeCount[];
}

export function ReviewHeader({ totals, outcomeCounts }: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation('review');
  return (
    <View style={styles.header}>
      <LargeTitle title={t('title')} subtitle={t('subtitle')} />
      <RestoreAlerts />
      <OutcomeBanners counts={outcomeCounts} />
      {totals.originalBytes + totals.waitingBytes > 0 && (
        <Card style={styles.totals}>
          <StatTiles
            stats={[
              { label: t('totals.originals'), value: formatBytes(totals.originalBytes) },
              { label: t('totals.copies'), value: formatBytes(totals.copyBytes) },
              { label: t('totals.waiting'), value: formatBytes(totals.waitingBytes) },
            ]}
          />
          {totals.waitingBytes > 0 && (
            <AppText variant="caption" color="muted">
              {t('totals.waitingNote')}
            </AppText>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  totals: { padding: spacing.md },
});

import type { DeletionOutcome, Review } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { LargeTitle } from '../../components/LargeTitle';
import { StatTiles } from '../../components/StatTiles';
import { getEngine } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatBytes, formatFileName } from '../../utils/format';

const OUTCOME_STYLES = [
  { result: 'deleted', icon: 'check-circle-outline', tone: 'saving' },
  { result: 'declined', icon: 'information-outline', tone: 'action' },
  { result: 'blocked', icon: 'lock-outline', tone: 'caution' },
  { result: 'failed', icon: 'alert-circle-outline', tone: 'danger' },
] as const;

interface ReviewHeaderProps {
  review: Review;
  /** Of the deletion that was last requested on this screen. */
  outcomes: readonly DeletionOutcome[];
}

export function ReviewHeader({
  review: { totals, restoreAlerts },
  outcomes,
}: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);

  async function dismissRestoreAlerts(): Promise<void> {
    for (const { jobId } of restoreAlerts) {
      await getEngine().ledger.dismissEntry(jobId);
    }
  }

  return (
    <View style={styles.header}>
      <LargeTitle title={t('title')} subtitle={t('subtitle')} />
      {restoreAlerts.length > 0 && (
        <Banner
          icon="alert-octagon-outline"
          tone="danger"
          title={t('restore.title', { count: restoreAlerts.length })}
          message={t('restore.message', {
            count: restoreAlerts.length,
            names: restoreAlerts
              .map(({ original }) => formatFileName(original.fileName))
              .join(t('common:listSeparator')),
          })}
          actions={[
            { label: t('restore.dismiss'), onPress: () => runAction(dismissRestoreAlerts()) },
          ]}
        />
      )}
      {OUTCOME_STYLES.map(({ result, icon, tone }) => {
        const count = outcomes.filter((outcome) => outcome.result === result).length;
        return (
          count > 0 && (
            <Banner
              key={result}
              icon={icon}
              tone={tone}
              title={t(`outcomes.${result}`, { count })}
            />
          )
        );
      })}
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

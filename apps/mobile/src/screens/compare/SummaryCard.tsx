import { spacing, type Tone } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { describeLosses } from '../../utils/describe-losses';
import { formatBytes, formatPercent } from '../../utils/format';
import type { ComparedItem } from './compared-item';

/** Rounding must not claim that a copy is 100% smaller. */
const MAX_SAVED_FRACTION = 0.99;
/** The score is an estimate that saturates, and 100 would claim an identical picture. */
const MAX_SCORE = 99;

function SummaryLine({
  icon,
  tone,
  text,
}: {
  icon: IconName;
  tone: Tone;
  text: string;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={tone} size={16} />
      <AppText variant="caption" color={tone === 'caution' ? 'caution' : 'muted'}>
        {text}
      </AppText>
    </View>
  );
}

export function SummaryCard({ item }: { item: ComparedItem }): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const { kept, changed, quality, missedTargetBytes, missedTargetScore } = item.report;
  const savedBytes = item.bytes.original - item.bytes.copy;
  const savedFraction = Math.min(savedBytes / item.bytes.original, MAX_SAVED_FRACTION);
  const size = formatBytes(Math.abs(savedBytes));
  const sizeDifference = t(savedBytes > 0 ? 'summary.smaller' : 'summary.larger', { size });
  // `CopyWarning` reports this one.
  const losses = item.losses.filter((loss) => loss !== 'no-saving');
  const separator = t('common:listSeparator');
  const keptList = kept.map((property) => t(`common:properties.${property}`)).join(separator);
  const changedList = changed
    .map(({ from, to }) => t('summary.change', { from, to }))
    .join(separator);

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <AppText variant="heading">
          {savedBytes === 0 ? t('summary.sameSize') : sizeDifference}
        </AppText>
        {savedBytes > 0 && <Pill tone="saving" label={formatPercent(savedFraction)} />}
      </View>
      {losses.length > 0 && (
        <SummaryLine
          icon="alert-outline"
          tone="caution"
          text={t('summary.lost', { list: describeLosses(losses) })}
        />
      )}
      {missedTargetBytes !== null && (
        <SummaryLine
          icon="target"
          tone="caution"
          text={t('summary.missedSize', { size: formatBytes(missedTargetBytes) })}
        />
      )}
      {missedTargetScore !== null && (
        <SummaryLine icon="target" tone="caution" text={t('summary.missedScore')} />
      )}
      {kept.length > 0 && (
        <SummaryLine icon="check" tone="saving" text={t('summary.kept', { list: keptList })} />
      )}
      {changed.length > 0 && (
        <SummaryLine
          icon="swap-horizontal"
          tone="action"
          text={t('summary.changed', { list: changedList })}
        />
      )}
      {quality && (
        <SummaryLine
          icon="gauge"
          tone={quality.isLowQuality ? 'caution' : 'muted'}
          text={t('summary.quality', { score: Math.min(Math.floor(quality.meanScore), MAX_SCORE) })}
        />
      )}
      {item.readBack === 'verified' && (
        <SummaryLine icon="check-decagram" tone="saving" text={t('summary.verified')} />
      )}
      {(kept.includes('hdr') || losses.includes('hdr')) && (
        <SummaryLine icon="information-outline" tone="muted" text={t('summary.hdrNote')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xxs,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
});

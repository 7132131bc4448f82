import { MEDIA_KINDS, type SpaceSurvey, type SpaceUsage } from '@pare/contracts';
import { radius, spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useTheme } from '../../theme/theme';
import { formatBytes } from '../../utils/format';
import { StackedBar } from './StackedBar';

export function getSavingBytes(usage: SpaceUsage, includeFavorites: boolean): number {
  return usage.savingBytes + (includeFavorites ? usage.favoriteSavingBytes : 0);
}

interface UsageChartProps {
  survey: SpaceSurvey;
  includeFavorites: boolean;
}

export function UsageChart({ survey, includeFavorites }: UsageChartProps): ReactElement | null {
  const { t } = useTranslation('freeSpace');
  const { colors } = useTheme();
  const usages = MEDIA_KINDS.map((kind) => ({ kind, ...survey.usageByKind[kind] }))
    .filter((usage) => usage.bytes > 0)
    .sort((first, second) => second.bytes - first.bytes);
  if (usages.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel>{t('chart.title')}</SectionLabel>
      <Card>
        {usages.map((usage) => {
          const savingBytes = getSavingBytes(usage, includeFavorites);
          const texts = {
            kind: t(`chart.kinds.${usage.kind}`),
            size: formatBytes(usage.bytes),
            saving: formatBytes(savingBytes),
          };
          return (
            <View
              accessible
              key={usage.kind}
              role="img"
              aria-label={t('chart.rowLabel', texts)}
              style={styles.row}
            >
              <View style={styles.line}>
                <AppText variant="label">{texts.kind}</AppText>
                <AppText color="muted" style={styles.size}>
                  {texts.size}
                </AppText>
                {savingBytes > 0 && (
                  <AppText variant="captionStrong" color="saving">{`−${texts.saving}`}</AppText>
                )}
              </View>
              <StackedBar
                totalBytes={usages[0].bytes}
                segments={[
                  { color: 'outline', bytes: usage.bytes - savingBytes },
                  { color: 'saving', bytes: savingBytes },
                ]}
              />
            </View>
          );
        })}
        <View aria-hidden style={[styles.line, styles.legend]}>
          {(['outline', 'saving'] as const).map((color) => (
            <View key={color} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <AppText variant="caption" color="muted">
                {t(color === 'saving' ? 'amounts.couldBeFreed' : 'chart.stays')}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  size: { flexGrow: 1 },
  legend: { columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});

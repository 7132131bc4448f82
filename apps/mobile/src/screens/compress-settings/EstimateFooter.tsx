import type { SelectionEstimate } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FooterCard } from '../../components/FooterCard';
import { Pill } from '../../components/Pill';
import { formatBytes, formatPercent } from '../../utils/format';

interface EstimateFooterProps {
  estimate: SelectionEstimate;
  children: ReactNode;
}

export function EstimateFooter({ estimate, children }: EstimateFooterProps): ReactElement {
  const { t } = useTranslation(['compressSettings', 'common']);
  const { sourceBytes, outputBytes, isComplete } = estimate;
  const savedFraction = 1 - outputBytes / sourceBytes;
  return (
    <FooterCard>
      {sourceBytes > 0 && (
        <View aria-live="polite" style={styles.summary}>
          <AppText variant="heading">
            {t('common:sizeEstimate', {
              from: formatBytes(sourceBytes),
              to: formatBytes(outputBytes),
            })}
          </AppText>
          {savedFraction >= 0.01 ? (
            <Pill
              tone="saving"
              label={t('estimate.smaller', { percent: formatPercent(savedFraction) })}
            />
          ) : (
            <Pill tone="caution" label={t('common:noSaving')} />
          )}
        </View>
      )}
      {(!isComplete || sourceBytes === 0) && (
        <AppText variant="caption" color="muted">
          {t(isComplete ? 'estimate.nothingEligible' : 'estimate.incomplete')}
        </AppText>
      )}
      {children}
    </FooterCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

import { spacing } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppSlider } from '../../components/AppSlider';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { formatBytes } from '../../utils/format';

interface AmountCardProps {
  amounts: readonly number[];
  selectedIndex: number;
  onChange: (bytes: number) => void;
  children: ReactNode;
}

export function AmountCard({
  amounts,
  selectedIndex,
  onChange,
  children,
}: AmountCardProps): ReactElement {
  const { t } = useTranslation('freeSpace');
  const lastIndex = amounts.length - 1;
  const amountText = formatBytes(amounts[selectedIndex]);
  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          isFilled
          icon="minus"
          label={t('amount.less')}
          isDisabled={selectedIndex === 0}
          onPress={() => onChange(amounts[selectedIndex - 1])}
        />
        <View aria-live="polite" style={styles.amount}>
          <AppText variant="largeTitle" style={styles.text}>
            {amountText}
          </AppText>
          <AppText variant="caption" color="muted" style={styles.text}>
            {t(selectedIndex === lastIndex ? 'amount.everything' : 'amount.outOf', {
              size: formatBytes(amounts[lastIndex]),
            })}
          </AppText>
        </View>
        <IconButton
          isFilled
          icon="plus"
          label={t('amount.more')}
          isDisabled={selectedIndex === lastIndex}
          onPress={() => onChange(amounts[selectedIndex + 1])}
        />
      </View>
      {lastIndex > 0 && (
        <AppSlider
          label={t('amount.title')}
          index={selectedIndex}
          lastIndex={lastIndex}
          valueText={amountText}
          onChange={(index) => onChange(amounts[index])}
          style={styles.slider}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { flex: 1, alignItems: 'center' },
  text: { textAlign: 'center' },
  slider: { marginVertical: -spacing.xs },
});

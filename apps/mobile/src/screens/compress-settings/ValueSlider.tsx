import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppSlider } from '../../components/AppSlider';
import { AppText } from '../../components/AppText';
import { pageStyles } from '../../components/Screen';

interface ValueSliderProps {
  label: string;
  range: { min: number; max: number };
  step: number;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function ValueSlider({
  label,
  range,
  step,
  value,
  valueText,
  onChange,
}: ValueSliderProps): ReactElement {
  const toIndex = (position: number): number => Math.round((position - range.min) / step);
  // Rounded, because 0.1 + 12 * 0.05 is 0.7000000000000001.
  const toValue = (index: number): number => Number((range.min + index * step).toFixed(2));

  return (
    <View style={styles.row}>
      <AppSlider
        label={label}
        index={toIndex(value)}
        lastIndex={toIndex(range.max)}
        valueText={valueText}
        onChange={(index) => onChange(toValue(index))}
        style={pageStyles.fill}
      />
      <AppText aria-hidden variant="title" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { minWidth: 48, flexShrink: 0, textAlign: 'right' },
});

import { sizes, spacing } from '@pare/design-tokens';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/theme';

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
  const { colors } = useTheme();

  function handleValueChange(rawValue: number): void {
    // The native sliders report single-precision floats, such as 0.699999988.
    const roundedValue = Number(rawValue.toFixed(2));
    if (roundedValue !== value) {
      onChange(roundedValue);
    }
  }

  return (
    <View style={styles.row}>
      <Slider
        accessibilityLabel={label}
        aria-valuenow={value}
        aria-valuetext={valueText}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        value={value}
        onValueChange={handleValueChange}
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.action}
        style={styles.slider}
      />
      <AppText aria-hidden variant="title" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: 48, flexShrink: 0, textAlign: 'right' },
});

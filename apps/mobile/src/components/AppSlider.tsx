import { sizes } from '@pare/design-tokens';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { getSliderProps } from './slider-props';

interface AppSliderProps {
  label: string;
  /** From 0 to `lastIndex`. Whole numbers, because the native sliders have single precision. */
  index: number;
  lastIndex: number;
  valueText: string;
  onChange: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** A screen reader hears `valueText`, where a native slider would say a percentage of its track. */
export function AppSlider({
  label,
  index,
  lastIndex,
  valueText,
  onChange,
  style,
}: AppSliderProps): ReactElement {
  const { colors } = useTheme();

  function handleChange(value: number): void {
    const nextIndex = Math.round(value);
    if (nextIndex !== index) {
      onChange(nextIndex);
    }
  }

  const sliderProps = getSliderProps({
    label,
    valueText,
    value: index,
    max: lastIndex,
    step: 1,
    onChange: handleChange,
  });
  return (
    <View {...sliderProps} style={style}>
      <View aria-hidden>
        <Slider
          tapToSeek
          maximumValue={lastIndex}
          step={1}
          value={index}
          onValueChange={handleChange}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.action}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});

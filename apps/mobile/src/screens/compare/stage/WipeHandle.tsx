import { radius, sizes } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/theme';
import { formatPercent } from '../../../utils/format';
import { getSliderProps } from '../../../components/slider-props';
import { useWorkletValue } from '../../../hooks/use-worklet-value';

const STEP_COUNT = 10;

interface WipeHandleProps {
  wipeFraction: SharedValue<number>;
  stageWidth: number;
}

export function WipeHandle({ wipeFraction, stageWidth }: WipeHandleProps): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const stepIndex = useWorkletValue(() => {
    'worklet';
    return Math.round(wipeFraction.get() * STEP_COUNT);
  }, STEP_COUNT / 2);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: wipeFraction.get() * stageWidth }],
  }));
  const sliderProps = getSliderProps({
    label: t('stage.wipe'),
    valueText: t('stage.wipeValue', { percent: formatPercent(stepIndex / STEP_COUNT) }),
    value: stepIndex,
    max: STEP_COUNT,
    step: 1,
    onChange: (nextIndex) => wipeFraction.set(nextIndex / STEP_COUNT),
  });

  return (
    <Animated.View {...sliderProps} style={[styles.handle, positionStyle]}>
      <View style={styles.line} />
      <View style={styles.thumb}>
        <Icon name="unfold-more-vertical" color="backdrop" />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.onFill,
    boxShadow: elevation.control,
  },
  thumb: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
    boxShadow: elevation.control,
  },
}));

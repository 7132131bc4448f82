import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type { ViewMode } from '../sides';
import type { PaneLayout } from '../../../components/zoom/zoom-geometry';

interface WipeClipProps {
  mode: ViewMode;
  layout: PaneLayout;
  wipeFraction: SharedValue<number>;
  children: ReactNode;
}

/**
 * Clips the copy's pane from the left, outside the zoom transform. The clipping view moves right
 * and its content moves back by as much, which needs no layout pass.
 */
export function WipeClip({ mode, layout, wipeFraction, children }: WipeClipProps): ReactElement {
  const { pane, pixelRatio, copyPaneLeft } = layout;
  const clippedWidth = useDerivedValue(() => {
    const fraction = { original: 1, copy: 0, split: 0, wipe: wipeFraction.get() }[mode];
    // A fraction of a pixel could resample the copy and make it look softer than the original.
    return Math.round(fraction * pane.width * pixelRatio) / pixelRatio;
  });
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: clippedWidth.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -clippedWidth.get() }],
  }));
  return (
    <Animated.View testID="wipe-clip" style={[styles.clip, { left: copyPaneLeft }, clipStyle]}>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, overflow: 'hidden' },
});

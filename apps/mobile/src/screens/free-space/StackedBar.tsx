import { type Palette, radius } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';

interface StackedBarProps {
  segments: readonly { color: keyof Palette; bytes: number }[];
  /** The bytes that fill the bar. */
  totalBytes: number;
}

/** Decorative: the text beside it states the same figures. */
export function StackedBar({ segments, totalBytes }: StackedBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.tile }]}>
      {segments.map(({ color, bytes }) => (
        <View
          key={color}
          style={{
            width: `${(100 * Math.max(0, bytes)) / totalBytes}%`,
            backgroundColor: colors[color],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
});

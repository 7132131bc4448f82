import { sizes, spacing } from '@pare/design-tokens';
import { type ReactElement, type ReactNode, useId } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

/** The page background, with its content clear of the system's bars. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  const padding = {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[pageStyles.fill, { backgroundColor: colors.page }]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={colors.pageWarm} />
            <Stop offset="0.35" stopColor={colors.page} />
            <Stop offset="0.72" stopColor={colors.pageCool} />
            <Stop offset="1" stopColor={colors.pageFresh} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[pageStyles.fill, padding]}>{children}</View>
    </View>
  );
}

const column = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The page's side margins, and its width on a tablet. */
  column,
  /** For a `ScrollView`'s `contentContainerStyle`. */
  scrollContent: { ...column, gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xl },
  /** For a list's `contentContainerStyle`. */
  listContent: { ...column, flexGrow: 1, paddingTop: spacing.md, paddingBottom: spacing.xl },
});

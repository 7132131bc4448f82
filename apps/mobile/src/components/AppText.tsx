import { type Palette, textStyles, type TextVariant } from '@pare/design-tokens';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../theme/theme';

const MAX_PINNED_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits text scaling in a bar that does not scroll, which could otherwise fill the screen. */
export function PinnedContent({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[styles.base, styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  ...textStyles,
});

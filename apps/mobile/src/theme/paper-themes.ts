import { type ColorScheme, fontFamilies, palettes } from '@pare/design-tokens';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  const inverseColors = palettes[scheme === 'dark' ? 'light' : 'dark'];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.action,
      onPrimary: colors.card,
      primaryContainer: colors.actionTint,
      onPrimaryContainer: colors.action,
      secondary: colors.action,
      onSecondary: colors.card,
      secondaryContainer: colors.actionTint,
      onSecondaryContainer: colors.action,
      background: colors.card,
      onBackground: colors.ink,
      surface: colors.card,
      onSurface: colors.ink,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      inverseSurface: inverseColors.card,
      inverseOnSurface: inverseColors.ink,
      inversePrimary: inverseColors.action,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export const paperThemes: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme('light'),
  dark: createPaperTheme('dark'),
};

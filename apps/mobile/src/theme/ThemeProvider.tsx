import type { ColorScheme } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { paperThemes } from './paper-themes';
import { ThemeContext, themes } from './theme';

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={themes[scheme]}>
      <PaperThemeProvider theme={paperThemes[scheme]}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

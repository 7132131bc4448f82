import type { ColorScheme } from './colors';

/** Values for the `boxShadow` style. */
export interface Elevation {
  card: string;
  control: string;
}

export const elevations: Record<ColorScheme, Elevation> = {
  light: {
    card: '0 10px 30px rgba(64, 96, 144, 0.10)',
    control: '0 2px 8px rgba(64, 96, 144, 0.14)',
  },
  dark: {
    card: '0 10px 30px rgba(0, 0, 0, 0.22)',
    control: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
};

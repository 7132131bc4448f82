import { type Color, parseColor } from './canvas';

export interface Lighting {
  /** From the horizon up. The first is also the colour of haze. */
  skyColors: Color[];
  /** Lit, then shaded. */
  cloudColors: Color[];
  sunColor: Color;
  ambientColor: Color;
  /** The tangent of the sun's angle above the horizon. */
  sunElevation: number;
  nightSky?: 'stars' | 'aurora';
}

const NIGHT = {
  skyColors: ['#56679c', '#1d2c5c', '#070c24'].map(parseColor),
  cloudColors: ['#e6cfe0', '#5a56a8'].map(parseColor),
  sunColor: parseColor('#4f6396'),
  ambientColor: parseColor('#252f52'),
  sunElevation: 0.5,
};

export const LIGHTINGS = {
  dawn: {
    skyColors: ['#fbd9c4', '#dbb0c6', '#6f8cc9'].map(parseColor),
    cloudColors: ['#ffe0cf', '#a996bb'].map(parseColor),
    sunColor: parseColor('#ffac80'),
    ambientColor: parseColor('#7076a3'),
    sunElevation: 0.1,
  },
  noon: {
    skyColors: ['#cfe5f5', '#74b1e8', '#2466c2'].map(parseColor),
    cloudColors: ['#ffffff', '#bccbe0'].map(parseColor),
    sunColor: parseColor('#d9c6a0'),
    ambientColor: parseColor('#6c84a6'),
    sunElevation: 0.85,
  },
  golden: {
    skyColors: ['#fbdfae', '#a9c6cf', '#3f7fb8'].map(parseColor),
    cloudColors: ['#fff0d2', '#b0a5ac'].map(parseColor),
    sunColor: parseColor('#ffc378'),
    ambientColor: parseColor('#5f708f'),
    sunElevation: 0.3,
  },
  sunset: {
    skyColors: ['#ffab5c', '#dc6a6e', '#3d3f85'].map(parseColor),
    cloudColors: ['#ffab70', '#6b4573'].map(parseColor),
    sunColor: parseColor('#ff9048'),
    ambientColor: parseColor('#594a75'),
    sunElevation: 0.07,
  },
  dusk: {
    skyColors: ['#eda592', '#6a69b0', '#15265e'].map(parseColor),
    cloudColors: ['#e796a8', '#393f7c'].map(parseColor),
    sunColor: parseColor('#a8626e'),
    ambientColor: parseColor('#414a80'),
    sunElevation: -0.05,
  },
  night: { ...NIGHT, nightSky: 'stars' },
  aurora: {
    ...NIGHT,
    skyColors: ['#2f7480', '#0f3050', '#060c22'].map(parseColor),
    cloudColors: ['#55f5a8', '#7a4fd0'].map(parseColor),
    sunColor: parseColor('#3c7a78'),
    nightSky: 'aurora',
  },
} satisfies Record<string, Lighting>;

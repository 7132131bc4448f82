import { palettes } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

const { actionFill, onFill, saving } = palettes.dark;

/** The drawing in `assets/logo.svg`: a pear with one half pared down. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={actionFill} />
      <Path
        d="M46.5 27C40 27.6 37.5 33 36.5 39C35.5 45.5 26 50 26 61.5C26 73 35 79.5 46.5 80Z"
        fill={onFill}
      />
      <Path
        d="M49.5 27C56 27.6 58.5 33 59.5 39C60.5 45.5 70 50 70 61.5C70 73 61 79.5 49.5 80Z"
        fill={onFill}
        fillOpacity={0.35}
      />
      <Path
        d="M49.5 46C53.7 46.4 55.3 49.8 55.9 53.7C56.6 57.9 62.6 60.8 62.6 68.1C62.6 75.5 56.9 79.7 49.5 80Z"
        fill={onFill}
      />
      <Path d="M48.5 24C48.5 17.5 53.5 14 61 14C61 20.5 56 24 48.5 24Z" fill={saving} />
    </Svg>
  );
}

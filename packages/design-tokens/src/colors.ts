export type ColorScheme = 'light' | 'dark';

const light = {
  page: '#F5F8FC',
  pageWarm: '#FFFBF6',
  pageCool: '#EAF3FE',
  pageFresh: '#ECF6EA',
  card: '#FDFEFF',
  cardBorder: '#FFFFFF',
  tabBar: '#F5F9FF',
  tile: '#F0F4FA',
  track: '#E4ECF7',
  raised: '#FFFFFF',
  divider: '#E7ECF3',
  outline: '#CBD5E2',
  ink: '#15202E',
  muted: '#566273',
  mutedTint: '#E9EEF5',
  action: '#0F68C4',
  actionTint: '#E4F0FE',
  actionFill: '#0F68C4',
  saving: '#12753F',
  savingTint: '#DDF5E5',
  caution: '#8A5A0B',
  cautionTint: '#FDF0D2',
  danger: '#BE2F2F',
  dangerTint: '#FDE8E6',
  dangerFill: '#BE2F2F',
  onFill: '#FFFFFF',
  /** Behind text on a photo. Dark enough for `onFill` to keep 4.5:1 over pure white. */
  scrim: 'rgba(13, 19, 27, 0.68)',
  backdrop: '#0D131B',
};

export type Palette = Record<keyof typeof light, string>;

const dark: Palette = {
  ...light,
  page: '#0D131B',
  pageWarm: '#14161D',
  pageCool: '#0D1724',
  pageFresh: '#0E191A',
  card: '#17212C',
  cardBorder: '#232F3D',
  tabBar: '#17212C',
  tile: '#1F2B39',
  track: '#1F2B39',
  raised: '#2F3F52',
  divider: '#253241',
  outline: '#3D4C5F',
  ink: '#EDF2F8',
  muted: '#A3B0C1',
  mutedTint: '#253241',
  action: '#7DB8FA',
  actionTint: '#16314F',
  saving: '#68D698',
  savingTint: '#143525',
  caution: '#F0C269',
  cautionTint: '#3A2E13',
  danger: '#FF9B94',
  dangerTint: '#431F20',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

export const TONES = ['muted', 'action', 'saving', 'caution', 'danger'] as const;

/** A meaning with a text colour (`palette[tone]`) and a background (``palette[`${tone}Tint`]``). */
export type Tone = (typeof TONES)[number];

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 10, control: 14, card: 18, bar: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  iconTile: 36,
  thumbnail: 48,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
} as const;

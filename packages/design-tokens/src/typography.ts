/** PostScript names, which equal the file names, so that iOS and Android resolve them alike. */
export const fontFamilies = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
} as const;

export const textStyles = {
  largeTitle: { fontFamily: fontFamilies.semibold, fontSize: 28, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 20, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15 },
  control: { fontFamily: fontFamilies.medium, fontSize: 14 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12 },
} as const;

export type TextVariant = keyof typeof textStyles;

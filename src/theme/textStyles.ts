export const fonts = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const textStyles = {
  hero: { fontFamily: fonts.light, fontSize: 46, lineHeight: 50, letterSpacing: -2 },
  display: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 38, letterSpacing: -1.3 },
  statement: { fontFamily: fonts.light, fontSize: 26, lineHeight: 32, letterSpacing: -0.9 },
  lead: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 29, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.45 },
  reading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 27, letterSpacing: -0.25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.2 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  tiny: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

export type FontWeight = keyof typeof fonts;
export type TextVariant = keyof typeof textStyles;

import type { TextStyle } from 'react-native';

/** Each weight is a separate font file, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  headline: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  figure: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import type { TextStyle } from 'react-native';

/** One family per weight: Android finds a font by its file name, iOS by its PostScript name. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 41, letterSpacing: -0.9 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  tag: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
};

/** The limit for text pinned to the screen or to other text, which it would otherwise crowd out. */
export const pinnedTextScale = 1.3;

/** Text follows the phone's setting up to 200%. Headings stop before a long word outgrows 320 pt. */
export function largestScale(variant: TextVariant): number {
  return HEADING_SCALES[variant] ?? 2;
}

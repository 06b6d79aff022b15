import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONTS;

function buildTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing: number,
) {
  return {
    fontSize,
    lineHeight,
    fontFamily: FONTS[weight],
    letterSpacing,
  } satisfies TextStyle;
}

export const typography = {
  timer: buildTextStyle(68, 72, 'semibold', -2.5),
  display: buildTextStyle(36, 42, 'bold', -1.2),
  titleLarge: buildTextStyle(30, 36, 'bold', -0.8),
  title: buildTextStyle(22, 28, 'bold', -0.5),
  transcript: buildTextStyle(20, 30, 'regular', -0.3),
  headline: buildTextStyle(17, 22, 'semibold', -0.3),
  body: buildTextStyle(16, 23, 'regular', -0.15),
  bodyStrong: buildTextStyle(16, 22, 'semibold', -0.2),
  subhead: buildTextStyle(14, 20, 'regular', -0.1),
  label: buildTextStyle(14, 20, 'semibold', -0.1),
  caption: buildTextStyle(13, 18, 'medium', 0),
  captionSmall: buildTextStyle(12, 16, 'semibold', 0),
};

export type TextVariant = keyof typeof typography;

/** The largest system text scale for text that cannot wrap. */
export const COMPACT_FONT_SCALE = 1.3;

/** The largest system text scale for text that wraps but does not scroll away. */
export const PINNED_FONT_SCALE = 1.6;

import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  FONTS,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../utils/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Digits of equal width, for timers, distances and amounts. */
  isTabular?: boolean;
}

// Large styles scale less, so that headings keep their order of size.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: COMPACT_FONT_SCALE,
  display: COMPACT_FONT_SCALE,
  titleLarge: COMPACT_FONT_SCALE,
  title: 1.6,
};

export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        weight && styles[weight],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

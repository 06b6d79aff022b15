import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  FONTS,
  typography,
  useTheme,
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
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

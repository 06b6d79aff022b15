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

const CAPPED_VARIANTS: TextVariant[] = ['timer', 'display', 'titleLarge'];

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
      maxFontSizeMultiplier={
        CAPPED_VARIANTS.includes(variant) ? COMPACT_FONT_SCALE : 2
      }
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

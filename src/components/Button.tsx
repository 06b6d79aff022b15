import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../utils/theme';
import AppText from './AppText';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

interface Palette {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'primary', fill: 'primaryTint' },
  outline: { text: 'primary', fill: 'surface', border: 'border' },
  text: { text: 'primary' },
  destructive: { text: 'onPrimary', fill: 'danger' },
  accent: { text: 'onAccent', fill: 'accent' },
} satisfies Record<string, Palette>;
const DISABLED_PALETTE: Palette = { text: 'textDisabled', border: 'border' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof PALETTES;
  size?: 'large' | 'regular' | 'compact' | 'small';
  icon?: IconSource;
  isIconFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a ButtonRow with the other buttons. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconFilled,
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, fill, border }: Palette = isDisabled
    ? DISABLED_PALETTE
    : PALETTES[variant];
  const paletteStyle = {
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : 'transparent',
  };
  const iconSize = { large: 24, regular: 20, compact: 20, small: 16 }[size];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      pressedStyle={
        variant === 'primary'
          ? { backgroundColor: colors.primaryPressed }
          : undefined
      }
      style={[
        styles.button,
        styles[size],
        paletteStyle,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && (
          <Icon
            source={icon}
            color={text}
            size={iconSize}
            isFilled={isIconFilled}
          />
        )
      )}
      <AppText
        variant={
          size === 'small'
            ? 'label'
            : size === 'compact'
            ? 'bodyStrong'
            : 'headline'
        }
        color={text}
        isCentered
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  large: { minHeight: 68, borderRadius: radius.xl },
  regular: { minHeight: 56 },
  compact: { minHeight: 48 },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    gap: 6,
    paddingHorizontal: 14,
  },
  flexible: { flexGrow: 1, minWidth: '40%' },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 20, lineHeight: 26 },
});

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName } from '../utils/theme';
import AppText from './AppText';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

export interface LinkButtonProps {
  label: string;
  onPress(): void;
  icon?: IconSource;
  color?: ColorName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function LinkButton({
  label,
  onPress,
  icon,
  color = 'primary',
  accessibilityLabel,
  style,
}: LinkButtonProps) {
  return (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel ?? label}
      style={[styles.link, style]}
    >
      {icon && <Icon source={icon} color={color} size={16} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});

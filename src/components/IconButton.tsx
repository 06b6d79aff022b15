import { createStyles, MIN_TOUCH_SIZE, radius } from '../utils/theme';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress(): void;
  variant?: 'outline' | 'muted' | 'plain' | 'emphasis';
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const enabledColor = variant === 'emphasis' ? 'onEmphasis' : 'textPrimary';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon source={icon} color={isDisabled ? 'textDisabled' : enabledColor} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  emphasis: { backgroundColor: colors.borderEmphasis },
  plain: {},
}));

import { useServices } from '../hooks/useServices';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../utils/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  count?: number;
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
}

export default function Chip({
  label,
  onPress,
  isSelected = false,
  count,
  role = 'radio',
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant="label"
        color={isSelected ? 'onPrimary' : 'textPrimary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText
          variant="subhead"
          weight="medium"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
        >
          {count.toLocaleString('en-US')}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));

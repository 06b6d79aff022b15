import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { TEXT } from '../../constant/text';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles, radius, spacing } from '../../utils/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

const STEPS = [1, 2];

interface OnboardingHeaderProps {
  step: number;
  onBack?(): void;
}

export default function OnboardingHeader({
  step,
  onBack,
}: OnboardingHeaderProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={TEXT.common.back}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.bars}>
        {STEPS.map(barStep => (
          <View
            key={barStep}
            style={[styles.bar, barStep <= step && styles.filledBar]}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {TEXT.auth.onboarding.formatStep(step, STEPS.length)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
  },
  bars: { flex: 1, flexDirection: 'row', gap: 6 },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  filledBar: { backgroundColor: colors.primary },
}));

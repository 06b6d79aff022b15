import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../utils/theme';

interface StepperProps {
  value: number;
  onChange(value: number): void;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue(value: number): string;
  decreaseLabel: string;
  increaseLabel: string;
}

export default function Stepper({
  value,
  onChange,
  minimum,
  maximum,
  step = 1,
  formatValue,
  decreaseLabel,
  increaseLabel,
}: StepperProps) {
  const { haptics } = useServices();
  function changeValue(difference: number) {
    haptics.trigger('selection');
    onChange(Math.min(maximum, Math.max(minimum, value + difference)));
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={decreaseLabel}
        variant="muted"
        isDisabled={value <= minimum}
        onPress={() => changeValue(-step)}
      />
      <AppText
        variant="bodyStrong"
        aria-live="polite"
        isCentered
        isTabular
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        label={increaseLabel}
        variant="muted"
        isDisabled={value >= maximum}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 72, paddingHorizontal: spacing.sm },
});

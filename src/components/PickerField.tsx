import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Field, { useFieldStyles, type FieldProps } from './Field';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string;
  icon?: IconSource;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export default function PickerField({
  value,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value}`}
        onPress={onPress}
        style={[fieldStyles.box, !!fieldProps.error && fieldStyles.invalid]}
      >
        {icon && <Icon source={icon} />}
        <AppText style={styles.value}>{value}</AppText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });

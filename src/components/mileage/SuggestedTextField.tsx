import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ButtonRow, Chip, FormTextField } from '..';
import { spacing } from '../../utils/theme';

interface SuggestedTextFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  help?: string;
  suggestions: readonly string[];
}

/** A text field with chips that fill it in one tap. */
export default function SuggestedTextField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: SuggestedTextFieldProps<Values, Output>) {
  const { control, name } = fieldProps;
  const { field } = useController({ control, name });
  return (
    <View style={styles.container}>
      <FormTextField {...fieldProps} returnKeyType="done" />
      <ButtonRow>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={field.value === suggestion}
            onPress={() => field.onChange(suggestion)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });

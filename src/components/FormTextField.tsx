import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form, which focuses the first invalid field on submit. */
export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      error={fieldState.error?.message ?? fieldProps.error}
    />
  );
}

import Calendar from 'lucide-react-native/icons/calendar';
import { useController, type Control } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { TextField } from '../../../components';
import { TEXT } from '../../../constant/text';
import {
  computeAge,
  formatBirthDateInput,
  insertDateSlashes,
  parseBirthDate,
} from '../../../domain/birthDate';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { formatLongDate } from '../../../utils/format';
import type { PatientFormOutput, PatientFormValues } from './patientSchema';

// Each platform's numeric keyboard that also has a slash.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

interface BirthDateFieldProps extends Omit<TextInputProps, 'style'> {
  control: Control<PatientFormValues, unknown, PatientFormOutput>;
}

/** Shows how the typed date was read, with the age. */
export default function BirthDateField({
  control,
  ...inputProps
}: BirthDateFieldProps) {
  const today = useCurrentDate();
  const { field, fieldState } = useController({ control, name: 'dob' });
  const { date } = parseBirthDate(field.value, today);
  return (
    <TextField
      {...inputProps}
      ref={field.ref}
      label={TEXT.patients.fields.dob}
      icon={Calendar}
      placeholder={TEXT.patients.form.dobPlaceholder}
      keyboardType={KEYBOARD_TYPE}
      value={field.value}
      onChangeText={text =>
        field.onChange(
          text.startsWith(field.value) ? insertDateSlashes(text) : text,
        )
      }
      onBlur={() => {
        if (date) {
          field.onChange(formatBirthDateInput(date));
        }
        field.onBlur();
      }}
      error={fieldState.error?.message}
      help={
        date &&
        `${formatLongDate(date)} · ${TEXT.patients.formatAge(
          computeAge(date, today, 'months'),
        )}`
      }
    />
  );
}

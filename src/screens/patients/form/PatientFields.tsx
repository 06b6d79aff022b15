import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { FormTextField } from '../../../components';
import AddressCheck from '../../../components/map/AddressCheck';
import { TEXT } from '../../../constant/text';
import { formatPhone } from '../../../domain/phone';
import { useColumnStyle } from '../../../hooks/useColumnStyle';
import { useSetting } from '../../../hooks/useSession';
import { spacing } from '../../../utils/theme';
import BirthDateField from './BirthDateField';
import type { PatientFormOutput, PatientFormValues } from './patientSchema';

type FieldName = keyof typeof TEXT.patients.fields;

interface PatientFieldsProps {
  form: UseFormReturn<PatientFormValues, unknown, PatientFormOutput>;
}

function TypedAddressCheck({ form }: PatientFieldsProps) {
  const address = useWatch({ control: form.control, name: 'address' });
  return <AddressCheck address={address} />;
}

export default function PatientFields({ form }: PatientFieldsProps) {
  const { control, getValues, setFocus, setValue } = form;
  const isBillingEnabled = useSetting('billingEnabled');

  function buildInputProps(nextName?: FieldName) {
    return {
      // Autofill would offer the clinician's own details, and keyboards would learn the patient's.
      autoComplete: 'off',
      autoCorrect: false,
      ...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }),
    } satisfies TextInputProps;
  }

  function buildFieldProps(name: FieldName, nextName?: FieldName) {
    const label = TEXT.patients.fields[name];
    return { control, name, label, ...buildInputProps(nextName) };
  }

  const halfColumn = useColumnStyle(130);
  const phoneColumn = useColumnStyle(160);
  return (
    <>
      <View style={styles.pair}>
        <FormTextField
          {...buildFieldProps('firstName', 'lastName')}
          autoCapitalize="words"
          style={halfColumn}
        />
        <FormTextField
          {...buildFieldProps('lastName', 'dob')}
          autoCapitalize="words"
          style={halfColumn}
        />
      </View>
      <BirthDateField control={control} {...buildInputProps('diagnosis')} />
      <FormTextField {...buildFieldProps('diagnosis', 'address')} />
      <View style={styles.address}>
        <FormTextField
          {...buildFieldProps('address', 'phone')}
          icon={MapPin}
          placeholder={TEXT.patients.form.addressPlaceholder}
          autoCapitalize="words"
        />
        <TypedAddressCheck form={form} />
      </View>
      <View style={styles.pair}>
        <FormTextField
          {...buildFieldProps('phone', 'mrn')}
          isOptional
          keyboardType="phone-pad"
          onBlur={() => setValue('phone', formatPhone(getValues('phone')))}
          style={phoneColumn}
        />
        <FormTextField
          {...buildFieldProps('mrn', 'precautions')}
          isOptional
          autoCapitalize="characters"
          style={halfColumn}
        />
      </View>
      <FormTextField
        {...buildFieldProps('precautions')}
        isOptional
        multiline
        placeholder={TEXT.patients.form.precautionsPlaceholder}
      />
      {isBillingEnabled && (
        <FormTextField
          {...buildFieldProps('payer')}
          isOptional
          autoCapitalize="words"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  address: { gap: 6 },
});

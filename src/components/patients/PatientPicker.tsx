import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import { createId } from '../../domain/ids';
import { formatPatientName } from '../../domain/names';
import { useRecord } from '../../hooks/useLocalQuery';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import BottomSheet from '../BottomSheet';
import Field, { useFieldStyles } from '../Field';
import Icon from '../Icon';
import Touchable from '../Touchable';
import PatientChooser from './PatientChooser';

interface PatientPickerProps {
  /** Empty, null or undefined while no patient is chosen. */
  patientId: string | null | undefined;
  onChange(patientId: string): void;
  error?: string;
}

/** A form field that opens the caseload search. A patient added from there becomes its value. */
export default function PatientPicker({
  patientId,
  onChange,
  error,
}: PatientPickerProps) {
  const fieldStyles = useFieldStyles();
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const [isOpen, setIsOpen] = useState(false);
  const [newPatientId, setNewPatientId] = useState<string>();
  const patient = useRecord('patient', patientId ?? undefined).data;
  const addedPatientId = useRecord('patient', newPatientId).data?.id;
  const selectAddedPatient = useEffectEvent(onChange);

  useEffect(() => {
    if (addedPatientId) {
      selectAddedPatient(addedPatientId);
    }
  }, [addedPatientId]);

  function closeSheet() {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  function openPatientForm() {
    const id = createId();
    closeSheet();
    setNewPatientId(id);
    runGated(() => navigation.navigate('PatientForm', { newPatientId: id }));
  }

  const { label, title } = TEXT.patients.picker;
  const name = patient && formatPatientName(patient);
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${name ?? title}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.box, !!error && fieldStyles.invalid]}
      >
        {name && <Avatar name={name} size={40} />}
        <View style={styles.value}>
          {name ? (
            <AppText variant="bodyStrong">{name}</AppText>
          ) : (
            <AppText color="textSecondary">{title}</AppText>
          )}
          {patient?.address ? (
            <AppText variant="subhead" color="textSecondary" numberOfLines={1}>
              {patient.address}
            </AppText>
          ) : null}
        </View>
        <Icon source={ChevronsUpDown} />
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        isFullHeight
      >
        <PatientChooser
          selectedId={patientId}
          onChoose={id => {
            onChange(id);
            closeSheet();
          }}
          onAdd={openPatientForm}
        />
      </BottomSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 64, paddingVertical: spacing.sm },
  value: { flex: 1 },
});

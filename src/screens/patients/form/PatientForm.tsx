import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  createPatient,
  updatePatient,
} from '../../../actions/patients/patientActions';
import {
  ActionBar,
  Button,
  ScreenScroll,
  showToast,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { findLikelyDuplicates } from '../../../database/patientRepository';
import { isLikelyDuplicate } from '../../../domain/duplicatePatients';
import { createId } from '../../../domain/ids';
import { formatPatientName } from '../../../domain/names';
import type { Patient } from '../../../domain/records';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSession, useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../utils/theme';
import SharingSwitch from '../SharingSwitch';
import DuplicateSheet from './DuplicateSheet';
import PatientFields from './PatientFields';
import {
  buildFormValues,
  buildPatientSchema,
  type PatientFormOutput,
} from './patientSchema';

interface PatientFormProps {
  /** Null for a new patient. */
  patient: Patient | null;
  newPatientId?: string;
}

export default function PatientForm({
  patient,
  newPatientId,
}: PatientFormProps) {
  const session = useSession();
  const { orgId } = useUser();
  const navigation = useAppNavigation();
  const today = useCurrentDate();
  const [original] = useState(patient);
  const [id] = useState(() => patient?.id ?? newPatientId ?? createId());
  const [duplicates, setDuplicates] = useState<Patient[]>([]);
  const form = useAppForm({
    defaultValues: buildFormValues(original),
    resolver: zodResolver(buildPatientSchema(today, original?.phone)),
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(
    form.formState.isDirty,
  );
  const text = TEXT.patients.form;
  const openChart = (patientId: string) =>
    navigation.push('PatientChart', { patientId });

  async function savePatient({ isShared, ...details }: PatientFormOutput) {
    if (original) {
      await updatePatient(session, original, details);
      showToast({ message: text.saved });
    } else {
      await createPatient(session, {
        ...details,
        id,
        orgId: isShared ? orgId : null,
      });
      showToast({ message: text.formatAdded(formatPatientName(details)) });
    }
    allowLeaving();
    navigation.goBack();
  }

  async function saveUnlessDuplicate(output: PatientFormOutput) {
    Keyboard.dismiss();
    const matches = await findLikelyDuplicates(session.database, {
      ...output,
      id,
    });
    // A resemblance that the stored chart already had has been confirmed before.
    const newMatches = matches.filter(
      match => !original || !isLikelyDuplicate(original, match),
    );
    if (newMatches.length > 0) {
      setDuplicates(newMatches);
    } else {
      await savePatient(output);
    }
  }

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(saveUnlessDuplicate),
  );

  return (
    <>
      <ScreenScroll gap={spacing.lg}>
        <PatientFields form={form} />
        {orgId && !original && (
          <Controller
            control={form.control}
            name="isShared"
            render={({ field }) => (
              <SharingSwitch isShared={field.value} onChange={field.onChange} />
            )}
          />
        )}
      </ScreenScroll>
      <ActionBar>
        <Button label={text.save} isLoading={isSaving} onPress={submitForm} />
      </ActionBar>
      <DuplicateSheet
        duplicates={duplicates}
        onClose={() => setDuplicates([])}
        onConfirm={form.handleSubmit(savePatient)}
        onOpenChart={openChart}
      />
      {discardSheet}
    </>
  );
}

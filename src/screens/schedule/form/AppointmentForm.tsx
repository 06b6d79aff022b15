import { zodResolver } from '@hookform/resolvers/zod';
import moment from 'moment';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import {
  createAppointments,
  editAppointment,
  type SeriesScope,
} from '../../../actions/schedule/appointmentActions';
import {
  ActionBar,
  Button,
  ScreenScroll,
  showToast,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { listFollowingAppointments } from '../../../database/appointmentRepository';
import { listSeriesDates } from '../../../domain/appointments';
import type { Appointment } from '../../../domain/records';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../utils/theme';
import SeriesScopeSheet from '../SeriesScopeSheet';
import { useUndoToast } from '../useUndoToast';
import AppointmentFields from './AppointmentFields';
import { appointmentSchema, type AppointmentValues } from './appointmentSchema';

export interface AppointmentFormProps {
  /** Null for a new visit. */
  appointment: Appointment | null;
  defaultValues: AppointmentValues;
}

export default function AppointmentForm({
  appointment,
  defaultValues,
}: AppointmentFormProps) {
  const session = useSession();
  const navigation = useAppNavigation();
  const showUndoToast = useUndoToast();
  const isMotionReduced = useReduceMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [series, setSeries] = useState<Appointment[]>([]);
  const { control, formState, getValues, handleSubmit } = useAppForm({
    resolver: zodResolver(appointmentSchema),
    defaultValues,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { toasts, form, series: seriesText } = TEXT.schedule;
  const [date, recurrence] = useWatch({
    control,
    name: ['date', 'recurrence'],
  });
  const dates = recurrence ? listSeriesDates(date, recurrence) : [date];

  const [saveVisits, isSaving] = useAsyncAction(async (scope: SeriesScope) => {
    const { recurrence: repetition, ...details } = appointmentSchema.parse(
      getValues(),
    );
    if (appointment) {
      const update = await editAppointment(
        session,
        appointment,
        details,
        scope,
      );
      showUndoToast(update, toasts.formatUpdated(update.count));
    } else {
      const count = await createAppointments(session, details, repetition);
      const isOnline = session.services.connectivity.isOnline();
      showToast({ message: toasts.formatSaved(count, isOnline) });
    }
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Today', params: { date: dates[0] } });
  });

  const [submitForm] = useAsyncAction(
    handleSubmit(
      async () => {
        if (appointment && !formState.isDirty) {
          navigation.goBack();
          return;
        }
        const following = appointment
          ? await listFollowingAppointments(session.database, appointment)
          : [];
        if (appointment && following.length > 0) {
          setSeries([appointment, ...following]);
        } else {
          await saveVisits('single');
        }
      },
      errors => {
        if (errors.patientId || errors.recurrence) {
          scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
        }
      },
    ),
  );

  return (
    <>
      <ScreenScroll ref={scrollRef} gap={spacing.lg}>
        <AppointmentFields control={control} editedId={appointment?.id} />
      </ScreenScroll>
      <ActionBar>
        <Button
          label={form.formatSave(dates.length)}
          isLoading={isSaving}
          onPress={submitForm}
        />
      </ActionBar>
      <SeriesScopeSheet
        title={seriesText.editTitle}
        subtitle={
          date === defaultValues.date
            ? undefined
            : seriesText.formatWeekdayMove(
                moment(defaultValues.date).format('dddd'),
              )
        }
        series={series}
        onChoose={saveVisits}
        onClose={() => setSeries([])}
      />
      {discardSheet}
    </>
  );
}

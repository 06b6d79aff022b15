import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback } from 'react';
import {
  EmptyState,
  QueryView,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import { TEXT } from '../../constant/text';
import { listDayEntries } from '../../database/appointmentRepository';
import { suggestStartTime, toDetails } from '../../domain/appointments';
import { toLocalDate } from '../../domain/dates';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useRouteParams } from '../../navigation/routes';
import type { Session } from '../../session/openSession';
import AppointmentForm, {
  type AppointmentFormProps,
} from './form/AppointmentForm';
import type { ScheduleParamList } from './routes';

const DEFAULT_DURATION_MIN = 45;

async function loadFormProps(
  { database, records, services, userId }: Session,
  params: ScheduleParamList['AppointmentForm'],
): Promise<AppointmentFormProps | null> {
  if (params?.appointmentId) {
    const appointment = await records.get('appointment', params.appointmentId);
    return (
      appointment && {
        appointment,
        defaultValues: { ...toDetails(appointment), recurrence: null },
      }
    );
  }
  const currentTimeMs = services.clock.getTime();
  const date = params?.date ?? toLocalDate(currentTimeMs);
  const entries = await listDayEntries(database, userId, date);
  const appointments = entries.map(entry => entry.appointment);
  return {
    appointment: null,
    defaultValues: {
      patientId: params?.patientId ?? '',
      date,
      time: suggestStartTime(date, appointments, currentTimeMs),
      durationMin: DEFAULT_DURATION_MIN,
      fixedTime: false,
      type: 'routine',
      notes: '',
      recurrence: null,
    },
  };
}

export default function AppointmentFormScreen() {
  const session = useSession();
  const params = useRouteParams<'AppointmentForm'>();
  const load = useCallback(
    () => loadFormProps(session, params),
    [session, params],
  );
  // Observes no table: an edit is compared with the visit as it was when the form opened.
  const query = useLocalQuery([], load);
  const { newVisit, form } = TEXT.schedule;
  return (
    <ScreenLayout>
      <ScreenHeader
        title={params?.appointmentId ? form.editTitle : newVisit}
        backKind="close"
      />
      <QueryView query={query} skeleton={null}>
        {formProps =>
          formProps ? (
            <AppointmentForm {...formProps} />
          ) : (
            <EmptyState
              icon={CalendarX}
              title={form.missingTitle}
              message={form.missingMessage}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

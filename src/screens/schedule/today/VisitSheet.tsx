import { useState } from 'react';
import {
  setAppointmentStatus,
  type SeriesScope,
} from '../../../actions/schedule/appointmentActions';
import { BottomSheet } from '../../../components';
import { TEXT } from '../../../constant/text';
import { listFollowingAppointments } from '../../../database/appointmentRepository';
import type { DayStop } from '../../../domain/dayPlan';
import { formatPatientName } from '../../../domain/names';
import type { Appointment } from '../../../domain/records';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { useStartVisit } from '../../../hooks/useStartVisit';
import { useSubscriptionGate } from '../../../hooks/useSubscriptionGate';
import { useAppNavigation } from '../../../navigation/routes';
import { formatTime } from '../../../utils/format';
import SeriesScopeSheet from '../SeriesScopeSheet';
import { useStartRoute } from '../useStartRoute';
import { useUndoToast } from '../useUndoToast';
import VisitActions, { type VisitAction } from './VisitActions';
import { formatVisitDetails } from './VisitCard';

interface VisitSheetProps {
  /** Undefined while the sheet is closed. */
  stop: DayStop | undefined;
  onClose(): void;
}

export default function VisitSheet({ stop, onClose }: VisitSheetProps) {
  const session = useSession();
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const startVisit = useStartVisit();
  const [startRoute] = useStartRoute();
  const showUndoToast = useUndoToast();
  const [seriesToCancel, setSeriesToCancel] = useState<Appointment[]>([]);
  const { toasts, series } = TEXT.schedule;

  const [cancelVisits] = useAsyncAction(
    async (appointment: Appointment, scope: SeriesScope) => {
      const update = await setAppointmentStatus(
        session,
        appointment,
        'cancelled',
        scope,
      );
      showUndoToast(update, toasts.formatCancelled(update.count));
    },
  );

  const [runAction] = useAsyncAction(
    async (action: VisitAction, selectedStop: DayStop) => {
      const { appointment, patient, visit } = selectedStop;
      const patientId = patient.id;
      const setStatus = async (
        status: 'missed' | 'scheduled',
        message: string,
      ) =>
        showUndoToast(
          await setAppointmentStatus(session, appointment, status),
          message,
        );
      const handlers: Record<VisitAction, () => unknown> = {
        openChart: () => navigation.navigate('PatientChart', { patientId }),
        edit: () =>
          navigation.navigate('AppointmentForm', {
            appointmentId: appointment.id,
          }),
        scheduleAgain: () =>
          runGated(() => navigation.navigate('AppointmentForm', { patientId })),
        markMissed: () => setStatus('missed', toasts.missed),
        restore: () => setStatus('scheduled', toasts.restored),
        async cancel() {
          const following = await listFollowingAppointments(
            session.database,
            appointment,
          );
          if (following.length > 0) {
            setSeriesToCancel([appointment, ...following]);
          } else {
            await cancelVisits(appointment, 'single');
          }
        },
        directions: () => startRoute(selectedStop),
        start: () => startVisit(appointment),
        startOnSite: () => startVisit(appointment, { phase: 'on_site' }),
        openVisit: () =>
          visit && navigation.navigate('Visit', { visitId: visit.id }),
        openNote: () =>
          visit && navigation.navigate('Note', { visitId: visit.id }),
      };
      onClose();
      await handlers[action]();
    },
  );

  return (
    <>
      <BottomSheet
        isOpen={stop !== undefined}
        onClose={onClose}
        title={stop && formatPatientName(stop.patient)}
        subtitle={
          stop &&
          `${formatTime(stop.appointment.start)} · ${formatVisitDetails(
            stop.appointment,
          )}`
        }
      >
        {stop && (
          <VisitActions
            stop={stop}
            onAction={action => runAction(action, stop)}
          />
        )}
      </BottomSheet>
      <SeriesScopeSheet
        title={series.cancelTitle}
        series={seriesToCancel}
        onChoose={scope => cancelVisits(seriesToCancel[0], scope)}
        onClose={() => setSeriesToCancel([])}
      />
    </>
  );
}

import { listFollowingAppointments } from '../../database/appointmentRepository';
import {
  buildEditChanges,
  listSeriesDates,
  toStartInstant,
  type AppointmentChange,
  type AppointmentDetails,
  type Recurrence,
} from '../../domain/appointments';
import { createId } from '../../domain/ids';
import type { Appointment } from '../../domain/records';
import type { SessionContext } from '../../session/types';

export type SeriesScope = 'single' | 'following';

export interface AppointmentUpdate {
  count: number;
  undo(): Promise<unknown>;
}

/** Returns the number of appointments created. */
export async function createAppointments(
  { records, userId }: SessionContext,
  { date, time, ...fields }: AppointmentDetails,
  recurrence: Recurrence | null,
): Promise<number> {
  const dates = recurrence ? listSeriesDates(date, recurrence) : [date];
  const seriesId = recurrence && createId();
  await records.transact(transaction => {
    for (const visitDate of dates) {
      transaction.save('appointment', {
        ...fields,
        id: createId(),
        clinicianId: userId,
        start: toStartInstant(visitDate, time),
        sortIndex: 0,
        status: 'scheduled',
        seriesId,
      });
    }
  });
  return dates.length;
}

/**
 * Changes, in one batch, the appointments whose status is still `expectedStatus`: one that was
 * started meanwhile stays as it is. Undo restores only the fields that were changed.
 */
export async function updateAppointments(
  session: SessionContext,
  changes: AppointmentChange[],
  expectedStatus: Appointment['status'] = 'scheduled',
): Promise<AppointmentUpdate> {
  const reversals: AppointmentChange[] = [];
  await session.records.transact(async transaction => {
    for (const change of changes) {
      const stored = await session.records.get('appointment', change.id);
      if (stored?.status === expectedStatus) {
        transaction.save('appointment', { ...stored, ...change });
        const previousFields = Object.entries(stored).filter(
          ([name]) => name in change,
        );
        reversals.push({
          ...Object.fromEntries(previousFields),
          id: stored.id,
        });
      }
    }
  });
  return {
    count: reversals.length,
    undo: () =>
      updateAppointments(
        session,
        reversals,
        changes[0]?.status ?? expectedStatus,
      ),
  };
}

async function listTargets(
  { database }: SessionContext,
  appointment: Appointment,
  scope: SeriesScope,
): Promise<Appointment[]> {
  return scope === 'single'
    ? [appointment]
    : [
        appointment,
        ...(await listFollowingAppointments(database, appointment)),
      ];
}

export async function editAppointment(
  session: SessionContext,
  appointment: Appointment,
  details: AppointmentDetails,
  scope: SeriesScope,
): Promise<AppointmentUpdate> {
  const targets = await listTargets(session, appointment, scope);
  return updateAppointments(
    session,
    buildEditChanges(appointment, details, targets),
  );
}

export async function setAppointmentStatus(
  session: SessionContext,
  appointment: Appointment,
  status: 'scheduled' | 'cancelled' | 'missed',
  scope: SeriesScope = 'single',
): Promise<AppointmentUpdate> {
  const targets = await listTargets(session, appointment, scope);
  return updateAppointments(
    session,
    targets.map(({ id }) => ({ id, status })),
    appointment.status,
  );
}

import moment, { type MomentInput } from 'moment';
import { addDays, toInstant, toLocalDate } from './dates';
import { getEndMs, isRouted } from './dayPlan';
import type { Appointment } from './records';

export const MAX_SERIES_WEEK_COUNT = 26;
const DEFAULT_START_TIME = '09:00';
const LATEST_START_TIME = '23:45';
const SUGGESTED_GAP_MS = 15 * 60_000;

/** What the appointment form edits. `date` and `time` (`HH:mm`) are local. */
export interface AppointmentDetails
  extends Pick<
    Appointment,
    'patientId' | 'durationMin' | 'fixedTime' | 'type' | 'notes'
  > {
  date: string;
  time: string;
}

/** `weekdays` counts from 0, Sunday. */
export interface Recurrence {
  weekdays: number[];
  weekCount: number;
}

export type AppointmentChange = Pick<Appointment, 'id'> & Partial<Appointment>;

export function toLocalTime(instant: MomentInput): string {
  return moment(instant).format('HH:mm');
}

/** Uses the UTC offset of `date` itself, so that a local time holds across daylight saving. */
export function toStartInstant(date: string, time: string): string {
  return toInstant(`${date}T${time}`);
}

export function toDetails(appointment: Appointment): AppointmentDetails {
  const { patientId, durationMin, fixedTime, type, notes, start } = appointment;
  const [date, time] = [toLocalDate(start), toLocalTime(start)];
  return { patientId, durationMin, fixedTime, type, notes, date, time };
}

export function listSeriesDates(
  firstDate: string,
  { weekdays, weekCount }: Recurrence,
): string[] {
  return Array.from({ length: weekCount * 7 }, (_, dayOffset) =>
    addDays(firstDate, dayOffset),
  ).filter(date => weekdays.includes(moment(date).day()));
}

/**
 * Applies to each of `targets` only what the user changed in `edited`. A new date moves the
 * targets on the edited visit's weekday, so "Tuesday to Wednesday" leaves Thursdays alone.
 */
export function buildEditChanges(
  edited: Appointment,
  details: AppointmentDetails,
  targets: Appointment[],
): AppointmentChange[] {
  const original = toDetails(edited);
  const { date, time, ...fields } = details;
  const changedFields = Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== original[name as keyof typeof fields],
    ),
  );
  const dayShift = moment(date).diff(original.date, 'days');
  return targets.map(({ id, start }) => {
    const isSameWeekday = moment(start).day() === moment(edited.start).day();
    return {
      ...changedFields,
      id,
      start: toStartInstant(
        addDays(toLocalDate(start), isSameWeekday ? dayShift : 0),
        time === original.time ? toLocalTime(start) : time,
      ),
    };
  });
}

/** The first quarter hour of `date` that is after now and leaves a drive after the last visit. */
export function suggestStartTime(
  date: string,
  appointments: Appointment[],
  currentTimeMs: number,
): string {
  const endsMs = appointments
    .filter(isRouted)
    .map(appointment => getEndMs(appointment) + SUGGESTED_GAP_MS);
  const earliestMs = Math.max(
    endsMs.length > 0
      ? Math.max(...endsMs)
      : Date.parse(toStartInstant(date, DEFAULT_START_TIME)),
    date === toLocalDate(currentTimeMs) ? currentTimeMs : 0,
  );
  const startMs = Math.ceil(earliestMs / SUGGESTED_GAP_MS) * SUGGESTED_GAP_MS;
  return toLocalDate(startMs) === date
    ? toLocalTime(startMs)
    : LATEST_START_TIME;
}

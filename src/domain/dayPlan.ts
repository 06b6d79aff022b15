import { METERS_PER_MILE, type Coordinate } from './distance';
import { getPin } from './pins';
import type { Appointment, Patient, Schemas, Trip, Visit } from './records';

const MINUTE_MS = 60_000;

/** `from` is null for a drive that starts at the phone's position. */
export type StoredLeg = Schemas['RouteLeg'] & {
  from: Coordinate | null;
  to: Coordinate;
};

export interface DayEntry {
  appointment: Appointment;
  patient: Patient;
  visit: Visit | null;
  /** The last computed drive to this appointment, which may be outdated. */
  leg: StoredLeg | null;
}

export interface DayStop extends DayEntry {
  /** The number on the card and the pin; null for a cancelled or missed visit. */
  number: number | null;
  conflict: { kind: 'overlap' | 'late'; minutes: number } | null;
}

export function isOpen({ status }: Appointment): boolean {
  return status === 'scheduled' || status === 'in_progress';
}

export function isRouted(appointment: Appointment): boolean {
  return isOpen(appointment) || appointment.status === 'completed';
}

type Interval = Pick<Appointment, 'start' | 'durationMin'>;

export function getEndMs({ start, durationMin }: Interval): number {
  return Date.parse(start) + durationMin * MINUTE_MS;
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return (
    Date.parse(first.start) < getEndMs(second) &&
    Date.parse(second.start) < getEndMs(first)
  );
}

function isSameCoordinate(
  first: Coordinate | null,
  second: Coordinate | null,
): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

function compareEntries(
  { appointment: first }: DayEntry,
  { appointment: second }: DayEntry,
): number {
  return (
    Date.parse(first.start) - Date.parse(second.start) ||
    first.sortIndex - second.sortIndex ||
    (first.id < second.id ? -1 : 1)
  );
}

function findConflict(
  startMs: number,
  previousEndMs: number,
  arrivalMs: number,
): DayStop['conflict'] {
  if (startMs < previousEndMs) {
    const minutes = Math.ceil((previousEndMs - startMs) / MINUTE_MS);
    return { kind: 'overlap', minutes };
  }
  const minutes = Math.round((arrivalMs - startMs) / MINUTE_MS);
  return minutes > 0 ? { kind: 'late', minutes } : null;
}

/**
 * Orders and numbers a day's visits, drops each leg whose ends have changed, and finds the visits
 * that overlap or cannot be reached in time. A delay carries over to the following visits.
 */
export function buildDayStops(entries: DayEntry[]): DayStop[] {
  let routedCount = 0;
  let previousPin: Coordinate | null = null;
  let scheduledEndMs = -Infinity;
  let delayedEndMs = -Infinity;
  return [...entries].sort(compareEntries).map(entry => {
    const { appointment } = entry;
    if (!isRouted(appointment)) {
      return { ...entry, leg: null, number: null, conflict: null };
    }
    const pin = getPin(entry.patient);
    const leg =
      entry.leg &&
      isSameCoordinate(entry.leg.from, previousPin) &&
      isSameCoordinate(entry.leg.to, pin)
        ? entry.leg
        : null;
    const startMs = Date.parse(appointment.start);
    const arrivalMs = delayedEndMs + (leg?.driveSeconds ?? 0) * 1000;
    const conflict =
      appointment.status === 'scheduled'
        ? findConflict(startMs, scheduledEndMs, arrivalMs)
        : null;
    if (isOpen(appointment)) {
      const endMs = getEndMs(appointment);
      scheduledEndMs = Math.max(scheduledEndMs, endMs);
      delayedEndMs = endMs + Math.max(0, arrivalMs - startMs);
    }
    previousPin = pin ?? previousPin;
    routedCount += 1;
    return { ...entry, leg, number: routedCount, conflict };
  });
}

/** The visit under way, or else the first that has not started. */
export function findCurrentStop(stops: DayStop[]): DayStop | undefined {
  return (
    stops.find(stop => stop.appointment.status === 'in_progress') ??
    stops.find(stop => stop.appointment.status === 'scheduled')
  );
}

export function hasDriveAhead({ appointment, visit }: DayEntry): boolean {
  return isOpen(appointment) && (visit === null || visit.phase === 'traveling');
}

export interface DayTotals {
  visitCount: number;
  completedCount: number;
  hasStarted: boolean;
  /** Of the drives still ahead; null unless each drive between two pins is known. */
  remaining: { seconds: number; meters: number } | null;
  source: Schemas['RoutePlan']['source'] | null;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function computeDayTotals(stops: DayStop[]): DayTotals {
  const routed = stops.filter(stop => isRouted(stop.appointment));
  const located = routed.filter(stop => getPin(stop.patient));
  const ahead = routed.filter(hasDriveAhead);
  const legs = ahead.flatMap(stop => stop.leg ?? []);
  const isKnown =
    ahead.length === 0 ||
    (legs.length > 0 &&
      located.slice(1).every(stop => stop.leg || !hasDriveAhead(stop)));
  const [source = null, otherSource] = new Set(
    routed.flatMap(({ leg }) => (leg?.distanceMeters ? leg.source : [])),
  );
  return {
    visitCount: routed.length,
    completedCount: routed.filter(stop => !isOpen(stop.appointment)).length,
    hasStarted: routed.some(stop => stop.appointment.status !== 'scheduled'),
    remaining: isKnown
      ? {
          seconds: sum(legs.map(leg => leg.driveSeconds)),
          meters: sum(legs.map(leg => leg.distanceMeters)),
        }
      : null,
    source: otherSource ? 'mixed' : source,
  };
}

/** The day's trips, plus the distance of a visit under way, whose trip is logged when it ends. */
export function computeDrivenMeters(stops: DayStop[], trips: Trip[]): number {
  const unlogged = stops.map(({ visit }) =>
    visit && visit.phase !== 'done' ? visit.distanceMeters : 0,
  );
  return sum(trips.map(trip => trip.miles * METERS_PER_MILE)) + sum(unlogged);
}

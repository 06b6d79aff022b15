import moment from 'moment';
import { getEndMs, isRouted, type DayEntry, type StoredLeg } from './dayPlan';
import { computeHaversineMeters, type Coordinate } from './distance';
import { getPin } from './pins';
import type { Schemas } from './records';

const MINUTE_MS = 60_000;
// Slower than any drive, so that the planned departure never makes the first visit late.
const LEAD_BASE_MS = 15 * MINUTE_MS;
const LEAD_MS_PER_METER = 120;
const TYPICAL_DRIVE_MS = 20 * MINUTE_MS;
const MAX_ORIGIN_DISTANCE_METERS = 150_000;

type RouteRequest = Schemas['RouteRequest'];

export function toRouteStop({ appointment, patient }: DayEntry) {
  const { id, start, durationMin, fixedTime } = appointment;
  const { lat = null, lng = null } = getPin(patient) ?? {};
  return { id, lat, lng, start, durationMin, fixedTime };
}

function listPins(entries: DayEntry[]): Coordinate[] {
  return entries.flatMap(entry => getPin(entry.patient) ?? []);
}

/** Null for a position so far from the first pin that the day cannot start there. */
function keepNearby(position: Coordinate | null, firstPin: Coordinate) {
  return position &&
    computeHaversineMeters(position, firstPin) <= MAX_ORIGIN_DISTANCE_METERS
    ? position
    : null;
}

function planDepartureMs(origin: Coordinate, entries: DayEntry[]): number {
  const meters = listPins(entries).map(pin =>
    computeHaversineMeters(origin, pin),
  );
  const leadMs = LEAD_BASE_MS + Math.max(...meters) * LEAD_MS_PER_METER;
  return Date.parse(entries[0].appointment.start) - leadMs;
}

function buildRequest(
  origin: Coordinate,
  departureMs: number,
  entries: DayEntry[],
): RouteRequest {
  return {
    origin: { lat: origin.lat, lng: origin.lng },
    departureTime: moment(departureMs).format(),
    stops: entries.map(toRouteStop),
  };
}

/** For the day as scheduled, from `position` or else the first pin. Null if there is no drive. */
export function buildLegsRequest(
  entries: DayEntry[],
  position: Coordinate | null,
): RouteRequest | null {
  const routed = entries.filter(entry => isRouted(entry.appointment));
  const pins = listPins(routed);
  const nearbyPosition = pins[0] && keepNearby(position, pins[0]);
  if (pins.length < (nearbyPosition ? 1 : 2)) {
    return null;
  }
  const origin = nearbyPosition ?? pins[0];
  return buildRequest(origin, planDepartureMs(origin, routed), routed);
}

/** Gives each leg its two ends. Leaves out the empty first leg of a route from the first pin. */
export function toStoredLegs(
  request: RouteRequest,
  legs: Schemas['RouteLeg'][],
): StoredLeg[] {
  const pins = request.stops.flatMap(
    ({ lat = null, lng = null }) => getPin({ lat, lng }) ?? [],
  );
  return legs
    .map((leg, index) => ({
      ...leg,
      from: pins[index - 1] ?? null,
      to: pins[index],
    }))
    .filter(leg => leg.from !== null || leg.distanceMeters > 0);
}

export interface OptimizeRequest {
  body: RouteRequest;
  originKind: 'position' | 'currentVisit' | 'firstStop';
}

/** For the visits that have not started. Null if fewer than two of them have a pin. */
export function buildOptimizeRequest(
  entries: DayEntry[],
  position: Coordinate | null,
  currentTimeMs: number,
): OptimizeRequest | null {
  const scheduled = entries.filter(
    entry => entry.appointment.status === 'scheduled',
  );
  const pins = listPins(scheduled);
  if (pins.length < 2) {
    return null;
  }
  const active = entries.find(
    entry => entry.appointment.status === 'in_progress',
  );
  const activePin = active && getPin(active.patient);
  const nearbyPosition = keepNearby(position, pins[0]);
  const origin = activePin ?? nearbyPosition ?? pins[0];

  const plannedMs = planDepartureMs(origin, scheduled);
  const availableMs = Math.max(
    currentTimeMs,
    active ? getEndMs(active.appointment) : 0,
  );
  const workMs = scheduled.reduce(
    (total, { appointment }) =>
      total + appointment.durationMin * MINUTE_MS + TYPICAL_DRIVE_MS,
    0,
  );
  // Starting now must not push visits into tomorrow: too late for that, keep the planned hours.
  const fitsToday = moment(availableMs + workMs).isSame(
    scheduled[0].appointment.start,
    'day',
  );
  const departureMs = fitsToday ? Math.max(plannedMs, availableMs) : plannedMs;
  return {
    body: buildRequest(origin, departureMs, scheduled),
    originKind: activePin
      ? 'currentVisit'
      : nearbyPosition
      ? 'position'
      : 'firstStop',
  };
}

import type { AppointmentChange } from './appointments';
import type { DayStop } from './dayPlan';
import { getPin } from './pins';
import type { Schemas } from './records';
import { toRouteStop, type OptimizeRequest } from './routeRequests';

const MINUTE_SECONDS = 60;

type Route = Schemas['ScheduledRoute'];

export interface PreviewRow {
  stop: DayStop;
  number: number;
  start: string;
  lateSeconds: number;
  isUnlocated: boolean;
}

export interface PreviewOrder {
  rows: PreviewRow[];
  driveMinutes: number;
  distanceMeters: number;
}

export interface OptimizePreview {
  /** What the proposed order is better at. With "none", it equals the current one. */
  benefit: 'driving' | 'lateness' | 'unlocatedLast' | 'none';
  current: PreviewOrder;
  proposed: PreviewOrder;
  savedLateSeconds: number;
  originKind: OptimizeRequest['originKind'];
  source: Route['source'];
}

function listScheduled(stops: DayStop[]): DayStop[] {
  return stops.filter(stop => stop.appointment.status === 'scheduled');
}

function buildOrder(route: Route, scheduled: DayStop[]): PreviewOrder {
  const rows = route.stops.flatMap(({ id, start, lateSeconds }, index) =>
    scheduled
      .filter(stop => stop.appointment.id === id)
      .map(stop => ({
        stop,
        number: scheduled[index].number ?? index + 1,
        start,
        lateSeconds,
        isUnlocated: getPin(stop.patient) === null,
      })),
  );
  return {
    rows,
    driveMinutes: Math.round(route.driveSeconds / MINUTE_SECONDS),
    distanceMeters: route.distanceMeters,
  };
}

/** The fixed visits that the order reaches a minute or more after their time. */
export function listLateRows({ rows }: PreviewOrder): PreviewRow[] {
  return rows.filter(
    row => row.stop.appointment.fixedTime && row.lateSeconds >= MINUTE_SECONDS,
  );
}

function sumLateSeconds(order: PreviewOrder): number {
  return listLateRows(order).reduce((sum, row) => sum + row.lateSeconds, 0);
}

/** A saving under one minute is not worth new times, and counts as none. */
export function buildOptimizePreview(
  stops: DayStop[],
  { originKind }: OptimizeRequest,
  routes: Schemas['OptimizedRoutes'],
): OptimizePreview {
  const current = buildOrder(routes.current, listScheduled(stops));
  const proposed = buildOrder(routes.proposed, listScheduled(stops));
  const savedLateSeconds = sumLateSeconds(current) - sumLateSeconds(proposed);
  const benefits = {
    driving:
      routes.current.driveSeconds - routes.proposed.driveSeconds >=
      MINUTE_SECONDS,
    lateness: savedLateSeconds >= MINUTE_SECONDS,
    unlocatedLast: proposed.rows.some(
      (row, index) => row.isUnlocated && row.stop !== current.rows[index].stop,
    ),
  };
  const benefit =
    (['driving', 'lateness', 'unlocatedLast'] as const).find(
      name => benefits[name],
    ) ?? 'none';
  return {
    benefit,
    current,
    proposed: benefit === 'none' ? current : proposed,
    savedLateSeconds,
    originKind,
    source: routes.proposed.source,
  };
}

export function isPreviewCurrent(
  { current }: OptimizePreview,
  stops: DayStop[],
): boolean {
  const serialize = (dayStops: DayStop[]) =>
    JSON.stringify(dayStops.map(toRouteStop));
  return (
    serialize(current.rows.map(row => row.stop)) ===
    serialize(listScheduled(stops))
  );
}

export function listAcceptedChanges({
  proposed,
}: OptimizePreview): AppointmentChange[] {
  return proposed.rows.map(({ stop, start, number }) => ({
    id: stop.appointment.id,
    start,
    sortIndex: number,
  }));
}

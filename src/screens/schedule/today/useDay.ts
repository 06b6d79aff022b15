import { useCallback, useEffect, useEffectEvent } from 'react';
import { refreshLegs } from '../../../actions/schedule/routeActions';
import { ApiError } from '../../../api/ApiError';
import {
  listDayEntries,
  listDayTrips,
  listVisitDates,
} from '../../../database/appointmentRepository';
import type { Database } from '../../../database/Database';
import {
  buildDayStops,
  computeDrivenMeters,
  isRouted,
  type DayStop,
} from '../../../domain/dayPlan';
import { toRouteStop } from '../../../domain/routeRequests';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocalQuery, type QueryState } from '../../../hooks/useLocalQuery';
import { useSession } from '../../../hooks/useSession';

const DAY_TABLES = [
  'appointments',
  'patients',
  'visits',
  'trips',
  'route_legs',
];
const LEG_RETRY_MS = 30_000;

export interface Day {
  date: string;
  stops: DayStop[];
  drivenMeters: number;
}

/** Fetches the drives whenever the route changes. Stored drives stay visible meanwhile. */
function useLegRefresh(day: Day | undefined): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const currentDate = useCurrentDate();
  const routeStops = day?.stops
    .filter(stop => isRouted(stop.appointment))
    .map(toRouteStop);
  const routeKey =
    isOnline && day && day.date >= currentDate && routeStops?.length
      ? JSON.stringify([currentDate, routeStops])
      : null;
  const refreshDay = useEffectEvent(
    async (isCurrent: () => boolean) =>
      day && refreshLegs(session, day.date, day.stops, isCurrent),
  );

  useEffect(() => {
    if (routeKey === null) {
      return;
    }
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const runRefresh = () =>
      refreshDay(() => isCurrent).catch(error => {
        if (!(error instanceof ApiError)) {
          session.services.crashReporter.report(error);
        } else if (error.isTransient && isCurrent) {
          retryTimer = setTimeout(runRefresh, LEG_RETRY_MS);
        }
      });
    runRefresh();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [routeKey, session]);
}

export function useDay(date: string): QueryState<Day> {
  const { userId } = useSession();
  const loadDay = useCallback(
    async (database: Database) => {
      const stops = buildDayStops(await listDayEntries(database, userId, date));
      const trips = await listDayTrips(database, date);
      return { date, stops, drivenMeters: computeDrivenMeters(stops, trips) };
    },
    [userId, date],
  );
  const dayQuery = useLocalQuery(DAY_TABLES, loadDay);
  useLegRefresh(dayQuery.data);
  return dayQuery;
}

export function useVisitDates(
  firstDate: string,
  dayCount: number,
): ReadonlySet<string> | undefined {
  const { userId } = useSession();
  const loadDates = useCallback(
    (database: Database) =>
      listVisitDates(database, userId, firstDate, dayCount),
    [userId, firstDate, dayCount],
  );
  return useLocalQuery(['appointments', 'patients'], loadDates).data;
}

import { ApiError } from '../../api/ApiError';
import {
  listDayEntries,
  saveRouteLegs,
} from '../../database/appointmentRepository';
import { toLocalDate } from '../../domain/dates';
import { buildDayStops, type DayStop } from '../../domain/dayPlan';
import type { Coordinate } from '../../domain/distance';
import {
  buildOptimizePreview,
  isPreviewCurrent,
  listAcceptedChanges,
  type OptimizePreview,
} from '../../domain/optimizePreview';
import {
  buildLegsRequest,
  buildOptimizeRequest,
  toStoredLegs,
} from '../../domain/routeRequests';
import type { Session } from '../../session/openSession';
import {
  updateAppointments,
  type AppointmentUpdate,
} from './appointmentActions';

/** Computes and stores the day's drives. Today's first drive starts at the phone's position. */
export async function refreshLegs(
  { api, database, services, tracker }: Session,
  date: string,
  stops: DayStop[],
  isCurrent: () => boolean,
): Promise<void> {
  const currentDate = toLocalDate(services.clock.getTime());
  const isBeforeFirstDrive =
    date === currentDate && stops.every(stop => stop.visit === null);

  async function fetchLegs(position: Coordinate | null) {
    const body = buildLegsRequest(stops, position);
    if (body && isCurrent()) {
      const { legs } = await api.post('/routes/legs', { body });
      if (isCurrent()) {
        const storedLegs = toStoredLegs(body, legs);
        await saveRouteLegs(database, date, storedLegs, currentDate);
      }
    }
  }

  // A GPS fix can take many seconds, so the drives between visits do not wait for it.
  await fetchLegs(null);
  const position = isBeforeFirstDrive && (await tracker.getCurrentPosition());
  if (position) {
    await fetchLegs(position);
  }
}

export type OptimizeOutcome =
  | { status: 'tooFew' | 'tooMany' | 'noAnswer' }
  | { status: 'ready'; preview: OptimizePreview };

export async function fetchOptimizedDay(
  { api, database, services, tracker, userId }: Session,
  date: string,
): Promise<OptimizeOutcome> {
  const isToday = date === toLocalDate(services.clock.getTime());
  const position = isToday
    ? await tracker.getCurrentPosition({ canPrompt: true })
    : null;
  const stops = buildDayStops(await listDayEntries(database, userId, date));
  const request = buildOptimizeRequest(
    stops,
    position,
    services.clock.getTime(),
  );
  if (!request) {
    return { status: 'tooFew' };
  }
  try {
    const routes = await api.post('/routes/optimize', { body: request.body });
    return {
      status: 'ready',
      preview: buildOptimizePreview(stops, request, routes),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return { status: error.code === 'too_many_stops' ? 'tooMany' : 'noAnswer' };
  }
}

/** Returns null, and changes nothing, if the day is no longer the one that was optimized. */
export async function acceptOptimizedDay(
  session: Session,
  date: string,
  preview: OptimizePreview,
): Promise<AppointmentUpdate | null> {
  const entries = await listDayEntries(session.database, session.userId, date);
  return isPreviewCurrent(preview, buildDayStops(entries))
    ? updateAppointments(session, listAcceptedChanges(preview))
    : null;
}

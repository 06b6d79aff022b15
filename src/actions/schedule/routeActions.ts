import { saveRouteLegs } from '../../database/appointmentRepository';
import { toLocalDate } from '../../domain/dates';
import type { DayStop } from '../../domain/dayPlan';
import type { Coordinate } from '../../domain/distance';
import { buildLegsRequest, toStoredLegs } from '../../domain/routeRequests';
import type { Session } from '../../session/openSession';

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

import type { Transaction } from '../../database/RecordStore';
import {
  clearTrack,
  getTrack,
  replaceTrack,
} from '../../database/trackRepository';
import { hasDriveOnDate } from '../../database/tripRepository';
import { getActiveVisit } from '../../database/visitRepository';
import { toInstant, toLocalDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { Trip, Unstamped } from '../../domain/records';
import {
  buildMeasuredDistance,
  editDistance,
  getTripStatus,
  type TripCategory,
  type TripDetails,
} from '../../domain/trips';
import type { Session } from '../../session/openSession';

export type TripInput = TripDetails &
  Pick<Trip, 'date' | 'miles'> & { reason: string };

export async function getDefaultCategory(
  session: Session,
  date: string,
): Promise<TripCategory> {
  return session.getState().settings.isFirstDriveCommute &&
    !(await hasDriveOnDate(session.database, date))
    ? 'commute'
    : 'business';
}

/** Saves the trip of a visit, in the default category of its date. */
export async function logVisitTrip(
  session: Session,
  transaction: Transaction,
  trip: Omit<Unstamped<Trip>, 'ownerId' | 'category'>,
): Promise<void> {
  const isDrive = trip.miles > 0 || getTripStatus(trip) === 'needs_review';
  transaction.save('trip', {
    ...trip,
    ownerId: session.userId,
    category: isDrive
      ? await getDefaultCategory(session, trip.date)
      : 'business',
  });
}

export function addTypedTrip(
  session: Session,
  input: TripInput,
): Promise<void> {
  return session.records.save('trip', {
    ...input,
    id: createId(),
    ownerId: session.userId,
    visitId: null,
    startedAt: null,
    manual: true,
    measuredMiles: null,
    reviewReasons: [],
  });
}

export function editTrip(
  { records }: Session,
  trip: Trip,
  { miles, reason, ...details }: TripInput,
): Promise<void> {
  return records.save('trip', {
    ...editDistance(trip, miles, reason),
    ...details,
  });
}

export function removeTrip({ records }: Session, trip: Trip): Promise<void> {
  return records.remove('trip', trip.id);
}

export function restoreTrip({ records }: Session, trip: Trip): Promise<void> {
  return records.save('trip', trip);
}

/** Ends the running drive without a visit, if there is one, and returns its trip. */
export function finishDrive(session: Session): Promise<Unstamped<Trip> | null> {
  const { database, records, tracker } = session;
  return records.transact(async transaction => {
    const track = await getTrack(database);
    if (!track || (track.isVisit && (await records.get('visit', track.id)))) {
      return null;
    }
    const trip = {
      ...track.details,
      ...buildMeasuredDistance(await tracker.measure(track.id)),
      id: track.tripId,
      ownerId: session.userId,
      visitId: null,
      date: toLocalDate(track.startedAt),
      startedAt: track.startedAt,
    };
    transaction.save('trip', trip);
    clearTrack(transaction);
    return trip;
  });
}

/** Returns false, and starts nothing, while a visit is running. */
export async function startDrive(
  session: Session,
  details: TripDetails,
): Promise<boolean> {
  const { database, records, services, tracker, userId } = session;
  await finishDrive(session);
  const isStarted = await records.transact(async transaction => {
    if (await getActiveVisit(database, userId)) {
      return false;
    }
    replaceTrack(transaction, {
      id: createId(),
      tripId: createId(),
      startedAt: toInstant(services.clock.getTime()),
      isVisit: false,
      details,
    });
    return true;
  });
  if (isStarted) {
    await tracker.requestTracking();
  }
  return isStarted;
}

import type { TrackPoint } from '../domain/track';
import type { TripDetails } from '../domain/trips';
import type { Database } from './Database';
import type { Transaction } from './RecordStore';

export interface Track {
  /** For a visit, the visit's id. */
  id: string;
  /** The id of the trip that logs this track. */
  tripId: string;
  startedAt: string;
  isVisit: boolean;
  details: TripDetails;
}

/** Null once the track's trip is logged. */
export async function getTrack(database: Database): Promise<Track | null> {
  const [track] = await database.queryPayloads<Track>(
    'SELECT payload FROM tracks WHERE NOT EXISTS (SELECT 1 FROM trips WHERE trips.id = tracks.trip_id)',
  );
  return track ?? null;
}

export function clearTrack(transaction: Transaction): void {
  transaction.execute('tracks', ['DELETE FROM tracks']);
  transaction.execute('track_points', ['DELETE FROM track_points']);
}

export function replaceTrack(transaction: Transaction, track: Track): void {
  clearTrack(transaction);
  transaction.execute('tracks', [
    'INSERT INTO tracks (id, trip_id, payload) VALUES (?, ?, ?)',
    [track.id, track.tripId, JSON.stringify(track)],
  ]);
}

export function insertTrackPoint(
  database: Database,
  trackId: string,
  { lat, lng, accuracyM, timeMs, isMocked }: TrackPoint,
): Promise<void> {
  return database.write(
    [
      [
        `INSERT INTO track_points (track_id, lat, lng, accuracy_m, time_ms, is_mocked)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [trackId, lat, lng, accuracyM, timeMs, Number(isMocked)],
      ],
    ],
    ['track_points'],
  );
}

/** In order of arrival. */
export async function listTrackPoints(
  database: Database,
  trackId: string,
): Promise<TrackPoint[]> {
  const rows = await database.query<
    Omit<TrackPoint, 'isMocked'> & { isMocked: number }
  >(
    `SELECT lat, lng, accuracy_m AS accuracyM, time_ms AS timeMs, is_mocked AS isMocked
     FROM track_points WHERE track_id = ? ORDER BY id`,
    [trackId],
  );
  return rows.map(row => ({ ...row, isMocked: row.isMocked === 1 }));
}

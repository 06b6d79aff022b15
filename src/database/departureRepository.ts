import type { Database } from './Database';

export const DEPARTURE_TABLE = 'departure_notices';

export interface DepartureNotice {
  unsentMessageCount: number;
}

/** Null unless the user has lost an organization since they last dismissed the notice. */
export async function findDepartureNotice(
  database: Database,
): Promise<DepartureNotice | null> {
  const [notice] = await database.query<DepartureNotice>(
    'SELECT unsent_message_count AS unsentMessageCount FROM departure_notices',
  );
  return notice ?? null;
}

export function deleteDepartureNotice(database: Database): Promise<void> {
  return database.write([['DELETE FROM departure_notices']], [DEPARTURE_TABLE]);
}

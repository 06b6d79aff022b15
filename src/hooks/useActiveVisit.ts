import { useCallback } from 'react';
import type { Database } from '../database/Database';
import {
  getActiveVisit,
  VISIT_DETAIL_TABLES,
  type VisitDetail,
} from '../database/visitRepository';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

/** The user's running visit. Null when there is none, and until it has loaded. */
export function useActiveVisit(): VisitDetail | null {
  const { userId } = useSession();
  const load = useCallback(
    (database: Database) => getActiveVisit(database, userId),
    [userId],
  );
  return useLocalQuery(VISIT_DETAIL_TABLES, load).data ?? null;
}

import { useCallback } from 'react';
import type { Database } from '../database/Database';
import {
  getVisitNote,
  NOTE_QUERY_TABLES,
  type VisitNote,
} from '../database/noteRepository';
import { useLocalQuery, type QueryState } from './useLocalQuery';

export function useVisitNote(visitId: string): QueryState<VisitNote | null> {
  const load = useCallback(
    (database: Database) => getVisitNote(database, visitId),
    [visitId],
  );
  return useLocalQuery(NOTE_QUERY_TABLES, load);
}

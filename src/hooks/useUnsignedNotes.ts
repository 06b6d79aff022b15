import { useCallback } from 'react';
import type { Database } from '../database/Database';
import {
  listUnsignedNotes,
  NOTE_QUERY_TABLES,
  type UnsignedNote,
} from '../database/noteRepository';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

/** Oldest first, and empty while loading. */
export function useUnsignedNotes(): UnsignedNote[] {
  const { userId } = useSession();
  const load = useCallback(
    (database: Database) => listUnsignedNotes(database, userId),
    [userId],
  );
  return useLocalQuery(NOTE_QUERY_TABLES, load).data ?? [];
}

import { useCallback } from 'react';
import type { Database } from '../database/Database';
import {
  getRecordSyncState,
  type RecordSyncState,
} from '../database/outboxRepository';
import type { Entity } from '../domain/records';
import { useLocalQuery } from './useLocalQuery';

/** "pending" until the first query returns, so that nothing is called synced unchecked. */
export function useRecordSyncState(
  entity: Entity,
  recordId: string,
): RecordSyncState {
  const load = useCallback(
    (database: Database) => getRecordSyncState(database, { entity, recordId }),
    [entity, recordId],
  );
  return useLocalQuery(['outbox'], load).data ?? 'pending';
}

import { useCallback, useSyncExternalStore } from 'react';
import type { Database } from '../database/Database';
import {
  DRAFT_JOB_TABLE,
  isAwaitingOtherDevice,
} from '../database/dictationRepository';
import { useIsOnline } from './useIsOnline';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export type DraftStatus = 'drafting' | 'offline' | 'retrying' | 'other_device';

/** What a note with the status "awaiting_ai" is waiting for. */
export function useDraftStatus(noteId: string): DraftStatus {
  const { draftQueue } = useSession();
  const isOnline = useIsOnline();
  const isRetrying = useSyncExternalStore(draftQueue.subscribe, () =>
    draftQueue.isRetrying(noteId),
  );
  const load = useCallback(
    (database: Database) => isAwaitingOtherDevice(database, noteId),
    [noteId],
  );
  const { data: isOnOtherDevice } = useLocalQuery(
    [DRAFT_JOB_TABLE, 'notes'],
    load,
  );
  if (isOnOtherDevice) {
    return 'other_device';
  }
  if (!isOnline) {
    return 'offline';
  }
  return isRetrying ? 'retrying' : 'drafting';
}

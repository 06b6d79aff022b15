import { useCallback } from 'react';
import type { Database } from '../database/Database';
import { countUnreadMessages } from '../database/threadRepository';
import { useLocalQuery } from './useLocalQuery';
import { useUser } from './useSession';

export function useUnreadCount(): number {
  const { id, orgId } = useUser();
  const load = useCallback(
    (database: Database) => countUnreadMessages(database, { id, orgId }),
    [id, orgId],
  );
  return useLocalQuery(['threads', 'messages', 'thread_reads'], load).data ?? 0;
}

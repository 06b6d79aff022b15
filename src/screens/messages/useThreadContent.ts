import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { markThreadRead } from '../../actions/messages/messageActions';
import type { Database } from '../../database/Database';
import {
  getMessageDraft,
  listLatestMessages,
  MESSAGE_TABLES,
} from '../../database/messageRepository';
import { findThread, THREAD_TABLES } from '../../database/threadRepository';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useSession, useUser } from '../../hooks/useSession';

const TABLES = [...THREAD_TABLES, ...MESSAGE_TABLES];

/** Loads a thread's latest messages, and marks them read while the user can see them. */
export function useThreadContent(threadId: string) {
  const session = useSession();
  const { appState, crashReporter } = session.services;
  const { id: userId, orgId } = useUser();
  const [limit, extendLimit] = usePageLimit(threadId);
  const query = useLocalQuery(
    TABLES,
    useCallback(
      async (database: Database) => ({
        thread: await findThread(database, orgId, threadId),
        draft: await getMessageDraft(database, threadId),
        ...(await listLatestMessages(database, threadId, limit)),
        limit,
      }),
      [limit, orgId, threadId],
    ),
  );

  const isFocused = useIsFocused();
  const status = useSyncExternalStore(appState.subscribe, appState.getStatus);
  const lastIncomingAt = query.data?.messages
    .filter(message => message.senderId !== userId)
    .at(-1)?.sentAt;
  useEffect(() => {
    if (lastIncomingAt && isFocused && status === 'active') {
      markThreadRead(session, threadId, lastIncomingAt).catch(
        crashReporter.report,
      );
    }
  }, [crashReporter, isFocused, lastIncomingAt, session, status, threadId]);

  function loadOlderMessages(): void {
    if (query.data?.hasOlder && query.data.limit === limit) {
      extendLimit(Infinity);
    }
  }

  return { query, loadOlderMessages };
}

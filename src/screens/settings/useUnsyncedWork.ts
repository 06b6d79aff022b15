import { useCallback } from 'react';
import {
  getUnsyncedWork,
  UNSYNCED_WORK_TABLES,
  type UnsyncedWork,
} from '../../actions/auth/localData';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import { useLocalQuery, type QueryState } from '../../hooks/useLocalQuery';
import { useUser } from '../../hooks/useSession';

const text = TEXT.settings.unsyncedWork;

function describeWork(work: UnsyncedWork): string | null {
  const items = [
    work.changeCount > 0 && text.formatChanges(work.changeCount),
    work.messageCount > 0 && text.formatMessages(work.messageCount),
    work.uploadCount > 0 && text.formatUploads(work.uploadCount),
    work.hasActiveVisit && text.activeVisit,
  ].filter(item => item !== false);
  return items.length > 0 ? text.formatList(items) : null;
}

/** "3 changes and 1 upload", or null when everything is synchronized. */
export function useUnsyncedWork(): QueryState<string | null> {
  const { id } = useUser();
  const load = useCallback(
    async (database: Database) =>
      describeWork(await getUnsyncedWork(database, id)),
    [id],
  );
  return useLocalQuery(UNSYNCED_WORK_TABLES, load);
}

import { ApiError } from '../api/ApiError';
import {
  storeServerCopies,
  type ServerCopy,
} from '../database/serverCopyRepository';
import {
  loadSyncState,
  writeSyncState,
  type SyncState,
} from '../database/syncStateRepository';
import { RECORD_TABLES } from '../database/tables';
import type { Schemas } from '../domain/records';
import { SYNC_TIMEOUT_MS, type SyncContext } from './context';
import { startRecovery } from './recovery';
import { applyRevokedScopes } from './revocation';

type Page = Schemas['PullResponse'];

export interface PullListeners {
  onPageStored(download: SyncState['download']): void;
  onScopeRevoked(scopeId: string): void;
}

async function fetchPage(context: SyncContext, since: string): Promise<Page> {
  const page = await context.send(api =>
    api.get('/sync/pull', { query: { since }, timeoutMs: SYNC_TIMEOUT_MS }),
  );
  // A captive portal may answer 200 with JSON of its own.
  if (!Array.isArray(page.changes)) {
    throw new ApiError(null, 'unreachable');
  }
  return page;
}

function trackDownload(previous: SyncState['download'], page: Page) {
  const { hasMore, remainingCount, changes } = page;
  const totalCount = Math.max(
    previous?.totalCount ?? 0,
    remainingCount + changes.length,
  );
  return hasMore ? { totalCount, remainingCount } : null;
}

/** Stores a page with its cursor in one batch, so that an interrupted pull resumes after it. */
function storePage(
  { database, records }: SyncContext,
  page: Page,
  download: SyncState['download'],
): Promise<string[]> {
  const { changes, cursor, epoch, revokedScopes } = page;
  // A newer server may have entities that this version of the app has no table for.
  const copies = changes.filter(change => change.entity in RECORD_TABLES);
  return records.transact(async transaction => {
    await storeServerCopies(database, transaction, copies as ServerCopy[]);
    writeSyncState(transaction, { cursor, epoch, download });
    return applyRevokedScopes(database, transaction, revokedScopes);
  });
}

/** Pulls every page. Returns "requeued" if it stopped early because there is more to push. */
export async function pullChanges(
  context: SyncContext,
  listeners: PullListeners,
): Promise<'complete' | 'requeued'> {
  const state = await loadSyncState(context.database);
  let { download } = state;
  let page = await fetchPage(context, state.cursor);
  const epoch = state.epoch ?? page.epoch;
  while (page.epoch === epoch) {
    const nextPage = page.hasMore ? fetchPage(context, page.cursor) : null;
    // The next page downloads while this one is stored, and may be abandoned.
    nextPage?.catch(() => {});
    download = trackDownload(download, page);
    const lostScopeIds = await storePage(context, page, download);
    listeners.onPageStored(download);
    if (lostScopeIds.length > 0) {
      lostScopeIds.forEach(scopeId => listeners.onScopeRevoked(scopeId));
      return 'requeued';
    }
    if (!nextPage) {
      return 'complete';
    }
    page = await nextPage;
  }
  const recovery = { userId: context.userId, epoch: page.epoch };
  await context.records.transact(sink => startRecovery(sink, recovery));
  return 'requeued';
}

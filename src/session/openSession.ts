import { createAccountMonitor } from '../actions/account/accountMonitor';
import { createDocumentTransfers } from '../actions/documents/documentTransfers';
import { createMessenger } from '../actions/messages/messenger';
import { createDraftQueue } from '../actions/notes/draftQueue';
import { syncStatusChanged } from '../actions/sync/syncSlice';
import { createTracker } from '../actions/tracking/tracker';
import { getDatabaseName, openDatabase } from '../database/openDatabase';
import { RecordStore } from '../database/RecordStore';
import { SyncEngine } from '../sync/SyncEngine';
import type { SessionContext, SessionWorker } from './types';

export interface Session extends SessionContext {
  tracker: ReturnType<typeof createTracker>;
  draftQueue: ReturnType<typeof createDraftQueue>;
  documentTransfers: ReturnType<typeof createDocumentTransfers>;
  messenger: ReturnType<typeof createMessenger>;
  start(): void;
  close(): Promise<void>;
}

/** Opens the user's database and builds the workers. None runs until `start`. */
export async function openSession(
  options: Omit<SessionContext, 'database' | 'records' | 'sync'>,
): Promise<Session> {
  const { userId, services, api, dispatch } = options;
  const database = await openDatabase(services.sqlite, getDatabaseName(userId));
  const records = new RecordStore(database, services.clock);
  const sync = new SyncEngine({
    userId,
    api,
    database,
    records,
    services,
    onStatusChange: status => dispatch(syncStatusChanged(status)),
  });
  const context: SessionContext = { ...options, database, records, sync };
  const featureWorkers = {
    tracker: createTracker(context),
    draftQueue: createDraftQueue(context),
    documentTransfers: createDocumentTransfers(context),
    messenger: createMessenger(context),
  };
  const workers: SessionWorker[] = [
    ...Object.values(featureWorkers),
    createAccountMonitor(context),
    sync,
  ];
  return {
    ...context,
    ...featureWorkers,
    start: () => workers.forEach(worker => worker.start()),
    async close() {
      await Promise.all(workers.map(worker => worker.stop()));
      await database.close();
    },
  };
}

import type { ApiClient } from '../api/client';
import type { Database } from '../database/Database';
import type { RecordStore } from '../database/RecordStore';

/** What push and pull work with. */
export interface SyncContext {
  userId: string;
  database: Database;
  records: RecordStore;
  /** Makes a request. Rejects at once, as if unreachable, when the engine is or gets stopped. */
  send<Reply>(request: (api: ApiClient) => Promise<Reply>): Promise<Reply>;
}

/** A full batch or page on a weak signal needs longer than an ordinary request. */
export const SYNC_TIMEOUT_MS = 60_000;

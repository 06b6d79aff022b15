import axios, { type AxiosAdapter } from 'axios';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createApiClient } from '../../src/api/client';
import { getDatabaseName, openDatabase } from '../../src/database/openDatabase';
import { RecordStore } from '../../src/database/RecordStore';
import type { Clock } from '../../src/services/platform';
import type { SqliteService } from '../../src/services/sqlite';
import { SyncEngine } from '../../src/sync/SyncEngine';
import { createNodeSqlite } from '../fakes/sqlite/nodeSqlite';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import type { Environment } from './processes';

const MAX_ATTEMPT_COUNT = 10;

export interface SyncAccount {
  id: string;
  orgId: string;
  token: string;
}

interface SyncClientOptions {
  url: string;
  account: SyncAccount;
  sqlite?: SqliteService;
  adapter?: AxiosAdapter;
  clock?: Clock;
}

/** Creates organizations directly in the database. The first account of each is its admin. */
export async function createAgencies(
  environment: Environment,
  agencyCount: number,
  memberCount: number,
): Promise<SyncAccount[][]> {
  const script = 'dev/benchmarks/support/create_agencies.py';
  // Not runPython: a blocked event loop misses that the server closed a keep-alive connection.
  const { stdout } = await promisify(execFile)(
    PYTHON_PATH,
    [script, String(agencyCount), String(memberCount)],
    {
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY, ...environment },
      maxBuffer: Infinity,
    },
  );
  return JSON.parse(stdout);
}

/** The app's database and sync engine alone. It syncs only when `sync.syncNow` is called. */
export async function openSyncClient({
  url,
  account,
  sqlite = createNodeSqlite(),
  adapter = axios.getAdapter('http'),
  clock = { getTime: Date.now },
}: SyncClientOptions) {
  const api = createApiClient({
    baseUrl: url,
    adapter,
    getToken: () => account.token,
    onUnauthorized() {},
  });
  const database = await openDatabase(sqlite, getDatabaseName(account.id));
  const records = new RecordStore(database, clock);
  const errors: unknown[] = [];
  const subscribe = () => () => {};
  const sync = new SyncEngine({
    userId: account.id,
    api,
    database,
    records,
    services: {
      appState: { getStatus: () => 'active', subscribe },
      backgroundFetch: { subscribe, registerHeadlessTask() {} },
      clock,
      connectivity: { isOnline: () => true, subscribe },
      crashReporter: { report: error => errors.push(error) },
    },
    onStatusChange() {},
  });
  return { api, database, records, sync, errors };
}

export type SyncClient = Awaited<ReturnType<typeof openSyncClient>>;

/** Retries, as the app would, after a server restart or a closed keep-alive connection. */
export async function syncToCompletion({ sync, errors }: SyncClient) {
  let hasSynced = false;
  const unsubscribe = sync.onSynced(() => (hasSynced = true));
  for (let count = 0; count < MAX_ATTEMPT_COUNT && !hasSynced; count += 1) {
    await sync.syncNow();
  }
  unsubscribe();
  if (!hasSynced) {
    throw new Error(`sync failed ${MAX_ATTEMPT_COUNT} times: ${errors}`);
  }
}

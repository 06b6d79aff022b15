import axios, { type AxiosAdapter } from 'axios';
import { join } from 'node:path';
import { createApiClient } from '../../src/api/client';
import { getDatabaseName, openDatabase } from '../../src/database/openDatabase';
import { RecordStore } from '../../src/database/RecordStore';
import type { Clock } from '../../src/services/platform';
import type { SqliteService } from '../../src/services/sqlite';
import { SyncEngine } from '../../src/sync/SyncEngine';
import { createNodeSqlite } from '../fakes/sqlite/nodeSqlite';
import { ROOT_DIRECTORY } from './paths';
import { runPython, type Environment } from './processes';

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
export function createAgencies(
  environment: Environment,
  agencyCount: number,
  memberCount: number,
): SyncAccount[][] {
  const script = 'dev/benchmarks/support/create_agencies.py';
  const args = [join(ROOT_DIRECTORY, script), agencyCount, memberCount];
  return JSON.parse(runPython(args.map(String), environment));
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

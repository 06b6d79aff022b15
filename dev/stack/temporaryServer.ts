import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort, type Environment } from './processes';
import {
  DATABASE_URL,
  manageDatabase,
  startServer,
  type RunningServer,
} from './server';

/** The real server on a free port and a new database, both removed by `stop`. */
export async function startTemporaryServer(
  environment?: Environment,
): Promise<RunningServer> {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/curbnote_test_${randomBytes(8).toString('hex')}`;
  const dataDirectory = mkdtempSync(join(tmpdir(), 'curbnote-'));
  const server = await startServer({
    databaseUrl: databaseUrl.href,
    apiPort: await findFreePort(),
    dataDirectory,
    environment,
  });
  return {
    ...server,
    async stop() {
      await server.stop();
      manageDatabase('drop', databaseUrl.href);
      rmSync(dataDirectory, { recursive: true });
    },
  };
}

import axios from 'axios';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import {
  findFreePort,
  runPython,
  startPython,
  type Environment,
  type RunningProcess,
} from './processes';
import { waitUntil } from './waitUntil';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost/curbnote_dev';

export interface ServerOptions {
  databaseUrl: string;
  apiPort: number;
  /** Receives the mailbox and the stored documents. */
  dataDirectory: string;
  environment?: Environment;
}

export interface RunningServer {
  url: string;
  mailboxDirectory: string;
  /** The server's settings, for running another process against the same database. */
  environment: Environment;
  processes: Record<'api' | 'worker' | 'smtp', RunningProcess>;
  /** Kills the API with SIGKILL and starts it again. */
  restartApi(): Promise<void>;
  stop(): Promise<void>;
}

export function manageDatabase(
  action: 'create' | 'drop',
  databaseUrl: string,
): void {
  runPython([join(ROOT_DIRECTORY, 'dev/stack/manage_database.py'), action], {
    DATABASE_URL: databaseUrl,
  });
}

export async function startApi(
  port: number,
  environment: Environment,
): Promise<RunningProcess> {
  const api = startPython(
    [
      '-m',
      'uvicorn',
      'curbnote.app:create_app',
      '--factory',
      `--host=${environment.API_HOST ?? '127.0.0.1'}`,
      `--port=${port}`,
      '--log-level=warning',
      '--timeout-graceful-shutdown=2',
      // Node's agent also keeps a connection for the default 5 s, and could reuse a closing one.
      '--timeout-keep-alive=60',
    ],
    environment,
  );
  const isHealthy = () =>
    axios.get(`http://127.0.0.1:${port}/health`).catch(() => false);
  let hasExited = false;
  api.exited.then(() => {
    hasExited = true;
  });
  await waitUntil('the API', () => hasExited || isHealthy());
  if (hasExited) {
    throw new Error(`the API exited before it listened on port=${port}`);
  }
  return api;
}

export function startWorker(environment: Environment): RunningProcess {
  return startPython(
    [
      '-m',
      'celery',
      '--quiet',
      '--app=curbnote.worker',
      'worker',
      '--pool=solo',
      '--loglevel=WARNING',
    ],
    environment,
  );
}

/** Creates and migrates the database, then starts the API, the Celery worker and an SMTP sink. */
export async function startServer({
  databaseUrl,
  apiPort,
  dataDirectory,
  environment: overrides,
}: ServerOptions): Promise<RunningServer> {
  const smtpPort = await findFreePort();
  const url = `http://127.0.0.1:${apiPort}`;
  const mailboxDirectory = join(dataDirectory, '.mailbox');
  const environment = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    PUBLIC_URL: url,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_STARTTLS: 'false',
    STORAGE_URL: join(dataDirectory, '.storage'),
    SIGN_IN_HOURLY_LIMIT_PER_IP: '1000000',
    SIGN_IN_HOURLY_LIMIT_PER_EMAIL: '1000',
    LOG_LEVEL: 'WARNING',
    PYTHONWARNINGS: 'ignore:::celery.platforms',
    ...overrides,
  };
  manageDatabase('create', databaseUrl);
  runPython(['-m', 'curbnote', 'migrate'], environment);
  const processes = {
    smtp: startPython(
      [
        '-m',
        'aiosmtpd',
        '--nosetuid',
        `--listen=127.0.0.1:${smtpPort}`,
        '--class=aiosmtpd.handlers.Mailbox',
        mailboxDirectory,
      ],
      {},
    ),
    worker: startWorker(environment),
    api: await startApi(apiPort, environment),
  };
  return {
    url,
    mailboxDirectory,
    environment,
    processes,
    async restartApi() {
      await processes.api.stop('SIGKILL');
      processes.api = await startApi(apiPort, environment);
    },
    async stop() {
      await Promise.all(Object.values(processes).map(child => child.stop()));
    },
  };
}

import { spawn, spawnSync, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';

export type Environment = Record<string, string | undefined>;

/** A problem that the developer can fix; its message says how, in one line. */
export class SetupError extends Error {}

export interface RunningProcess {
  pid: number | undefined;
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function startProcess(
  command: string,
  args: string[],
  options: { cwd: string; env?: Environment; stdio?: StdioOptions },
): RunningProcess {
  const child = spawn(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  const exited = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  exited.then(() => process.off('exit', killChild));
  return {
    pid: child.pid,
    exited,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export function startPython(
  args: string[],
  env: Environment,
  stdio?: StdioOptions,
): RunningProcess {
  return startProcess(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env,
    ...(stdio && { stdio }),
  });
}

/** Runs the server's Python to completion and returns its standard output. */
export function runPython(args: string[], env: Environment): string {
  if (!existsSync(PYTHON_PATH)) {
    throw new SetupError(
      'The server’s packages are missing: run `poetry install -C server`.',
    );
  }
  const result = spawnSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY, ...env },
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw new SetupError(result.stderr.trim());
  }
  return result.stdout;
}

/** Returns `port` if nothing listens on it, or any free port for 0. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new SetupError(
      `Port ${port} is in use: stop the program that listens on it.`,
    );
  });
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

import { execFileSync } from 'node:child_process';
import { runPython } from '../../dev/stack/processes';
import { manageDatabase } from '../../dev/stack/server';

export function createBackup({ environment }) {
  return execFileSync('pg_dump', ['--format=custom', environment.DATABASE_URL]);
}

/** Leaves the worker stopped, so the server sends no mail afterwards. */
export async function restoreBackup({ environment, processes }, backup) {
  const { DATABASE_URL: url } = environment;
  await processes.worker.stop();
  manageDatabase('drop', url);
  manageDatabase('create', url);
  execFileSync('pg_restore', ['--dbname', url], { input: backup });
  runPython(['-m', 'curbnote', 'reset-epoch'], environment);
}

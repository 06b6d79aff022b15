import { join } from 'node:path';

/** Every npm script runs from the repository's root. */
export const ROOT_DIRECTORY = process.cwd();
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
export const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache');
export const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

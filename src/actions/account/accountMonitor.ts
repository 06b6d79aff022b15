import type { SessionContext, SessionWorker } from '../../session/types';

export function createAccountMonitor(_context: SessionContext) {
  return { start() {}, stop() {} } satisfies SessionWorker;
}

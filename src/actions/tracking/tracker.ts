import type { SessionContext, SessionWorker } from '../../session/types';

export function createTracker(_context: SessionContext) {
  return { start() {}, stop() {} } satisfies SessionWorker;
}

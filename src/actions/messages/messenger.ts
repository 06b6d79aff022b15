import type { SessionContext, SessionWorker } from '../../session/types';

export function createMessenger(_context: SessionContext) {
  return { start() {}, stop() {} } satisfies SessionWorker;
}

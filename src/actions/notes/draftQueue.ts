import type { SessionContext, SessionWorker } from '../../session/types';

export function createDraftQueue(_context: SessionContext) {
  return { start() {}, stop() {} } satisfies SessionWorker;
}

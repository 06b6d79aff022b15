import type { SessionContext, SessionWorker } from '../../session/types';

export function createDocumentTransfers(_context: SessionContext) {
  return { start() {}, stop() {} } satisfies SessionWorker;
}

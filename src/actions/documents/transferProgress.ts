import { createEmitter } from '../../utils/emitter';

/** The running transfers, by document id. */
export function createTransferProgress() {
  const percentages = new Map<string, number>();
  const controllers = new Map<string, AbortController>();
  const changes = createEmitter();
  return {
    subscribe: changes.subscribe,
    /** Null while the document is not being transferred. */
    getPercentage: (documentId: string) => percentages.get(documentId) ?? null,
    abortTransfer: (documentId: string) => controllers.get(documentId)?.abort(),
    abortAllTransfers: () => controllers.forEach(each => each.abort()),
    async trackTransfer<Result>(
      documentId: string,
      transfer: (
        signal: AbortSignal,
        onProgress: (fraction: number) => void,
      ) => Promise<Result>,
    ): Promise<Result> {
      const controller = new AbortController();
      function reportProgress(fraction: number) {
        // A throttled progress event can arrive after its transfer has ended.
        if (controllers.get(documentId) === controller) {
          percentages.set(documentId, Math.floor(Math.min(fraction, 1) * 100));
          changes.emit();
        }
      }
      controllers.set(documentId, controller);
      reportProgress(0);
      try {
        return await transfer(controller.signal, reportProgress);
      } finally {
        controllers.delete(documentId);
        percentages.delete(documentId);
        changes.emit();
      }
    },
  };
}

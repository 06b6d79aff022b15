import { ApiError } from '../../api/ApiError';
import { createUploadClient } from '../../api/uploadClient';
import {
  listUploadableFiles,
  requeueLostUploads,
  setFileState,
} from '../../database/documentRepository';
import { loadSyncState } from '../../database/syncStateRepository';
import type { SessionContext } from '../../session/types';
import type { Unsubscribe } from '../../utils/emitter';
import { createSerialTask } from '../../utils/serialTask';
import { createFileStore } from './fileStore';
import { createTransferProgress } from './transferProgress';

const RETRY_DELAY_MS = 30_000;

/** Uploads attached files one at a time, beside record sync, and removes those no longer needed. */
export function createDocumentTransfers(context: SessionContext) {
  const { database, services, sync } = context;
  const files = createFileStore(context);
  const progress = createTransferProgress();
  let subscriptions: Unsubscribe[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let checkedEpoch: string | null | undefined;
  let isStopped = false;

  function createWorkerTask(task: () => Promise<void>) {
    return createSerialTask(async () => {
      if (!isStopped) {
        await task().catch(error => services.crashReporter.report(error));
      }
    });
  }

  async function uploadFile(id: string): Promise<void> {
    const uri = await files.findUri(id);
    if (isStopped) {
      return;
    }
    if (!uri) {
      return setFileState(database, id, 'failed');
    }
    try {
      await progress.trackTransfer(id, async (signal, onProgress) => {
        const api = await createUploadClient(context, {
          uri,
          signal,
          onProgress,
        });
        await api.put('/documents/{document_id}/file', {
          path: { document_id: id },
        });
        await setFileState(database, id, 'uploaded');
      });
      sync.syncNow();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (error.isTransient || error.status === 401) {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(uploadFiles, RETRY_DELAY_MS);
      } else {
        await setFileState(database, id, 'failed');
      }
    }
  }

  const removeUnusedFiles = createWorkerTask(files.removeUnusedFiles);
  const uploadFiles = createWorkerTask(async () => {
    const uploadableFiles = await listUploadableFiles(database);
    for (const { documentId } of uploadableFiles) {
      if (services.connectivity.isOnline()) {
        await uploadFile(documentId);
      }
    }
    if (uploadableFiles.length > 0) {
      await removeUnusedFiles();
    }
  });

  // Once per epoch: after any other sync, a new upload's storageId may not have been pulled yet.
  const resumeUploads = createWorkerTask(async () => {
    const { epoch } = await loadSyncState(database);
    if (epoch !== checkedEpoch) {
      await requeueLostUploads(database);
      checkedEpoch = epoch;
    }
    uploadFiles();
  });

  return {
    files,
    progress,
    uploadFiles,
    start() {
      subscriptions = [
        sync.onSynced(resumeUploads),
        database.subscribe(['documents'], removeUnusedFiles),
        services.connectivity.subscribe(
          isOnline => isOnline || progress.abortAllTransfers(),
        ),
      ];
      createWorkerTask(services.documents.removeTemporaryFiles)();
      removeUnusedFiles();
    },
    async stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      progress.abortAllTransfers();
      await Promise.all([resumeUploads(), uploadFiles(), removeUnusedFiles()]);
      clearTimeout(retryTimer);
    },
  };
}

import { Mutex } from 'async-mutex';
import {
  buildSaveFileStatement,
  FILE_TABLE,
  findFile,
  listFiles,
  removeFilesWithoutRecord,
} from '../../database/documentRepository';
import { buildStoredName } from '../../domain/documentFiles';
import type { PatientDocument, Unstamped } from '../../domain/records';
import type { TemporaryFile } from '../../services/documents';
import type { SessionContext } from '../../session/types';

/** Keeps the user's directory equal to the document_files table. */
export function createFileStore(context: SessionContext) {
  const { database, records, userId } = context;
  const { documents } = context.services;
  // A file reaches the directory before its row: no cleanup may run in between.
  const mutex = new Mutex();
  return {
    /** For an attached file, `record` is saved in the same transaction as the file's row. */
    addFile: (
      record: Unstamped<PatientDocument>,
      file: TemporaryFile,
      state: 'attached' | 'downloaded',
    ) =>
      mutex.runExclusive(async () => {
        const storedName = buildStoredName(record.id, record.fileName);
        await documents.storeFile(userId, storedName, file);
        await records.transact(transaction => {
          if (state === 'attached') {
            transaction.save('document', record);
          }
          transaction.execute(
            FILE_TABLE,
            buildSaveFileStatement({
              documentId: record.id,
              storedName,
              state,
            }),
          );
        });
      }),

    async findUri(documentId: string): Promise<string | null> {
      const file = await findFile(database, documentId);
      return file && documents.getStoredUri(userId, file.storedName);
    },

    removeUnusedFiles: () =>
      mutex.runExclusive(async () => {
        await removeFilesWithoutRecord(database);
        const files = await listFiles(database);
        const usedNames = new Set(files.map(file => file.storedName));
        for (const storedName of await documents.listStoredNames(userId)) {
          if (!usedNames.has(storedName)) {
            await documents.removeStoredFile(userId, storedName);
          }
        }
      }),
  };
}

import { createUploadClient } from '../../api/uploadClient';
import type { Schemas } from '../../domain/records';
import type { TemporaryFile } from '../../services/documents';
import type { SessionContext } from '../../session/types';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export type ImportPreview = Schemas['ImportPreview'];
export type ImportField = NonNullable<Schemas['ImportColumn']['field']>;
export type DateOrder = NonNullable<ImportPreview['dateOrder']>;

/** The user's answers. The server decides an omitted one from the file. */
export interface ImportChoices {
  fields?: (ImportField | null)[];
  dateOrder?: DateOrder;
}

function buildQuery({ fields, dateOrder }: ImportChoices) {
  return { fields: fields?.join(','), dateOrder };
}

export async function previewImport(
  session: SessionContext,
  file: TemporaryFile,
  choices: ImportChoices,
): Promise<ImportPreview> {
  // The server can skip a patient who was added on this phone only once it has them.
  await session.sync.syncNow();
  const api = await createUploadClient(session, file);
  return api.post('/imports/patients/preview', { query: buildQuery(choices) });
}

/** Resolves with the number of patients added. */
export async function importPatients(
  session: SessionContext,
  file: TemporaryFile,
  choices: ImportChoices,
  isShared: boolean,
): Promise<number> {
  const api = await createUploadClient(session, file);
  const { addedCount } = await api.post('/imports/patients', {
    query: { ...buildQuery(choices), isShared },
  });
  await session.sync.syncNow();
  return addedCount;
}

import { ApiError } from '../../api/ApiError';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import {
  buildRemoveFileStatement,
  FILE_TABLE,
  setFileState,
} from '../../database/documentRepository';
import { toInstant } from '../../domain/dates';
import {
  isPhoto,
  isTiff,
  joinFileName,
  splitFileName,
} from '../../domain/documentFiles';
import { createId } from '../../domain/ids';
import type { PatientDocument } from '../../domain/records';
import type { FileSource } from '../../services/documents';
import type { Session } from '../../session/openSession';
import { formatLongDate, formatTime } from '../../utils/format';
import { eraseTiffLocation, pickFileWithinLimit } from './pickFile';

export const MAX_DOCUMENT_BYTES = LIMITS.Document.sizeBytes.maximum;
const MAX_NAME_LENGTH = LIMITS.Document.fileName.maxLength;

/** Resolves with false when the user cancels, and rejects with a FileError for a refused file. */
export async function attachDocument(
  { documentTransfers, services, userId }: Session,
  patientId: string,
  source: FileSource,
): Promise<boolean> {
  const file = await pickFileWithinLimit(services.documents, {
    source,
    maxBytes: MAX_DOCUMENT_BYTES,
    isCompressible: isPhoto,
  });
  if (!file) {
    return false;
  }
  if (isTiff(file.mime, file.name)) {
    await eraseTiffLocation(services.documents, file);
  }
  const timeMs = services.clock.getTime();
  const { baseName, extension } = splitFileName(file.name?.trim() ?? '');
  const fileName = joinFileName(
    baseName ||
      TEXT.documents.formatDefaultName(
        isPhoto(file.mime),
        `${formatLongDate(timeMs)}, ${formatTime(timeMs)}`,
      ),
    isPhoto(file.mime) ? '.jpg' : extension,
    MAX_NAME_LENGTH,
  );
  await documentTransfers.files.addFile(
    {
      id: createId(),
      patientId,
      ownerId: userId,
      fileName,
      mime: file.mime,
      sizeBytes: file.sizeBytes,
      storageId: null,
      uploadedAt: toInstant(timeMs),
    },
    file,
    'attached',
  );
  return true;
}

async function downloadDocument(
  { documentTransfers, services, getToken }: Session,
  record: PatientDocument,
): Promise<void> {
  const { files, progress } = documentTransfers;
  await progress.trackTransfer(record.id, async (signal, onProgress) => {
    const { status, file } = await services.documents
      .downloadFile({
        url: `${services.config.apiUrl}/documents/${record.id}/file`,
        headers: { Authorization: `Bearer ${getToken()}` },
        signal,
        onProgress: byteCount => onProgress(byteCount / record.sizeBytes),
      })
      .catch(() => Promise.reject(new ApiError(null, 'unreachable')));
    if (!file) {
      throw new ApiError(status, status === 404 ? 'not_found' : 'refused');
    }
    // A captive portal answers 200 with its own page.
    if (file.sizeBytes !== record.sizeBytes) {
      await services.documents.discardFile(file);
      throw new ApiError(null, 'unreachable');
    }
    await files.addFile(record, file, 'downloaded');
  });
}

/** Returns the file's URI on this phone, downloading the file first if it is not here. */
export async function loadDocumentUri(
  session: Session,
  record: PatientDocument,
): Promise<string> {
  const { files } = session.documentTransfers;
  let uri = await files.findUri(record.id);
  if (!uri) {
    await downloadDocument(session, record);
    uri = await files.findUri(record.id);
  }
  if (!uri) {
    throw new ApiError(404, 'not_found');
  }
  return uri;
}

/** Keeps the extension, by which viewers recognize the file. */
export function renameDocument(
  { records }: Session,
  record: PatientDocument,
  baseName: string,
): Promise<void> {
  const { extension } = splitFileName(record.fileName);
  return records.update('document', record.id, {
    fileName: joinFileName(baseName, extension, MAX_NAME_LENGTH),
  });
}

export async function retryUpload(
  { database, documentTransfers }: Session,
  documentId: string,
): Promise<void> {
  await setFileState(database, documentId, 'attached');
  documentTransfers.uploadFiles();
}

export async function deleteDocument(
  { documentTransfers, records }: Session,
  documentId: string,
): Promise<void> {
  await records.transact(transaction => {
    transaction.remove('document', documentId);
    transaction.execute(FILE_TABLE, buildRemoveFileStatement(documentId));
  });
  documentTransfers.progress.abortTransfer(documentId);
}

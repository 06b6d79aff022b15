import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { splitFileName } from '../../domain/documentFiles';
import { createId } from '../../domain/ids';
import {
  FileError,
  IMAGE_JPEG_QUALITY,
  IMAGE_MAX_SIDE_PIXELS,
  NoViewerError,
  type DocumentService,
  type DownloadRequest,
  type TemporaryFile,
} from '../documents';

const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/patient-files`;
const DEFAULT_MIME = 'application/octet-stream';
const DOWNLOAD_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 100;

const PHOTO_ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'unreadable',
} as const;

function getUserDirectory(userId: string): string {
  return `${RNFS.DocumentDirectoryPath}/patient-files/${userId}`;
}

function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function toUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function createTemporaryPath(extension = ''): Promise<string> {
  await RNFS.mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${createId()}${extension}`;
}

async function describeFile(
  path: string,
  details: Pick<TemporaryFile, 'name' | 'mime'>,
): Promise<TemporaryFile> {
  const { size } = await RNFS.stat(path);
  return { ...details, uri: toUri(path), sizeBytes: Number(size) };
}

/** Moves a library's output to where `removeTemporaryFiles` finds it after a kill. */
async function moveToTemporaryDirectory(
  uri: string,
  details: Pick<TemporaryFile, 'name' | 'mime'>,
): Promise<TemporaryFile> {
  const path = await createTemporaryPath(splitFileName(uri).extension);
  await RNFS.moveFile(toPath(uri), path);
  return describeFile(path, details);
}

async function pickPhoto(launchPicker: typeof launchCamera) {
  const { didCancel, errorCode, assets } = await launchPicker({
    mediaType: 'photo',
  });
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new FileError(PHOTO_ERROR_CODES[errorCode ?? 'others']);
  }
  // The picker's own type is unreliable on iOS, and every photo is encoded again as JPEG.
  return moveToTemporaryDirectory(uri, { name: null, mime: 'image/jpeg' });
}

async function pickDocument(
  validateFile: Parameters<DocumentService['pickFile']>[1],
) {
  const [picked] = await pick().catch(error => {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [null];
    }
    throw new FileError('unreadable');
  });
  if (!picked) {
    return null;
  }
  const { uri, name, size } = picked;
  const mime = picked.type ?? DEFAULT_MIME;
  if (size !== null) {
    validateFile({ mime, sizeBytes: size });
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `file${splitFileName(name ?? '').extension}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new FileError('unreadable');
  }
  const file = await moveToTemporaryDirectory(copy.localUri, { name, mime });
  // keepLocalCopy creates a directory for each call.
  await removePath(toPath(copy.localUri).replace(/\/[^/]+$/, ''));
  return file;
}

function downloadToPath(
  { url, headers, signal, onProgress }: DownloadRequest,
  path: string,
): Promise<RNFS.DownloadResult> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      // Photos and PDFs are compressed already.
      headers: { ...headers, 'Accept-Encoding': 'identity' },
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only when there is a `begin` callback.
      begin: () => onProgress(0),
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // iOS leaves `promise` pending when an interrupted download could be resumed.
      resumable: () => reject(new Error(`jobId=${jobId} was interrupted`)),
    });
    signal.addEventListener('abort', () => {
      RNFS.stopDownload(jobId);
      reject(new Error(`jobId=${jobId} was aborted`));
    });
    promise.then(resolve, reject);
  });
}

export function createNativeDocumentService(): DocumentService {
  return {
    pickFile: (source, validateFile) =>
      source === 'files'
        ? pickDocument(validateFile)
        : pickPhoto(source === 'camera' ? launchCamera : launchImageLibrary),
    async compressImage(file) {
      const keepMetadata = false;
      const resized = await ImageResizer.createResizedImage(
        file.uri,
        IMAGE_MAX_SIDE_PIXELS,
        IMAGE_MAX_SIDE_PIXELS,
        'JPEG',
        IMAGE_JPEG_QUALITY,
        0,
        undefined,
        keepMetadata,
        { mode: 'contain', onlyScaleDown: true },
      )
        .catch(() => Promise.reject(new FileError('unreadable')))
        .finally(() => removePath(toPath(file.uri)));
      return moveToTemporaryDirectory(resized.uri, {
        name: file.name,
        mime: 'image/jpeg',
      });
    },
    readContent: async ({ uri }) =>
      atob(await RNFS.readFile(toPath(uri), 'base64')),
    eraseRange: ({ uri }, { offset, length }) =>
      RNFS.write(toPath(uri), btoa('\0'.repeat(length)), offset, 'base64'),
    async downloadFile(request) {
      const path = await createTemporaryPath();
      try {
        const { statusCode: status } = await downloadToPath(request, path);
        const details = { name: null, mime: DEFAULT_MIME };
        return {
          status,
          file: status === 200 ? await describeFile(path, details) : null,
        };
      } catch (error) {
        await removePath(path);
        throw error;
      }
    },
    discardFile: file => removePath(toPath(file.uri)),
    removeTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY),

    async storeFile(userId, storedName, file) {
      const directory = getUserDirectory(userId);
      await RNFS.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
      // iOS refuses to move onto an existing file.
      await removePath(`${directory}/${storedName}`);
      await RNFS.moveFile(toPath(file.uri), `${directory}/${storedName}`);
    },
    async listStoredNames(userId) {
      const directory = getUserDirectory(userId);
      return (await RNFS.exists(directory)) ? RNFS.readdir(directory) : [];
    },
    async getStoredUri(userId, storedName) {
      const path = `${getUserDirectory(userId)}/${storedName}`;
      return (await RNFS.exists(path)) ? toUri(path) : null;
    },
    removeStoredFile: (userId, storedName) =>
      removePath(`${getUserDirectory(userId)}/${storedName}`),
    async removeUserFiles(userId) {
      await removePath(getUserDirectory(userId));
      await removePath(TEMPORARY_DIRECTORY);
    },

    async buildUploadForm(uri) {
      const form = new FormData();
      // The server ignores the part's name and type, so no text of the user's enters a header.
      form.append('file', { uri, name: 'file', type: DEFAULT_MIME });
      return form;
    },
    async viewFile({ uri, mime }, title) {
      await viewDocument({ uri, mimeType: mime, headerTitle: title }).catch(
        () => Promise.reject(new NoViewerError(mime)),
      );
    },
  };
}

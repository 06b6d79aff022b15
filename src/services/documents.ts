import type { ByteRange } from '../domain/tiff';

export type FileSource = 'camera' | 'photos' | 'files';

export interface LocalFile {
  uri: string;
  mime: string;
}

/** A temporary copy. Pass it to `storeFile` or `discardFile`. */
export interface TemporaryFile extends LocalFile {
  /** The user's name for the file; null for a photo, whose name the system generates. */
  name: string | null;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export type FileErrorCode =
  | 'permission_denied'
  | 'camera_unavailable'
  | 'unreadable'
  | 'empty'
  | 'too_large';

/** Why a picked file was refused. Unlike a library's error, it never holds a file name. */
export class FileError extends Error {
  constructor(readonly code: FileErrorCode, readonly sizeBytes = 0) {
    super(`file operation failed: code=${code} sizeBytes=${sizeBytes}`);
    this.name = 'FileError';
  }
}

export class NoViewerError extends Error {
  constructor(mime: string) {
    super(`no installed viewer opens mime=${mime}`);
    this.name = 'NoViewerError';
  }
}

export const IMAGE_MAX_SIDE_PIXELS = 2560;
export const IMAGE_JPEG_QUALITY = 80;

export interface DocumentService {
  /**
   * Resolves with null when the user cancels. `validateFile` may throw to refuse a file by its
   * reported size, before a slow copy; it is not called when the system reports none.
   */
  pickFile(
    source: FileSource,
    validateFile: (file: Pick<TemporaryFile, 'mime' | 'sizeBytes'>) => void,
  ): Promise<TemporaryFile | null>;
  /** Replaces `file` by a scaled-down JPEG without metadata. */
  compressImage(file: TemporaryFile): Promise<TemporaryFile>;
  /** One character per byte. */
  readContent(file: TemporaryFile): Promise<string>;
  /** Overwrites `range` with zeros. The file keeps its size. */
  eraseRange(file: TemporaryFile, range: ByteRange): Promise<void>;
  /** Rejects when no complete reply arrives. `file` is null unless `status` is 200. */
  downloadFile(
    request: DownloadRequest,
  ): Promise<{ status: number; file: TemporaryFile | null }>;
  discardFile(file: TemporaryFile): Promise<void>;
  removeTemporaryFiles(): Promise<void>;

  /** Moves `file` into the user's directory, which is excluded from backups. */
  storeFile(
    userId: string,
    storedName: string,
    file: TemporaryFile,
  ): Promise<void>;
  listStoredNames(userId: string): Promise<string[]>;
  /** Null when the file is absent. Do not store a URI: it changes when the app is updated. */
  getStoredUri(userId: string, storedName: string): Promise<string | null>;
  removeStoredFile(userId: string, storedName: string): Promise<void>;
  removeUserFiles(userId: string): Promise<void>;

  /** A multipart body with the file as its one part, which is named "file". */
  buildUploadForm(uri: string): Promise<FormData>;
  /** Opens the system's viewer, or rejects with a NoViewerError. */
  viewFile(file: LocalFile, title: string): Promise<void>;
}

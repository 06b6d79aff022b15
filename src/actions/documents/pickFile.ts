import { findLocationRanges } from '../../domain/tiff';
import {
  FileError,
  type DocumentService,
  type FileSource,
  type TemporaryFile,
} from '../../services/documents';

interface PickOptions {
  source: FileSource;
  maxBytes: number;
  /** A file of such a type is compressed, and the limit applies to the result. */
  isCompressible?(mime: string): boolean;
}

function findSizeError(sizeBytes: number, maxBytes: number): FileError | null {
  if (sizeBytes === 0) {
    return new FileError('empty');
  }
  return sizeBytes > maxBytes ? new FileError('too_large', sizeBytes) : null;
}

/** Resolves with null when the user cancels. A refused file leaves no copy behind. */
export async function pickFileWithinLimit(
  documents: DocumentService,
  { source, maxBytes, isCompressible }: PickOptions,
): Promise<TemporaryFile | null> {
  const picked = await documents.pickFile(source, ({ mime, sizeBytes }) => {
    // A reported size of 0 can mean that a cloud file has not been downloaded yet.
    if (sizeBytes > maxBytes && !isCompressible?.(mime)) {
      throw new FileError('too_large', sizeBytes);
    }
  });
  if (!picked) {
    return null;
  }
  const file = isCompressible?.(picked.mime)
    ? await documents.compressImage(picked)
    : picked;
  const sizeError = findSizeError(file.sizeBytes, maxBytes);
  if (sizeError) {
    await documents.discardFile(file);
    throw sizeError;
  }
  return file;
}

/** Edits the file in place, since encoding it again would keep only its first page. */
export async function eraseTiffLocation(
  documents: DocumentService,
  file: TemporaryFile,
): Promise<void> {
  const ranges = findLocationRanges(await documents.readContent(file));
  if (!ranges) {
    await documents.discardFile(file);
    throw new FileError('unreadable');
  }
  for (const range of ranges) {
    await documents.eraseRange(file, range);
  }
}

// TIFF is left out: a fax has many pages, and the resizer would keep only the first.
const PHOTO_MIME = /^image\/(jpe?g|png|hei[cf]|webp|avif|bmp|gif)$/i;
const TIFF_TYPE = /(^image\/.*|\.)(tiff?|dng)$/i;
const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

export function isPhoto(mime: string): boolean {
  return PHOTO_MIME.test(mime);
}

/** DNG, a camera's raw format, has TIFF's structure. */
export function isTiff(mime: string, fileName: string | null): boolean {
  return TIFF_TYPE.test(mime) || TIFF_TYPE.test(fileName ?? '');
}

/** The extension includes its period, and is empty unless it is safe in a path. */
export function splitFileName(fileName: string): {
  baseName: string;
  extension: string;
} {
  const extension = fileName.match(/.(\.[a-z0-9]{1,8})$/i)?.[1] ?? '';
  return {
    baseName: fileName.slice(0, fileName.length - extension.length),
    extension,
  };
}

/** Removes control and direction characters, and shortens `baseName` to fit `maxLength`. */
export function joinFileName(
  baseName: string,
  extension: string,
  maxLength: number,
): string {
  // eslint-disable-next-line no-control-regex
  const cleanName = baseName.replace(/[\x00-\x1f\u202a-\u202e]/g, ' ').trim();
  return (
    [...cleanName].slice(0, maxLength - extension.length).join('') + extension
  );
}

/** The name on disk. It holds none of the user's text; viewers choose by its extension. */
export function buildStoredName(documentId: string, fileName: string): string {
  return documentId + splitFileName(fileName).extension.toLowerCase();
}

/** "412 KB", "1.1 MB". Rounds up, so that a file over a limit never shows as the limit. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`
    : `${Math.ceil((sizeBytes / BYTES_PER_MB) * 10) / 10} MB`;
}

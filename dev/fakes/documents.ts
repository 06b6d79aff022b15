import axios from 'axios';
import {
  FileError,
  NoViewerError,
  type DocumentService,
  type TemporaryFile,
} from '../../src/services/documents';
import { createStoredValue, type FakeEnvironment } from './environment';
import { createBrowserFileHost } from './files/browserFileHost';
import type { PickedBlob } from './files/FileHost';
import { createMemoryFileHost } from './files/memoryFileHost';

export const CAMERA_STATES = ['allowed', 'denied', 'unavailable'] as const;

export function createFakeDocumentService(environment: FakeEnvironment) {
  const { disk, httpAdapter, isAirplaneMode } = environment;
  const host =
    environment.host === 'preview'
      ? createBrowserFileHost()
      : createMemoryFileHost(disk);
  const blobsByUri = new Map<string, Blob>();
  const temporaryUris = new Set<string>();
  const controls = {
    camera: createStoredValue<(typeof CAMERA_STATES)[number]>(
      disk,
      'camera',
      'allowed',
    ),
    /** False stands for an Android phone with no app for the file's type. */
    hasViewer: createStoredValue(disk, 'hasViewer', true),
    /** What the next pickers return, in place of the file dialog. */
    queuedPicks: [] as PickedBlob[],
    viewedFiles: [] as { title: string; blob: Blob }[],
    temporaryUris,
  };

  function createUri(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
  }

  function readBlob(uri: string): Blob {
    const blob = blobsByUri.get(uri);
    if (!blob) {
      throw new Error(`uri=${uri} does not exist`);
    }
    return blob;
  }

  function createTemporaryFile(blob: Blob, name: string | null): TemporaryFile {
    const uri = createUri(blob);
    const mime = blob.type || 'application/octet-stream';
    temporaryUris.add(uri);
    return { uri, name, mime, sizeBytes: blob.size };
  }

  function removeTemporaryFile(uri: string): void {
    temporaryUris.delete(uri);
    blobsByUri.delete(uri);
    URL.revokeObjectURL(uri);
  }

  function assertOnline(): void {
    if (isAirplaneMode.get()) {
      throw new Error('airplane mode is on');
    }
  }

  const service: DocumentService = {
    async pickFile(source, validateFile) {
      const camera = controls.camera.get();
      if (source === 'camera' && camera !== 'allowed') {
        throw new FileError(
          camera === 'denied' ? 'permission_denied' : 'camera_unavailable',
        );
      }
      const picked =
        controls.queuedPicks.shift() ?? (await host.chooseFile(source));
      if (!picked) {
        return null;
      }
      const { name, blob } = picked;
      if (source !== 'files') {
        return { ...createTemporaryFile(blob, null), mime: 'image/jpeg' };
      }
      validateFile({ mime: blob.type, sizeBytes: blob.size });
      return createTemporaryFile(blob, name);
    },
    async compressImage({ uri, name }) {
      const jpeg = await host
        .encodeJpeg(readBlob(uri))
        .catch(() => Promise.reject(new FileError('unreadable')))
        .finally(() => removeTemporaryFile(uri));
      return createTemporaryFile(jpeg, name);
    },
    async readContent({ uri }) {
      const bytes = new Uint8Array(await readBlob(uri).arrayBuffer());
      return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
    },
    async eraseRange({ uri }, { offset, length }) {
      const blob = readBlob(uri);
      const bytes = new Uint8Array(await blob.arrayBuffer());
      bytes.fill(0, offset, offset + length);
      blobsByUri.set(uri, new Blob([bytes], { type: blob.type }));
    },
    async downloadFile({ url, headers, signal, onProgress }) {
      assertOnline();
      const { status, data, ...response } = await axios.get(url, {
        adapter: httpAdapter,
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: event => onProgress(event.loaded),
      });
      assertOnline();
      const type = String(response.headers['content-type']);
      return {
        status,
        file:
          status === 200
            ? createTemporaryFile(new Blob([data], { type }), null)
            : null,
      };
    },
    discardFile: async ({ uri }) => removeTemporaryFile(uri),
    removeTemporaryFiles: async () =>
      temporaryUris.forEach(removeTemporaryFile),

    async storeFile(userId, storedName, { uri }) {
      await host.writeFile(`${userId}/${storedName}`, readBlob(uri));
      removeTemporaryFile(uri);
    },
    listStoredNames: async userId =>
      (await host.listPaths())
        .filter(path => path.startsWith(`${userId}/`))
        .map(path => path.slice(userId.length + 1)),
    async getStoredUri(userId, storedName) {
      const blob = await host.readFile(`${userId}/${storedName}`);
      return blob ? createUri(blob) : null;
    },
    removeStoredFile: (userId, storedName) =>
      host.removeFile(`${userId}/${storedName}`),
    async removeUserFiles(userId) {
      for (const storedName of await service.listStoredNames(userId)) {
        await service.removeStoredFile(userId, storedName);
      }
      await service.removeTemporaryFiles();
    },

    async buildUploadForm(uri) {
      const form = new FormData();
      form.append('file', readBlob(uri), 'file');
      return form;
    },
    async viewFile({ uri, mime }, title) {
      if (!controls.hasViewer.get()) {
        throw new NoViewerError(mime);
      }
      // Only a PDF or a photo is shown: the browser would run the scripts of other types.
      const isInert = mime === 'application/pdf' || mime === 'image/jpeg';
      const type = isInert ? mime : 'application/octet-stream';
      const blob = new Blob([readBlob(uri)], { type });
      controls.viewedFiles.push({ title, blob });
      host.showFile(createUri(blob));
    },
  };
  return { ...service, ...controls };
}

import type { FakeDisk } from '../environment';
import type { FileHost } from './FileHost';

const filesByDisk = new WeakMap<FakeDisk, Map<string, Blob>>();

/** For Node, which has no file dialog and no image codec: an image keeps its bytes. */
export function createMemoryFileHost(disk: FakeDisk): FileHost {
  const files = filesByDisk.get(disk) ?? new Map<string, Blob>();
  filesByDisk.set(disk, files);
  return {
    readFile: async path => files.get(path),
    async writeFile(path, blob) {
      files.set(path, blob);
    },
    async removeFile(path) {
      files.delete(path);
    },
    listPaths: async () => [...files.keys()],
    chooseFile: async () => null,
    encodeJpeg: async image => new Blob([image], { type: 'image/jpeg' }),
    showFile() {},
  };
}

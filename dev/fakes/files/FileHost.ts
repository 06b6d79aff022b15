import type { FileSource } from '../../../src/services/documents';

export interface PickedBlob {
  name: string;
  blob: Blob;
}

/** The parts of the document fake that differ between the browser and Node. */
export interface FileHost {
  /** Stored files outlive an app kill. */
  readFile(path: string): Promise<Blob | undefined>;
  writeFile(path: string, blob: Blob): Promise<void>;
  removeFile(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  chooseFile(source: FileSource): Promise<PickedBlob | null>;
  encodeJpeg(image: Blob): Promise<Blob>;
  showFile(uri: string): void;
}

import { createStore, del, get, keys, set } from 'idb-keyval';
import {
  IMAGE_JPEG_QUALITY,
  IMAGE_MAX_SIDE_PIXELS,
  type FileSource,
} from '../../../src/services/documents';
import type { FileHost, PickedBlob } from './FileHost';

function chooseFile(source: FileSource): Promise<PickedBlob | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = source === 'files' ? '' : 'image/*';
  return new Promise(resolve => {
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, blob: file } : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function encodeJpeg(image: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const scale = Math.min(1, IMAGE_MAX_SIDE_PIXELS / Math.max(width, height));
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: IMAGE_JPEG_QUALITY / 100,
  });
}

/** Real files: the browser's file dialog, a canvas and IndexedDB. */
export function createBrowserFileHost(): FileHost {
  const store = createStore('curbnote-files', 'files');
  return {
    readFile: path => get(path, store),
    // A copy, since a picked File only refers to the user's file.
    writeFile: async (path, blob) =>
      set(path, new Blob([await blob.arrayBuffer()], blob), store),
    removeFile: path => del(path, store),
    listPaths: () => keys<string>(store),
    chooseFile,
    encodeJpeg,
    showFile: uri => window.open(uri),
  };
}

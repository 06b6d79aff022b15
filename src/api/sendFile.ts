import axios from 'axios';
import type { DeviceServices } from '../services';
import type { LocalFile } from '../services/documents';
import { ApiError } from './ApiError';
import { readResponse } from './client';

// Enough for 25 MB at 250 kbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

interface FileRequest {
  method: 'post' | 'put';
  path: string;
  file: LocalFile;
  query?: object;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

interface Sender {
  services: Pick<DeviceServices, 'config' | 'documents' | 'httpAdapter'>;
  getToken(): string | null;
}

/** Sends `file` as a multipart body. Every failure of the request rejects with an ApiError. */
export async function sendFile<Reply>(
  { services, getToken }: Sender,
  { method, path, file, query, signal, onProgress }: FileRequest,
): Promise<Reply> {
  const response = await axios
    .request({
      adapter: services.httpAdapter,
      baseURL: services.config.apiUrl,
      method,
      url: path,
      params: query,
      data: await services.documents.buildUploadForm(file),
      headers: {
        Authorization: `Bearer ${getToken()}`,
        // Without it, axios labels the body as URL-encoded, which Android refuses to send.
        'Content-Type': 'multipart/form-data',
      },
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      validateStatus: null,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    })
    .catch(() => Promise.reject(new ApiError(null, 'unreachable')));
  return readResponse(response) as Reply;
}

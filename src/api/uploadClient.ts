import type { DeviceServices } from '../services';
import { createApiClient, type ApiClient } from './client';

// Enough for 25 MB at 250 kbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

interface Sender {
  services: Pick<DeviceServices, 'config' | 'documents' | 'httpAdapter'>;
  getToken(): string | null;
}

interface Upload {
  uri: string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** An API client whose requests have the file at `uri` as their multipart body. */
export async function createUploadClient(
  { services, getToken }: Sender,
  { uri, signal, onProgress }: Upload,
): Promise<ApiClient> {
  const form = await services.documents.buildUploadForm(uri);
  return createApiClient({
    baseUrl: services.config.apiUrl,
    getToken,
    // The next sync meets the same refusal, and leads to sign-in.
    onUnauthorized() {},
    adapter(config) {
      // axios has labelled the empty body as URL-encoded, which Android refuses for a form.
      config.headers.setContentType('multipart/form-data');
      return services.httpAdapter({
        ...config,
        data: form,
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      });
    },
  });
}

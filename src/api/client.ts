import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { ApiError } from './ApiError';
import type { Method, MethodCall } from './operations';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ApiClient = { [M in Method]: MethodCall<M> };

interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  getToken(): string | null;
  onUnauthorized(error: ApiError): void;
}

interface UntypedRequest {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
}

function readResponse({ status, data }: AxiosResponse): unknown {
  if (status === 204) {
    return undefined;
  }
  // A captive portal or a proxy answers with a page, whatever its status.
  const isJson = typeof data === 'object' && data !== null;
  if (isJson && status < 300) {
    return data;
  }
  if (isJson && typeof data.code === 'string') {
    throw new ApiError(status, data.code, data.fields);
  }
  throw status === 413
    ? new ApiError(status, 'payload_too_large')
    : new ApiError(null, 'unreachable');
}

/** Typed by the server's OpenAPI document. Every failure rejects with an ApiError. */
export function createApiClient({
  baseUrl,
  adapter,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const instance = axios.create({
    baseURL: baseUrl,
    adapter,
    validateStatus: null,
  });

  async function sendRequest(
    method: Method,
    template: string,
    request: UntypedRequest = {},
  ) {
    const token = getToken();
    const response = await instance
      .request({
        method,
        url: template.replace(/\{(\w+)\}/g, (_match, name) =>
          encodeURIComponent(request.path?.[name] ?? ''),
        ),
        params: request.query,
        data: request.body,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      .catch(() => {
        throw new ApiError(null, 'unreachable');
      });
    try {
      return readResponse(response);
    } catch (error) {
      if (
        error instanceof ApiError &&
        error.status === 401 &&
        token &&
        token === getToken()
      ) {
        onUnauthorized(error);
      }
      throw error;
    }
  }

  const bindMethod = <M extends Method>(method: M) =>
    sendRequest.bind(null, method) as unknown as MethodCall<M>;
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

import type { AxiosAdapter } from 'axios';
import type {
  Method,
  PathFor,
  RequestBody,
  ResponseBody,
} from '../../src/api/operations';
import type { User } from '../../src/domain/records';
import { HttpError } from './HttpError';
import { PushHandler } from './PushHandler';
import { RecordLog } from './RecordLog';

export { HttpError };

const MAX_BODY_BYTES = 5 * 1024 * 1024;

export interface HandlerRequest<Body> {
  body: Body;
  query: Record<string, string>;
  user: User;
}

type Handler<Body, Reply> = (
  request: HandlerRequest<Body>,
) => Reply | Promise<Reply>;

/** The API in memory, as an axios adapter. A route without a handler answers 503. */
export class InMemoryServer {
  readonly requests: { method: string; path: string; body: unknown }[] = [];
  private readonly handlers = new Map<string, Handler<never, unknown>>();
  private readonly usersByToken = new Map<string, User>();
  readonly records = new RecordLog();
  readonly pushHandler = new PushHandler(this.records);

  constructor() {
    this.setHandler('get', '/me', ({ user }) => user);
    this.setHandler('post', '/sync/push', ({ user, body }) =>
      this.pushHandler.push(user, body),
    );
    this.setHandler('get', '/sync/pull', ({ user, query }) =>
      this.records.pull(user, query.since),
    );
  }

  /** Registers `user` and returns a session token. Call it again to change their membership. */
  createToken(user: User): string {
    this.records.setUser(user);
    this.usersByToken.set(`token-${user.id}`, user);
    return `token-${user.id}`;
  }

  /** Sets a route's reply. Throw HttpError to refuse. */
  setHandler<M extends Method, Path extends PathFor<M>>(
    method: M,
    path: Path,
    handler: Handler<RequestBody<M, Path>, ResponseBody<M, Path>>,
  ): void {
    this.handlers.set(`${method} ${path}`, handler);
  }

  readonly adapter: AxiosAdapter = async config => {
    const { method = 'get', url: path = '' } = config;
    const body = config.data ? JSON.parse(config.data) : undefined;
    this.requests.push({ method, path, body });
    const reply = (status: number, data: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(data),
    });
    const route = [...this.handlers.keys()].find(key =>
      new RegExp(`^${key.replace(/\{\w+\}/g, '[^/]+')}$`).test(
        `${method} ${path}`,
      ),
    );
    const user = this.usersByToken.get(
      String(config.headers.Authorization).replace('Bearer ', ''),
    );
    try {
      if (!route) {
        throw new HttpError(503, 'service_unavailable');
      }
      if (Buffer.byteLength(config.data ?? '') > MAX_BODY_BYTES) {
        throw new HttpError(413, 'payload_too_large');
      }
      if (!user && !path.startsWith('/auth/')) {
        throw new HttpError(401, 'token_invalid');
      }
      const data = await this.handlers.get(route)!({
        body: body as never,
        query: config.params ?? {},
        user: user!,
      });
      return reply(data === undefined ? 204 : 200, data);
    } catch (error) {
      if (error instanceof HttpError) {
        return reply(error.status, error.body);
      }
      throw error;
    }
  };
}

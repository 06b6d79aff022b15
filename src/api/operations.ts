import type { paths } from './generated/schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type JsonContent<Value> = Value extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : undefined;

export type RequestBody<
  M extends Method,
  Path extends keyof paths,
> = paths[Path][M] extends { requestBody: infer Body }
  ? JsonContent<Body>
  : undefined;

export type ResponseBody<
  M extends Method,
  Path extends keyof paths,
> = paths[Path][M] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type UrlParameters<Operation> = Operation extends { parameters: infer Groups }
  ? Pick<Groups, keyof Groups & ('path' | 'query')>
  : never;

type RequestOptions<M extends Method, Path extends keyof paths> = UrlParameters<
  paths[Path][M]
> & { timeoutMs?: number } & (RequestBody<M, Path> extends undefined
    ? unknown
    : { body: RequestBody<M, Path> });

export type MethodCall<M extends Method> = <Path extends PathFor<M>>(
  path: Path,
  ...request: {} extends RequestOptions<M, Path>
    ? [RequestOptions<M, Path>?]
    : [RequestOptions<M, Path>]
) => Promise<ResponseBody<M, Path>>;

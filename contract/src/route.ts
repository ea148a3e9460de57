import type { z } from 'zod';

/** One operation of the API. The server validates with it, and the app takes its types from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` marks a path parameter. */
  path: string;
  summary: string;
  /** Needs no access token. */
  open?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is raw bytes (`application/octet-stream`). */
  bytes?: true;
  /** The most bytes that the body may have, where that is not `limits.jsonBytes`. */
  bodyLimit?: number;
  /** Without one the reply is an empty 204. */
  reply?: z.ZodType;
}

export const defineRoutes = <const T extends Record<string, Route>>(routes: T): T => routes;

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type Params<R extends Route> = Record<ParamNames<R['path']>, string>;

/** What the caller receives. */
export type ReplyOf<R extends Route> = R extends { reply: z.ZodType } ? z.output<R['reply']> : void;

/** What the caller sends: `params`, `query` and `body`, each only where the route has one. */
export type CallOf<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? { params?: undefined }
  : { params: Params<R> }) &
  (R extends { query: z.ZodType } ? { query?: Partial<z.output<R['query']>> } : { query?: undefined }) &
  (R extends { body: z.ZodType }
    ? { body: z.input<R['body']> }
    : R extends { bytes: true }
      ? { body: Uint8Array | Blob }
      : { body?: undefined });

/** The path and query string of one call. */
export function urlOf(
  route: Route,
  params: Record<string, string> = {},
  query: Record<string, unknown> = {},
): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

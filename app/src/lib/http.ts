import { type AccessClaims, authRoutes } from '@vlm/contract/auth';
import { errorBody } from '@vlm/contract/common';
import { type CallOf, type ReplyOf, type Route, urlOf } from '@vlm/contract/route';
import { fetch } from 'expo/fetch';
import { jwtDecode } from 'jwt-decode';
import { commonText } from '../constants/common';
import { ApiError, UnreachableError } from './errors';
import { createSignal } from './listeners';
import { serverUrl } from './server';
import { loadSession, saveSession, sessionStore } from './session';

interface CallOptions {
  signal?: AbortSignal;
  /** 30 s unless given, or 5 minutes for a body of bytes. */
  timeoutMs?: number;
  /** Lets the request outlive a page that is closing. */
  keepalive?: boolean;
}

/** The second argument of a call, which may be left out where the route needs nothing. */
export type Input<R extends Route, More = unknown> =
  object extends CallOf<R> ? [input?: CallOf<R> & More] : [input: CallOf<R> & More];

interface AnyCall extends CallOptions {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Fires when a request gets no answer. */
export const unanswered = createSignal<Route>();

let clockOffsetMs = 0;

/** The time on the server, to about a second, whatever this device's clock says. */
export const serverNow = (): number => Date.now() + clockOffsetMs;

function noteServerTime(header: string | null): void {
  // The header is rounded down to a second.
  const offset = Date.parse(header ?? '') + 500 - Date.now();
  if (Math.abs(offset - clockOffsetMs) > 1500) clockOffsetMs = offset;
}

/** On a phone, reading a reply that was cut off or aborted may never settle. */
const unlessAborted = <T>(reading: Promise<T>, signal: AbortSignal): Promise<T> =>
  new Promise((resolve, reject) => {
    const abort = (): void => reject(new Error('Aborted'));
    if (signal.aborted) abort();
    signal.addEventListener('abort', abort);
    reading.then(resolve, reject);
  });

async function exchange(route: Route, input: AnyCall, token?: string): Promise<unknown> {
  const { params, query, signal, timeoutMs = route.bytes ? 300_000 : 30_000 } = input;
  // Given no body for these methods, Android sends one NUL byte of no type, which the server refuses.
  const body = input.body ?? (['POST', 'PUT', 'PATCH'].includes(route.method) ? {} : undefined);
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (body !== undefined)
    headers['content-type'] = route.bytes ? 'application/octet-stream' : 'application/json';

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(serverUrl(urlOf(route, params, query)), {
      method: route.method,
      headers,
      body: route.bytes ? (body as BodyInit) : JSON.stringify(body),
      signal: controller.signal,
      keepalive: input.keepalive,
    });
    noteServerTime(response.headers.get('date'));
    if (response.status === 204) return undefined;
    if (response.status === 413 && !response.headers.get('content-type')?.includes('json'))
      throw new ApiError(413, { code: 'tooLarge', message: commonText.proxyLimit });
    // Whatever is not our JSON was cut short or comes from a proxy or a Wi-Fi portal, and counts as no answer.
    const json: unknown = JSON.parse(await unlessAborted(response.text(), controller.signal));
    if (!response.ok) throw new ApiError(response.status, errorBody.parse(json));
    return json;
  } catch (error) {
    if (error instanceof ApiError || signal?.aborted) throw error;
    unanswered.emit(route);
    throw new UnreachableError();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

const isUnauthorized = (error: unknown): boolean => error instanceof ApiError && error.status === 401;
const signedOut = (): ApiError => new ApiError(401, { code: 'unauthorized', message: commonText.signedOut });

async function refresh(staleToken: string): Promise<void> {
  const before = await loadSession();
  if (before?.accessToken !== staleToken) return;
  const next = await call(authRoutes.refresh, { body: { refreshToken: before.refreshToken } }).catch(
    (error: unknown) => {
      if (isUnauthorized(error)) return null;
      throw error;
    },
  );
  // Meanwhile the user may have signed out, or another tab may have refreshed.
  if ((await loadSession())?.refreshToken !== before.refreshToken) return;
  // Tokens that cannot be stored still serve until the app closes.
  await saveSession(next).catch(() => {});
}

let refreshing: Promise<void> | undefined;

/** Replaces an access token that the server refused. Parallel callers share one refresh; only its refusal signs out. */
export async function renewToken(staleToken: string): Promise<string> {
  if (sessionStore.get()?.accessToken === staleToken)
    await (refreshing ??= refresh(staleToken).finally(() => (refreshing = undefined)));
  const session = sessionStore.get();
  // One user's request must never be repeated in another's name.
  if (session?.user.id !== jwtDecode<AccessClaims>(staleToken).sub) throw signedOut();
  return session.accessToken;
}

/** Calls a route of the contract. Rejects with `ApiError` or `UnreachableError`, unless `signal` aborted it. */
export async function call<R extends Route>(
  route: R,
  ...[input]: Input<R, CallOptions>
): Promise<ReplyOf<R>> {
  const send = (token?: string): Promise<ReplyOf<R>> =>
    exchange(route, (input ?? {}) as AnyCall, token) as Promise<ReplyOf<R>>;
  if (route.open) return send();
  const session = sessionStore.get();
  if (!session) throw signedOut();
  const reply = await send(session.accessToken).catch(async (error: unknown) => {
    if (!isUnauthorized(error)) throw error;
    return send(await renewToken(session.accessToken));
  });
  // A late reply must not reach the cache or the screens of whoever has signed in since.
  if ((sessionStore.get() ?? session).user.id !== session.user.id) throw signedOut();
  return reply;
}

import { onlineManager, type Query, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Route } from '@vlm/contract/route';
import type { Topic } from '@vlm/contract/socket';
import { isGone, isTransient } from './errors';
import { createSignal } from './listeners';
import { onlineStore } from './online';

/** What a query is about, which decides when it is refreshed and when it is dropped. */
export type QueryScope = {
  /** Not needed under `/courses/:id`, nor where the reply has a `courseId`. */
  courseId?: string;
  /** A change to this part of the course refetches the query. */
  topic?: Topic;
  /** `false` keeps the reply out of the device's storage. */
  persist?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryScope;
  }
}

// Queries wait for our server, whatever a browser says of its network.
onlineManager.setEventListener(() => undefined);
onlineStore.subscribe((online) => onlineManager.setOnline(online));

/** Fires with the key of a query that the server answered with 403 or 404. */
export const queryGone = createSignal<QueryKey>();

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (!isGone(error)) return;
      query.setState({ data: undefined });
      queryGone.emit(query.queryKey);
    },
  }),
  defaultOptions: {
    queries: { gcTime: 24 * 3_600_000, retry: (failures, error) => failures < 2 && isTransient(error) },
    mutations: { networkMode: 'always' },
  },
});

/** The key of a query. That of a paged one has `'pages'` added. */
export const keyOf = (route: Route, input: { params?: object; query?: object } = {}): QueryKey => [
  route.path,
  input.params ?? {},
  input.query ?? {},
];

export function courseOf({ queryKey, meta, state }: Query): string | undefined {
  const [path, params] = queryKey as [unknown, { id?: string } | undefined];
  if (typeof path === 'string' && path.startsWith('/courses/:id')) return params?.id;
  return meta?.courseId ?? (state.data as { courseId?: string } | undefined)?.courseId;
}

/** Refetches what is on screen, and marks the rest stale. */
export async function refreshWhere(predicate: (query: Query) => boolean): Promise<void> {
  // A request under way may predate the change. Cancelling it could starve a slow link, so another follows it.
  const underWay = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  const options = { cancelRefetch: false };
  await queryClient.invalidateQueries({ predicate }, options);
  await queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) }, options);
}

/** Refreshes every query of these routes, whatever its parameters. */
export const refreshRoutes = (...routes: Route[]): Promise<void> =>
  refreshWhere(({ queryKey }) => routes.some(({ path }) => path === queryKey[0]));

export const refreshTopic = (courseId: string, topic: Topic): Promise<void> =>
  refreshWhere((query) => query.meta?.topic === topic && (courseOf(query) ?? courseId) === courseId);

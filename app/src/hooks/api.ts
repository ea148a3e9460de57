import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@vlm/contract/common';
import type { CallOf, ReplyOf, Route } from '@vlm/contract/route';
import { useMemo } from 'react';
import { showError } from '../lib/feedback';
import { call, type Input } from '../lib/http';
import { keyOf, type QueryScope, refreshRoutes } from '../lib/queries';

interface ReadOptions extends QueryScope {
  enabled?: boolean;
  staleTime?: number;
  /** Shows the last reply while one for other parameters loads, as a search should. */
  keepPrevious?: boolean;
}

interface Polling<T> {
  /** Milliseconds until the next refetch, or `false` for none. */
  poll?: (reply: T | undefined) => number | false;
}

interface AnyRead extends ReadOptions {
  params?: object;
  query?: object;
}

const callAny = call as <T>(route: Route, input: object) => Promise<T>;

function sharedOptions({ courseId, topic, persist, keepPrevious, enabled = true, staleTime = 0 }: AnyRead) {
  return {
    enabled,
    staleTime,
    meta: { courseId, topic, persist },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads one route, from the cache first. */
export function useRouteQuery<R extends Route>(
  route: R,
  ...[input]: Input<R, ReadOptions & Polling<ReplyOf<R>>>
): UseQueryResult<ReplyOf<R>> {
  const read = (input ?? {}) as AnyRead & Polling<ReplyOf<R>>;
  return useQuery<ReplyOf<R>>({
    ...(sharedOptions(read) as object),
    queryKey: keyOf(route, read),
    queryFn: ({ signal }) => callAny(route, { params: read.params, query: read.query, signal }),
    refetchInterval: ({ state }) => read.poll?.(state.data) ?? false,
  });
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

export type PagedQuery<R extends Route> = UseInfiniteQueryResult<InfiniteData<ReplyOf<R>>> & {
  /** The items of every page so far; undefined until the first has come. */
  items: ItemOf<R>[] | undefined;
};

/** Reads a route that answers `{items, nextCursor}`, page by page. */
export function usePagedQuery<R extends Route>(route: R, ...[input]: Input<R, ReadOptions>): PagedQuery<R> {
  const read = (input ?? {}) as AnyRead;
  const result = useInfiniteQuery({
    ...(sharedOptions(read) as object),
    queryKey: [...keyOf(route, read), 'pages'],
    queryFn: ({ signal, pageParam: cursor }) =>
      callAny<Page<ItemOf<R>>>(route, { params: read.params, query: { ...read.query, cursor }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);
  return { ...result, items } as unknown as PagedQuery<R>;
}

export type RouteMutation<R extends Route> = UseMutationResult<ReplyOf<R>, Error, CallOf<R>>;

interface WriteOptions<R extends Route> {
  /** The routes whose queries this write outdates. */
  refresh?: Route[];
  /** The screen shows `error` itself. Otherwise a failure appears in the snackbar. */
  quiet?: boolean;
  onSuccess?: (reply: ReplyOf<R>, input: CallOf<R>) => unknown;
}

/** Writes through one route: `mutate({ params, body })`. */
export function useRouteMutation<R extends Route>(
  route: R,
  { refresh = [], quiet, onSuccess }: WriteOptions<R> = {},
): RouteMutation<R> {
  return useMutation({
    mutationFn: (input: CallOf<R>) => callAny<ReplyOf<R>>(route, input),
    onSuccess: (reply, input) => onSuccess?.(reply, input),
    onError: (error) => quiet || showError(error),
    // A write whose reply was lost may have taken effect too.
    onSettled: () => void refreshRoutes(...refresh),
  });
}

import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@vlm/contract/common';
import type { Route } from '@vlm/contract/route';
import { isGone } from '../lib/errors';
import { queryClient } from '../lib/queries';

/** A query's own reply or, until that comes, the item as one of these cached lists has it. So it opens offline. */
export function orListed<Item extends { id: string }>(
  query: UseQueryResult<Item>,
  id: string,
  ...lists: Route[]
): Item | undefined {
  if (query.data || isGone(query.error)) return query.data;
  return lists
    .flatMap(({ path }) => queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [path] }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

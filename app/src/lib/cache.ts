import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type DehydratedState, hydrate, type InfiniteData } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { Unsubscribe } from './listeners';
import { queryClient } from './queries';
import { sessionStore } from './session';
import { userKey } from './userData';

/** Android reads at most 2 MB a row and stores 6 MB in all; the rest is left to queued writes. */
export const CACHE_BYTES = 1_500_000;
const QUERY_BYTES = CACHE_BYTES / 3;
const PAGES = 4;
const SAVE_MS = 500;

/** Another release may expect other shapes. */
const version = Constants.expoConfig?.version ?? '';

type Saved = DehydratedState['queries'][number];

function trimmed({ state, ...query }: Saved): Saved {
  const { pages, pageParams } = (state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, PAGES), pageParams: pageParams.slice(0, PAGES) }
      : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** The freshest queries that fit. */
function snapshot(): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  });
  const encoder = new TextEncoder();
  const kept: string[] = [];
  let room = CACHE_BYTES - 100;
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const json = JSON.stringify(trimmed(query));
    const bytes = encoder.encode(json).length + 1;
    if (bytes > Math.min(room, QUERY_BYTES)) continue;
    room -= bytes;
    kept.push(json);
  }
  return `{"version":${JSON.stringify(version)},"queries":[${kept.join(',')}]}`;
}

/** Restores a user's queries, and saves them as they change. They leave the device when the sign-in ends. */
export function keepCache(userId: string): { restored: Promise<void>; stop: Unsubscribe } {
  const key = userKey(userId, 'cache');
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A write of the last user's may have been answered after they left.
  queryClient.clear();

  // The cache is a convenience: when storage fails, the app goes on without it.
  const forget = (): Promise<void> => AsyncStorage.removeItem(key).catch(() => {});

  async function restore(): Promise<void> {
    const saved = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
    if (!stopped && saved.version === version) hydrate(queryClient, saved);
  }

  function save(): void {
    timer = undefined;
    AsyncStorage.setItem(key, snapshot()).catch(forget);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const changed =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    if (changed && event.query.meta?.persist !== false) timer ??= setTimeout(save, SAVE_MS);
  });

  return {
    restored: restore().catch(forget),
    stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(timer);
      queryClient.clear();
      // Android also unmounts the app when it is swiped away, and it must then open offline.
      if (sessionStore.get()?.user.id !== userId) void forget();
    },
  };
}

import { CACHE_BYTES, keepCache } from '../src/lib/cache';
import { queryClient } from '../src/lib/queries';
import { userKey } from '../src/lib/userData';
import { asyncStorage, rows } from './support/storage';

const key = userKey('someone', 'cache');
let cache;

beforeEach(async () => {
  jest.useFakeTimers();
  await (cache = keepCache('someone')).restored;
});
afterEach(() => cache.stop());

async function restart() {
  await jest.advanceTimersByTimeAsync(1000);
  const saved = rows.get(key)!;
  cache.stop();
  rows.set(key, saved);
  await (cache = keepCache('someone')).restored;
  return saved;
}

test('the freshest replies that fit survive a restart, and leave room for queued writes', async () => {
  for (let n = 1; n <= 40; n++) queryClient.setQueryData([n], '語'.repeat(100_000), { updatedAt: n });
  queryClient.setQueryData(['huge'], 'x'.repeat(CACHE_BYTES));
  expect(Buffer.byteLength(await restart())).toBeLessThanOrEqual(CACHE_BYTES);
  expect(queryClient.getQueriesData({}).map(([[name]]) => name)).toEqual([40, 39, 38, 37]);
  await expect(asyncStorage.setItem('outbox', 'x'.repeat(4_000_000))).resolves.toBeUndefined();
});

test('a long list keeps its first pages, and a query that opts out is not stored', async () => {
  const pages = [1, 2, 3, 4, 5, 6];
  queryClient.setQueryData(['list'], { pages, pageParams: pages });
  await queryClient.fetchQuery({ queryKey: ['secret'], queryFn: () => 'answers', meta: { persist: false } });
  await restart();
  expect(queryClient.getQueriesData({})).toEqual([
    [['list'], { pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] }],
  ]);
});

test('a save that is due at sign-out never happens', async () => {
  queryClient.setQueryData(['mine'], 'private');
  cache.stop();
  await jest.advanceTimersByTimeAsync(1000);
  expect(rows.size).toBe(0);
});

test('what reached the cache after one user left is not shown to the next', async () => {
  cache.stop();
  queryClient.setQueryData(['attempt'], 'private');
  await (cache = keepCache('another')).restored;
  expect(queryClient.getQueriesData({})).toEqual([]);
});

test('a damaged cache is dropped', async () => {
  cache.stop();
  rows.set(key, '{"version":');
  await (cache = keepCache('someone')).restored;
  expect(rows.size).toBe(0);
});

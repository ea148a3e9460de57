import { formatAgo, formatBytes, formatClock } from '../src/lib/format';

test('clocks, sizes and ages read as people write them', () => {
  expect([-1, 192.9, 3792].map(formatClock)).toEqual(['00:00', '03:12', '1:03:12']);
  expect([0, 1536, 2 ** 31 - 1].map(formatBytes)).toEqual(['0 B', '1.5 KB', '2 GB']);
  expect([-5000, 300_000].map((elapsed) => formatAgo(1e12 - elapsed, 1e12))).toEqual([
    'just now',
    '5 minutes ago',
  ]);
});

import { embed, formatAgo, formatBytes, formatClock } from '../src/lib/format';

test('clocks, sizes and ages read as people write them', () => {
  expect([-1, 192.9, 3792].map(formatClock)).toEqual(['00:00', '03:12', '1:03:12']);
  expect([0, 1536, 2 ** 31 - 1].map(formatBytes)).toEqual(['0 B', '1.5 KB', '2 GB']);
  expect([-5000, 300_000].map((elapsed) => formatAgo(1e12 - elapsed, 1e12))).toEqual([
    'just now',
    '5 minutes ago',
  ]);
});

test('right-to-left words are isolated in a sentence, and others are left as they are', () => {
  expect(['Biology 101', 'פרק 3', 'الجزء 2'].map(embed)).toEqual([
    'Biology 101',
    '\u2068פרק 3\u2069',
    '\u2068الجزء 2\u2069',
  ]);
});

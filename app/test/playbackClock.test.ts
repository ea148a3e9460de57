import { createPlaybackClock } from '../src/lib/playbackClock';

test('the clock runs between reports, never steps back for a late one, and stops when they do', () => {
  jest.useFakeTimers();
  const clock = createPlaybackClock();
  clock.report({ positionMs: 1000, rate: 2 });
  jest.advanceTimersByTime(200);
  expect(clock.now()).toBe(1400);
  clock.report({ positionMs: 1350, rate: 2 });
  expect(clock.now()).toBe(1400);
  jest.advanceTimersByTime(60_000);
  expect(clock.now()).toBe(3350);
  clock.seek(500);
  expect(clock.now()).toBe(500);
  jest.useRealTimers();
});

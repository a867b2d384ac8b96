import { getRemainingRetryDelay } from '@domain/lockPolicy';
import { DAY_MS, HOUR_MS } from '@domain/dates';

const lastFailedAt = Date.parse('2027-02-01T09:00:00Z');

test.each([
  ['is zero before the fifth failure', 4, 0, 0],
  ['is 30 s after the fifth failure', 5, 0, 30_000],
  ['doubles with each further failure', 8, 0, 240_000],
  ['never exceeds an hour', 5000, 0, HOUR_MS],
  ['decreases with the elapsed time', 5, 10_000, 20_000],
  ['is not extended by a clock that was set back', 5, -DAY_MS, 0],
])('the retry delay %s', (_title, failedCount, elapsedMs, expectedDelay) => {
  const now = lastFailedAt + elapsedMs;
  expect(getRemainingRetryDelay({ failedCount, lastFailedAt }, now)).toBe(expectedDelay);
});

import * as v from 'valibot';
import { HOUR_MS, MINUTE_MS } from './dates';
import type { Instant } from './time';

export const PIN_LENGTH = 4;
const FREE_ATTEMPT_COUNT = 5;
export const BACKGROUND_TIMEOUT_MS = 30_000;
/** Applies when a system dialog that the app opened sent it to the background. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 10 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = HOUR_MS;

/** Stored while the lock is on. */
export const pinAttemptsSchema = v.object({ failedCount: v.number(), lastFailedAt: v.number() });
export type PinAttempts = v.InferOutput<typeof pinAttemptsSchema>;

export const NO_FAILED_ATTEMPTS: PinAttempts = { failedCount: 0, lastFailedAt: 0 };

/** Returns the milliseconds until the next attempt. The delay doubles with each further failure. */
export function getRemainingRetryDelay(
  { failedCount, lastFailedAt }: PinAttempts,
  now: Instant,
): number {
  if (failedCount < FREE_ATTEMPT_COUNT) {
    return 0;
  }
  const delay = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failedCount - FREE_ATTEMPT_COUNT),
  );
  // The absolute value keeps a corrected clock from extending the delay without limit.
  return Math.max(0, delay - Math.abs(now - lastFailedAt));
}

import { countDaysBetween } from './dates';
import { getEventDate, isDone, isNewPatch } from './events';
import { MAX_PATCH_FREE_DAYS, MAX_WEAR_HOURS } from './limits';
import { getUpcomingEvents, type Schedule } from './schedule';
import type { PatchEvent } from './schemas';

/**
 * Returns the latest recorded event if `adjustedSchedule` leaves too long between it and the next
 * patch: a break over its limit, or one patch worn over its limit. Such an adjustment would hide a
 * lapse, and is not allowed.
 */
export function findAdjustmentConflict(adjustedSchedule: Schedule): PatchEvent | null {
  const events = [
    ...adjustedSchedule.events.filter(isDone),
    ...getUpcomingEvents(adjustedSchedule, 1),
  ];
  const recordIndex = events.findLastIndex(({ eventSource }) => eventSource === 'recorded');
  const record = events[recordIndex];
  const patchIndex = events.findIndex((event, index) => index > recordIndex && isNewPatch(event));
  const nextPatch = events[patchIndex];
  // A detachment stays open, so the status already accounts for it.
  if (!record || !nextPatch || record.type === 'detach') {
    return null;
  }
  const removal = events.slice(recordIndex, patchIndex).find(({ type }) => type === 'remove');
  const dayCount = countDaysBetween(getEventDate(removal ?? record), getEventDate(nextPatch));
  return dayCount > (removal ? MAX_PATCH_FREE_DAYS : MAX_WEAR_HOURS / 24) ? record : null;
}

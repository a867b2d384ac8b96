import { getActiveCycle, getCycleEndDate, getCycleLength, hasPatchFreeWeek } from './cycles';
import { addDays, DAY_MS } from './dates';
import { getDoneTime, isDone } from './events';
import { CYCLE_DAY_COUNT, REMOVAL_DAY } from './limits';
import {
  dropCyclesAfter,
  getFirstEventType,
  startNextCycle,
  type Schedule,
  type ScheduleContext,
} from './schedule';
import type { Cycle } from './schemas';
import { getToday, type TimeContext } from './time';

/** Creates every cycle that has begun by today. Completes no event. */
export function rollOverCycles(schedule: Schedule, context: ScheduleContext): Schedule {
  const today = getToday(context);
  let result = schedule;
  let cycle = getActiveCycle(result.cycles);
  while (getCycleEndDate(cycle) < today) {
    const startDate = addDays(getCycleEndDate(cycle), 1);
    result = startNextCycle(result, startDate, getFirstEventType(cycle), context.createId);
    cycle = getActiveCycle(result.cycles);
  }
  return result;
}

/** Westward travel explains a clock up to one day behind the records, but no more. */
export function isClockBehindRecords({ cycles, events }: Schedule, time: TimeContext): boolean {
  const latestEvent = events.findLast(isDone);
  return (
    getActiveCycle(cycles).startDate > addDays(getToday(time), 1) ||
    (latestEvent !== undefined && getDoneTime(latestEvent) > time.now + DAY_MS)
  );
}

/** Returns false for a length that only an adjustment or a restart produces. */
function hasScheduledLength(cycle: Cycle): boolean {
  const length = getCycleLength(cycle);
  const isShortenedByEarlyRemoval = hasPatchFreeWeek(cycle) && length === CYCLE_DAY_COUNT - 1;
  const isShortenedBySkip = cycle.skippedPeriod && length === REMOVAL_DAY - 1;
  return length === CYCLE_DAY_COUNT || isShortenedByEarlyRemoval || isShortenedBySkip;
}

/**
 * Makes the active cycle the one that contains today, whether the clock moved forward or back.
 * Returns `schedule` itself when nothing changes.
 */
export function synchronizeCycles(schedule: Schedule, context: ScheduleContext): Schedule {
  const shortenedSchedule = dropCyclesAfter(schedule, getToday(context));
  if (shortenedSchedule === schedule) {
    return rollOverCycles(schedule, context);
  }
  const precedingCycles = schedule.cycles.slice(shortenedSchedule.cycles.length - 1, -1);
  const wereCreatedByRollover = precedingCycles.every(hasScheduledLength);
  return wereCreatedByRollover && !isClockBehindRecords(shortenedSchedule, context)
    ? shortenedSchedule
    : schedule;
}

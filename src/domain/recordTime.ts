import { getActiveCycle } from './cycles';
import { getDoneTime, isDone } from './events';
import type { Schedule } from './schedule';
import { getStartOfDay, type Instant, type TimeContext } from './time';

export type RecordTimeError = 'future' | 'beforePreviousRecord';

/** Returns the time of the previous record, or the start of the first cycle without one. */
export function getEarliestRecordTime({ cycles, events }: Schedule, time: TimeContext): Instant {
  const latestEvent = events.findLast(isDone);
  const { startDate } = cycles[0] ?? getActiveCycle(cycles);
  return latestEvent
    ? getDoneTime(latestEvent)
    : Math.min(time.now, getStartOfDay(startDate, time.timeZone));
}

export function findRecordTimeError(
  schedule: Schedule,
  doneAt: Instant,
  time: TimeContext,
): RecordTimeError | null {
  if (doneAt > time.now) {
    return 'future';
  }
  return doneAt < getEarliestRecordTime(schedule, time) ? 'beforePreviousRecord' : null;
}

export function assertRecordTime(schedule: Schedule, doneAt: Instant, time: TimeContext): void {
  const error = findRecordTimeError(schedule, doneAt, time);
  if (error) {
    throw new RangeError(`doneAt is out of range: ${error}.`);
  }
}

import {
  getActiveCycle,
  getEndDateAfterRemoval,
  getNearestCycle,
  updateActiveCycle,
} from './cycles';
import { HOUR_MS } from './dates';
import {
  appendEvent,
  createEvent,
  getDueDate,
  getPendingEvents,
  markDone,
  type PendingEvent,
} from './events';
import { DETACHMENT_LIMIT_HOURS } from './limits';
import { getPatchState } from './patchState';
import { assertRecordTime, getEarliestRecordTime } from './recordTime';
import { rollOverCycles } from './rollover';
import { dropCyclesAfter, type Schedule, type ScheduleContext } from './schedule';
import {
  getDatePart,
  toInstant,
  toLocalDate,
  toWallTime,
  type Instant,
  type TimeZone,
} from './time';

export interface PatchOffResult {
  schedule: Schedule;
  effect: 'removal' | 'earlyRemoval' | 'detachment';
}

/** Returns the pending removal that a patch coming off at `doneAt` completes. */
function findMatchingRemoval(
  { events }: Schedule,
  doneAt: Instant,
  timeZone: TimeZone,
): PendingEvent | undefined {
  const [event] = getPendingEvents(events);
  if (event?.type !== 'remove') {
    return undefined;
  }
  const isCloseEnough =
    doneAt >= toInstant(event.dueAt, timeZone) - DETACHMENT_LIMIT_HOURS * HOUR_MS;
  return isCloseEnough || toLocalDate(doneAt, timeZone) >= getDueDate(event) ? event : undefined;
}

function recordRemoval(
  originalSchedule: Schedule,
  removal: PendingEvent,
  doneAt: Instant,
  context: ScheduleContext,
): PatchOffResult {
  const date = toLocalDate(doneAt, context.timeZone);
  const doneRemoval = markDone(removal, doneAt, 'recorded', context.timeZone);
  const schedule = {
    ...originalSchedule,
    events: appendEvent(originalSchedule.events, doneRemoval),
  };
  if (date >= getDueDate(removal)) {
    return { schedule, effect: 'removal' };
  }
  const { cycles, events, settings } = dropCyclesAfter(schedule, date);
  const endDate = getEndDateAfterRemoval(getActiveCycle(cycles), date);
  const shortenedSchedule = { cycles: updateActiveCycle(cycles, { endDate }), events, settings };
  return { schedule: rollOverCycles(shortenedSchedule, context), effect: 'earlyRemoval' };
}

function recordDetachment(
  schedule: Schedule,
  doneAt: Instant | null,
  context: ScheduleContext,
): PatchOffResult {
  const { timeZone } = context;
  const dueAt = toWallTime(doneAt ?? context.now, timeZone);
  const cycle = getNearestCycle(schedule.cycles, getDatePart(dueAt));
  const event = createEvent({ id: context.createId(), cycleId: cycle.id, type: 'detach', dueAt });
  const detachment = {
    ...markDone(event, doneAt ?? getEarliestRecordTime(schedule, context), 'recorded', timeZone),
    isTimeUnknown: doneAt === null,
  };
  return {
    schedule: { ...schedule, events: appendEvent(schedule.events, detachment) },
    effect: 'detachment',
  };
}

/**
 * Records that the patch was removed or came off. `doneAt` is null when the time is unknown.
 * Throws when no patch is on or `doneAt` is out of range.
 */
export function recordPatchOff(
  schedule: Schedule,
  doneAt: Instant | null,
  context: ScheduleContext,
): PatchOffResult {
  const patchState = getPatchState(schedule.events);
  if (patchState !== 'on') {
    throw new Error(`Expected patchState "on", but it is "${patchState}".`);
  }
  if (doneAt === null) {
    return recordDetachment(schedule, null, context);
  }
  assertRecordTime(schedule, doneAt, context);
  const removal = findMatchingRemoval(schedule, doneAt, context.timeZone);
  return removal
    ? recordRemoval(schedule, removal, doneAt, context)
    : recordDetachment(schedule, doneAt, context);
}

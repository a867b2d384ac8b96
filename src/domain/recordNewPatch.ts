import { getNearestCycle, updateActiveCycle } from './cycles';
import { getLaterDate, type LocalDate } from './dates';
import {
  appendEvent,
  createEvent,
  getDoneTime,
  getDueDate,
  getEventDate,
  getPendingEvents,
  isDone,
  isDoneNewPatch,
  isNewPatch,
  isPending,
  markDone,
  replaceEvent,
  startBackupPeriod,
} from './events';
import { findDetachment, getPatchState } from './patchState';
import { findBackupPeriod, findProtectionLapse } from './protectionStatus';
import { assertRecordTime } from './recordTime';
import { restartCycle } from './restartCycle';
import { rollOverCycles } from './rollover';
import {
  dropCyclesAfter,
  isScheduledRemovalOf,
  type Schedule,
  type ScheduleContext,
} from './schedule';
import type { PatchEvent } from './schemas';
import { toLocalDate, toWallTime, type Instant, type TimeZone } from './time';

export type StartMethod = 'alreadyUsing' | 'firstDayOfPeriod' | 'other';

export interface NewPatchInput {
  doneAt: Instant;
  /** True when the record comes from "Skip period". */
  isSkip?: boolean;
  /** Read for the first patch only. Omitting it starts a backup period, as `other` does. */
  startMethod?: StartMethod;
}

export type NewPatchEffect = 'completion' | 'replacement' | 'restart' | 'earlyStart' | 'skip';

export interface NewPatchResult {
  schedule: Schedule;
  effect: NewPatchEffect;
  event: PatchEvent;
}

/** A new patch on the day of an early removal turns that removal into a detachment. */
function reopenEarlyRemoval(
  schedule: Schedule,
  date: LocalDate,
  context: ScheduleContext,
): Schedule {
  const removal = schedule.events.findLast(isDone);
  if (
    !removal ||
    !isScheduledRemovalOf(getNearestCycle(schedule.cycles, date), removal) ||
    getPatchState(schedule.events) !== 'patchFree' ||
    date > getEventDate(removal) ||
    date >= getDueDate(removal)
  ) {
    return schedule;
  }
  const { cycles, events, settings } = dropCyclesAfter(schedule, date);
  const { cycleId, dueAt } = removal;
  const detachedAt = toWallTime(getDoneTime(removal), context.timeZone);
  return {
    cycles: updateActiveCycle(cycles, { endDate: null }),
    events: [
      ...replaceEvent(events, { ...removal, type: 'detach', dueAt: detachedAt }),
      createEvent({ id: context.createId(), cycleId, type: 'remove', dueAt }),
    ],
    settings,
  };
}

function getNewPatchEffect(
  events: PatchEvent[],
  input: NewPatchInput,
  timeZone: TimeZone,
): NewPatchEffect {
  const date = toLocalDate(input.doneAt, timeZone);
  const dueEvents = getPendingEvents(events).filter((event) => getDueDate(event) <= date);
  const patchState = getPatchState(events);
  if (findProtectionLapse(events, { now: input.doneAt, timeZone })) {
    return 'restart';
  }
  if (dueEvents.some(isNewPatch) || patchState === 'notStarted') {
    return 'completion';
  }
  const isRemovalDue = dueEvents.length > 0;
  if (input.isSkip || (isRemovalDue && patchState === 'on')) {
    return 'skip';
  }
  return patchState === 'patchFree' ? 'earlyStart' : 'replacement';
}

/** Returns null when the new patch starts no backup period. */
function findBackupCause(
  events: PatchEvent[],
  event: PatchEvent,
  effect: NewPatchEffect,
  { startMethod = 'other' }: NewPatchInput,
): { isAfterLapse: boolean } | null {
  if (effect === 'restart') {
    return { isAfterLapse: true };
  }
  const isUnprotectedStart = !events.some(isDoneNewPatch) && startMethod === 'other';
  if (isUnprotectedStart || event.backupContraceptionEndsAt !== null) {
    return { isAfterLapse: false };
  }
  const detachment = findDetachment(events);
  return detachment ? findBackupPeriod(events, getDoneTime(detachment)) : null;
}

/** Completes the latest apply or change due by `dueDate`, or else creates a replacement. */
function createDoneEvent(
  { cycles, events }: Schedule,
  doneAt: Instant,
  dueDate: LocalDate,
  { timeZone, createId }: ScheduleContext,
): PatchEvent {
  const event =
    getPendingEvents(events).findLast(
      (pending) => isNewPatch(pending) && getDueDate(pending) <= dueDate,
    ) ??
    createEvent({
      id: createId(),
      cycleId: getNearestCycle(cycles, dueDate).id,
      type: 'replace',
      dueAt: toWallTime(doneAt, timeZone),
    });
  return markDone(event, doneAt, 'recorded', timeZone);
}

/** A replacement closes nothing. A skip cancels the removal. Otherwise overdue events are missed. */
function closeSupersededEvents(
  events: PatchEvent[],
  date: LocalDate,
  effect: NewPatchEffect,
): PatchEvent[] {
  const isSuperseded = (event: PatchEvent) => isPending(event) && getDueDate(event) < date;
  if (effect === 'replacement') {
    return events;
  }
  return effect === 'skip'
    ? events.filter((event) => !isSuperseded(event))
    : events.map((event) => (isSuperseded(event) ? { ...event, isMissed: true } : event));
}

/** Records a new patch, judged at `input.doneAt`. Throws when that time is out of range. */
export function recordNewPatch(
  originalSchedule: Schedule,
  input: NewPatchInput,
  context: ScheduleContext,
): NewPatchResult {
  const { timeZone, createId } = context;
  assertRecordTime(originalSchedule, input.doneAt, context);
  const date = toLocalDate(input.doneAt, timeZone);
  const judgedSchedule = input.isSkip
    ? originalSchedule
    : reopenEarlyRemoval(originalSchedule, date, context);

  const effect = getNewPatchEffect(judgedSchedule.events, input, timeZone);
  const schedule =
    effect === 'completion' || effect === 'replacement'
      ? judgedSchedule
      : restartCycle(judgedSchedule, date, effect === 'skip', createId);

  // A `date` before the first cycle, as after westward travel, counts as its day 1.
  const dueDate = getLaterDate(date, getNearestCycle(schedule.cycles, date).startDate);
  const doneEvent = createDoneEvent(schedule, input.doneAt, dueDate, context);
  const backupCause = findBackupCause(judgedSchedule.events, doneEvent, effect, input);
  const event = backupCause
    ? startBackupPeriod(doneEvent, backupCause.isAfterLapse, timeZone)
    : doneEvent;

  const events = closeSupersededEvents(appendEvent(schedule.events, event), dueDate, effect);
  return { schedule: rollOverCycles({ ...schedule, events }, context), effect, event };
}

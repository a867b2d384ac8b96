import type { LocalDate } from './dates';
import {
  appendEvent,
  getDueDate,
  getEventDate,
  getPendingEvents,
  isDone,
  isDoneNewPatch,
  isNewPatch,
  markDone,
  startBackupPeriod,
  type PendingEvent,
} from './events';
import { getPatchState } from './patchState';
import { getEarliestRecordTime } from './recordTime';
import type { Schedule } from './schedule';
import type { PatchEvent } from './schemas';
import { toInstant, type TimeContext } from './time';

/**
 * Returns the events that "Did you keep to your schedule?" asks about: all that are due but the
 * latest, provided that they include an apply or change. Empty when the question does not apply.
 */
export function getUnconfirmedEvents(events: PatchEvent[], today: LocalDate): PendingEvent[] {
  const earlierEvents = getPendingEvents(events)
    .filter((event) => getDueDate(event) <= today)
    .slice(0, -1);
  const firstPatch = earlierEvents.find(isNewPatch);
  if (!firstPatch || getPatchState(events) === 'detached') {
    return [];
  }
  // A removal recorded after that due date shows that the previous patch was still on.
  const latestEvent = events.findLast(isDone);
  const isContradicted =
    latestEvent?.type === 'remove' && getEventDate(latestEvent) > getDueDate(firstPatch);
  return isContradicted ? [] : earlierEvents;
}

/** Returns the overdue events up to the last apply or change, which a detachment asks about. */
export function getOverduePatchEvents(events: PatchEvent[], today: LocalDate): PendingEvent[] {
  const overdueEvents = getPendingEvents(events).filter((event) => getDueDate(event) < today);
  return overdueEvents.slice(0, overdueEvents.findLastIndex(isNewPatch) + 1);
}

/** Marks the pending events due up to `lastDueDate` as done on schedule. */
export function reconcileOverdueEvents(
  schedule: Schedule,
  lastDueDate: LocalDate,
  time: TimeContext,
): Schedule {
  const earliestTime = getEarliestRecordTime(schedule, time);
  let { events } = schedule;
  for (const event of getPendingEvents(events).filter(
    (pending) => getDueDate(pending) <= lastDueDate,
  )) {
    const doneAt = Math.max(earliestTime, toInstant(event.dueAt, time.timeZone));
    const inferredEvent = markDone(event, doneAt, 'inferred', time.timeZone);
    // The start method of an inferred first patch is unknown, so it needs a backup period.
    const needsBackup = !events.some(isDoneNewPatch) || event.backupContraceptionEndsAt !== null;
    events = appendEvent(
      events,
      needsBackup ? startBackupPeriod(inferredEvent, false, time.timeZone) : inferredEvent,
    );
  }
  return { ...schedule, events };
}

import { getActiveCycle } from './cycles';
import { addDays, type LocalDate } from './dates';
import {
  getDoneTime,
  getDueDate,
  getEventDate,
  isDone,
  isNewPatch,
  isPending,
  markDone,
  replaceEvent,
  startBackupPeriod,
} from './events';
import { moveActiveCycleStart } from './restartCycle';
import {
  createScheduledEvents,
  getFirstEventType,
  type Schedule,
  type ScheduleContext,
} from './schedule';
import type { PatchEvent } from './schemas';
import { getToday, toInstant, type TimeContext, type TimeZone } from './time';

function isRecorded(event: PatchEvent): boolean {
  return event.eventSource === 'recorded';
}

/** An adjustment that overrides an overdue or recorded event needs her confirmation. */
export function needsScheduleConfirmation({ cycles, events }: Schedule, today: LocalDate): boolean {
  const { id } = getActiveCycle(cycles);
  return events.some((event) =>
    isPending(event) ? getDueDate(event) < today : event.cycleId === id && isRecorded(event),
  );
}

function isCoveredByRecord(scheduledEvent: PatchEvent, events: PatchEvent[]): boolean {
  return events.some(
    (event) =>
      isRecorded(event) &&
      getEventDate(event) === getDueDate(scheduledEvent) &&
      (isNewPatch(scheduledEvent) ? isNewPatch(event) : event.type === 'remove'),
  );
}

/** Infers the events due before today, except after an open detachment, which must stay open. */
function inferPastEvents(
  events: PatchEvent[],
  originalEvents: PatchEvent[],
  time: TimeContext,
): PatchEvent[] {
  const today = getToday(time);
  const latestEvent = originalEvents.findLast(isDone);
  const detachedAt = latestEvent?.type === 'detach' ? getDoneTime(latestEvent) : Infinity;
  return events.map((event) => {
    if (!isPending(event) || getDueDate(event) >= today) {
      return event;
    }
    const dueTime = toInstant(event.dueAt, time.timeZone);
    return dueTime < detachedAt ? markDone(event, dueTime, 'inferred', time.timeZone) : event;
  });
}

function sortDoneEventsFirst(events: PatchEvent[]): PatchEvent[] {
  const doneEvents = events
    .filter(isDone)
    .sort((first, second) => getDoneTime(first) - getDoneTime(second));
  return [...doneEvents, ...events.filter((event) => !isDone(event))];
}

function startBackupOnDate(
  events: PatchEvent[],
  date: LocalDate,
  timeZone: TimeZone,
): PatchEvent[] {
  const firstPatch = events.find((event) => isNewPatch(event) && getEventDate(event) === date);
  return firstPatch?.backupContraceptionEndsAt === null
    ? replaceEvent(events, startBackupPeriod(firstPatch, false, timeZone))
    : events;
}

/** Makes today `cycleDay`. Check the result with `findAdjustmentConflict` before storing it. */
export function adjustCycleDay(
  schedule: Schedule,
  cycleDay: number,
  context: ScheduleContext,
): Schedule {
  const startDate = addDays(getToday(context), 1 - cycleDay);
  const cycles = moveActiveCycleStart(schedule.cycles, startDate);
  const cycle = getActiveCycle(cycles);
  const cycleIds = new Set(cycles.map(({ id }) => id));

  const isRegenerated = (event: PatchEvent) =>
    !isRecorded(event) &&
    (event.cycleId === cycle.id || getDueDate(event) >= startDate || !cycleIds.has(event.cycleId));
  const retainedEvents = schedule.events
    .filter((event) => !isRegenerated(event))
    .map((event) => (cycleIds.has(event.cycleId) ? event : { ...event, cycleId: cycle.id }));
  const scheduledEvents = createScheduledEvents(
    cycle,
    getFirstEventType(cycles.at(-2)),
    schedule.settings.reminderTime,
    context.createId,
  ).filter((event) => !isCoveredByRecord(event, retainedEvents));

  const events = sortDoneEventsFirst(
    inferPastEvents([...retainedEvents, ...scheduledEvents], schedule.events, context),
  );
  const movesBackupPeriod = schedule.events.some(
    (event) => isRegenerated(event) && event.backupContraceptionEndsAt !== null,
  );
  // The start method of an inferred first patch is unknown, so it needs a backup period.
  const infersFirstPatch = cycleDay > 1 && !schedule.events.some(isDone);
  return {
    cycles,
    events:
      movesBackupPeriod || infersFirstPatch
        ? startBackupOnDate(events, startDate, context.timeZone)
        : events,
    settings: schedule.settings,
  };
}

import { DAY_MS, HOUR_MS, type LocalDate } from './dates';
import { BACKUP_DAYS, LATE_FLAG_HOURS } from './limits';
import type { PatchEvent, ScheduledEventType } from './schemas';
import {
  getDatePart,
  toInstant,
  toTimestamp,
  type Instant,
  type TimeZone,
  type Timestamp,
} from './time';

export type DoneEvent = PatchEvent & { doneAt: Timestamp };
export type PendingEvent = PatchEvent & { type: ScheduledEventType; doneAt: null };

export function createEvent<Type extends PatchEvent['type']>({
  id,
  cycleId,
  type,
  dueAt,
}: Pick<PatchEvent, 'id' | 'cycleId' | 'dueAt'> & { type: Type }): PatchEvent & {
  type: Type;
  doneAt: null;
} {
  return {
    id,
    cycleId,
    type,
    dueAt,
    doneAt: null,
    late: false,
    eventSource: null,
    isMissed: false,
    isTimeUnknown: false,
    backupContraceptionEndsAt: null,
    isAfterLapse: false,
    applicationSite: null,
  };
}

export function isDone(event: PatchEvent): event is DoneEvent {
  return event.doneAt !== null;
}

export function isPending(event: PatchEvent): event is PendingEvent {
  return event.doneAt === null && !event.isMissed;
}

/** Returns false for a detachment or a replacement. */
export function isScheduled({ type }: PatchEvent): boolean {
  return type !== 'detach' && type !== 'replace';
}

export function isNewPatch({ type }: PatchEvent): boolean {
  return type === 'apply' || type === 'change' || type === 'replace';
}

export function isDoneNewPatch(event: PatchEvent): event is DoneEvent {
  return isDone(event) && isNewPatch(event);
}

export function getDueDate(event: PatchEvent): LocalDate {
  return getDatePart(event.dueAt);
}

export function getDoneTime(event: DoneEvent): Instant {
  return Date.parse(event.doneAt);
}

/** Returns the date on which `event` was done, or its due date when that is not known. */
export function getEventDate(event: PatchEvent): LocalDate {
  return getDatePart(isDone(event) && !event.isTimeUnknown ? event.doneAt : event.dueAt);
}

/** Identifies a scheduled event also before its cycle, and so its id, exists. */
export function getEventKey(event: PatchEvent): string {
  return `${event.type}:${getDueDate(event)}`;
}

/** Returns the pending events, earliest first. */
export function getPendingEvents(events: PatchEvent[]): PendingEvent[] {
  return events.filter(isPending).sort((first, second) => (first.dueAt < second.dueAt ? -1 : 1));
}

export function findPendingEvent(events: PatchEvent[], eventKey: string): PendingEvent | undefined {
  return events.filter(isPending).find((event) => getEventKey(event) === eventKey);
}

export function markDone(
  event: PatchEvent,
  doneAt: Instant,
  eventSource: 'recorded' | 'inferred',
  timeZone: TimeZone,
): DoneEvent {
  const late = doneAt > toInstant(event.dueAt, timeZone) + LATE_FLAG_HOURS * HOUR_MS;
  return { ...event, doneAt: toTimestamp(doneAt, timeZone), late, eventSource };
}

/** Starts a backup period when `event` was done, or when it is due if it is pending. */
export function startBackupPeriod(
  event: PatchEvent,
  isAfterLapse: boolean,
  timeZone: TimeZone,
): PatchEvent {
  const startsAt = isDone(event) ? getDoneTime(event) : toInstant(event.dueAt, timeZone);
  const backupContraceptionEndsAt = toTimestamp(startsAt + BACKUP_DAYS * DAY_MS, timeZone);
  return { ...event, backupContraceptionEndsAt, isAfterLapse };
}

/** Adds `event`, or moves it, to the end of `events`, which keeps done events in `doneAt` order. */
export function appendEvent(events: PatchEvent[], event: PatchEvent): PatchEvent[] {
  return [...events.filter(({ id }) => id !== event.id), event];
}

export function replaceEvent(events: PatchEvent[], replacement: PatchEvent): PatchEvent[] {
  return events.map((event) => (event.id === replacement.id ? replacement : event));
}

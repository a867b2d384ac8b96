import { getCycleEndDate } from './cycles';
import { addDays, HOUR_MS, MINUTE_MS, type LocalDate } from './dates';
import {
  findPendingEvent,
  getDoneTime,
  getDueDate,
  getEventKey,
  type DoneEvent,
  type PendingEvent,
} from './events';
import { getInventoryForecast } from './patchInventory';
import { findDetachment } from './patchState';
import { getDetachmentLimitTime, getLapseTime } from './protectionStatus';
import { getNextNewPatchEvent, getUpcomingEvents, projectCycles } from './schedule';
import type { AppData, PatchEvent, ScheduledEventType } from './schemas';
import {
  createWallTime,
  getDatePart,
  getStartOfDay,
  getTimePart,
  getToday,
  toInstant,
  toWallTime,
  type Instant,
  type TimeContext,
  type TimeOfDay,
  type TimeZone,
} from './time';

export const MAX_REMINDER_COUNT = 50;
const FOLLOW_UP_HOURS = 3;
const SNOOZE_HOURS = 1;
const SNOOZE_MARGIN_MINUTES = 15;
const REMINDER_CYCLE_COUNT = 2;
const DEADLINE_NOTICE_HOURS = 3;
const FIRST_WAKING_TIME: TimeOfDay = '08:00';
const LAST_WAKING_TIME: TimeOfDay = '20:00';

export type PlannedReminder = { fireAt: Instant } & (
  | {
      kind: 'first' | 'followUp' | 'snooze' | 'deadline';
      eventType: ScheduledEventType;
      eventKey: string;
    }
  | { kind: 'detachment' | 'refill' | 'renewal'; eventType: null; eventKey: null }
);

function createEventReminder(
  kind: 'first' | 'followUp' | 'snooze' | 'deadline',
  event: PendingEvent,
  fireAt: Instant,
): PlannedReminder {
  return { kind, fireAt, eventType: event.type, eventKey: getEventKey(event) };
}

function createGeneralReminder(
  kind: 'detachment' | 'refill' | 'renewal',
  fireAt: Instant,
): PlannedReminder {
  return { kind, fireAt, eventType: null, eventKey: null };
}

function planEventReminders(
  event: PendingEvent,
  leadMinutes: number,
  timeZone: TimeZone,
): PlannedReminder[] {
  const getFireTime = (date: LocalDate) => {
    const dueTime = toInstant(createWallTime(date, getTimePart(event.dueAt)), timeZone);
    return Math.max(getStartOfDay(date, timeZone), dueTime - leadMinutes * MINUTE_MS);
  };
  const firstFireAt = getFireTime(getDueDate(event));
  return [
    createEventReminder('first', event, firstFireAt),
    createEventReminder('followUp', event, firstFireAt + FOLLOW_UP_HOURS * HOUR_MS),
    createEventReminder('followUp', event, getFireTime(addDays(getDueDate(event), 1))),
  ];
}

/** Returns when to warn of `lapseAt`: a few hours ahead, or the evening before if that is at night. */
function getNoticeTime(lapseAt: Instant, timeZone: TimeZone): Instant {
  const instant = lapseAt - DEADLINE_NOTICE_HOURS * HOUR_MS;
  const wallTime = toWallTime(instant, timeZone);
  const timeOfDay = getTimePart(wallTime);
  if (timeOfDay >= FIRST_WAKING_TIME && timeOfDay <= LAST_WAKING_TIME) {
    return instant;
  }
  const date = addDays(getDatePart(wallTime), timeOfDay < FIRST_WAKING_TIME ? -1 : 0);
  return toInstant(createWallTime(date, LAST_WAKING_TIME), timeZone);
}

/** Once the follow-up time has passed, as for a backdated record, it warns of the limit instead. */
function getDetachmentFireTime(detachment: DoneEvent, { now, timeZone }: TimeContext): Instant {
  const detachedAt = detachment.isTimeUnknown
    ? toInstant(detachment.dueAt, timeZone)
    : getDoneTime(detachment);
  const followUpAt = detachedAt + FOLLOW_UP_HOURS * HOUR_MS;
  return followUpAt > now
    ? followUpAt
    : getNoticeTime(getDetachmentLimitTime(detachment), timeZone);
}

/** A snooze is shortened where it would otherwise end after `event` has become a lapse. */
export function getSnoozeTime(
  event: PendingEvent,
  events: PatchEvent[],
  { now, timeZone }: TimeContext,
): Instant {
  const fireAt = now + SNOOZE_HOURS * HOUR_MS;
  const latestFireAt = getLapseTime(event, events, timeZone) - SNOOZE_MARGIN_MINUTES * MINUTE_MS;
  return event.type !== 'remove' && latestFireAt > now ? Math.min(fireAt, latestFireAt) : fireAt;
}

function planSupplementaryReminders(data: AppData, time: TimeContext): PlannedReminder[] {
  const { events, settings, snooze } = data;
  const { timeZone } = time;
  const nextPatch = getNextNewPatchEvent(data);
  const deadlineAt = getNoticeTime(getLapseTime(nextPatch, events, timeZone), timeZone);
  const reminders = [createEventReminder('deadline', nextPatch, deadlineAt)];

  const snoozedEvent = snooze && findPendingEvent(events, snooze.eventKey);
  if (snoozedEvent) {
    reminders.push(createEventReminder('snooze', snoozedEvent, Date.parse(snooze.fireAt)));
  }
  const detachment = findDetachment(events);
  if (detachment) {
    reminders.push(createGeneralReminder('detachment', getDetachmentFireTime(detachment, time)));
  }
  const forecast = getInventoryForecast(data, getToday(time));
  if (forecast) {
    const refillAt = createWallTime(forecast.refillDate, settings.reminderTime);
    reminders.push(createGeneralReminder('refill', toInstant(refillAt, timeZone)));
  }
  return reminders;
}

/** The renewal asks her to open the app on the last day that the plan covers. */
function planRenewal(data: AppData, timeZone: TimeZone): PlannedReminder[] {
  return projectCycles(data, REMINDER_CYCLE_COUNT)
    .slice(-1)
    .map((cycle) => createWallTime(getCycleEndDate(cycle), data.settings.reminderTime))
    .map((renewalAt) => createGeneralReminder('renewal', toInstant(renewalAt, timeZone)));
}

/** Returns the reminders to schedule, soonest first. */
export function planReminders(data: AppData, time: TimeContext): PlannedReminder[] {
  if (!data.settings.remindersOn || data.cycles.length === 0) {
    return [];
  }
  const compareFireTimes = (first: PlannedReminder, second: PlannedReminder) =>
    first.fireAt - second.fireAt;
  const yesterday = addDays(getToday(time), -1);
  const eventReminders = getUpcomingEvents(data, REMINDER_CYCLE_COUNT)
    .filter((event) => getDueDate(event) >= yesterday)
    .flatMap((event) => planEventReminders(event, data.settings.leadMinutes, time.timeZone));
  return [...eventReminders, ...planSupplementaryReminders(data, time)]
    .filter(({ fireAt }) => fireAt > time.now)
    .sort(compareFireTimes)
    .slice(0, MAX_REMINDER_COUNT - 1)
    .concat(planRenewal(data, time.timeZone))
    .sort(compareFireTimes);
}

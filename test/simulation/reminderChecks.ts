import assert from 'node:assert/strict';
import type { AppData, CycleMode } from '@domain/schemas';
import { toDate, toDayNumber } from './dayNumbers';
import type { Simulation } from './Simulation';
import type { DayNumber } from './wearModel';

interface ExpectedEvent {
  type: string;
  day: DayNumber;
  timeOfDay: string;
}

function listCycleEvents(
  startDay: DayNumber,
  mode: CycleMode,
  followsBreak: boolean,
  timeOfDay: string,
): ExpectedEvent[] {
  const lastType = mode === '21/7' ? 'remove' : 'change';
  const types = [followsBreak ? 'apply' : 'change', 'change', 'change', lastType];
  return types.map((type, index) => ({ type, day: startDay + 7 * index, timeOfDay }));
}

function listPendingEvents({ events }: AppData): ExpectedEvent[] {
  return events
    .filter(({ doneAt, isMissed }) => doneAt === null && !isMissed)
    .map(({ type, dueAt }) => ({ type, day: toDayNumber(dueAt), timeOfDay: dueAt.slice(11) }));
}

function describeActiveCycle({ cycles }: AppData) {
  const cycle = cycles.at(-1);
  assert.ok(cycle);
  const startDay = toDayNumber(cycle.startDate);
  const endDay = cycle.endDate ? toDayNumber(cycle.endDate) : startDay + 27;
  const hasBreak = cycle.mode === '21/7' && !cycle.skippedPeriod;
  return { mode: cycle.mode, startDay, endDay, hasBreak };
}

/** The days after day 1 and after the latest record hold the mode's events and no others. */
export function checkPendingEvents({ data, history, now }: Simulation): void {
  const { mode, startDay, endDay } = describeActiveCycle(data);
  const latestDay = Math.max(now.day, ...history.facts.slice(-4).map(({ day }) => day));
  const isRemoved = data.events.findLast(({ doneAt }) => doneAt !== null)?.type === 'remove';
  const isAhead = ({ type, day }: ExpectedEvent) =>
    day > Math.max(startDay, latestDay) && !(type === 'remove' && isRemoved);
  assert.deepEqual(
    listPendingEvents(data)
      .filter(isAhead)
      .sort((first, second) => first.day - second.day)
      .map(({ type, day }) => `${type}:${toDate(day)}`),
    listCycleEvents(startDay, mode, true, '')
      .filter((event) => isAhead(event) && event.day <= endDay)
      .map(({ type, day }) => `${type}:${toDate(day)}`),
  );
}

function listExpectedFirstReminders(simulation: Simulation): string[] {
  const { data, now } = simulation;
  const { mode, pendingModeChange, reminderTime, leadMinutes } = data.settings;
  const { endDay, hasBreak } = describeActiveCycle(data);
  const nextMode = pendingModeChange ?? mode;
  return [
    ...listPendingEvents(data).filter(({ day }) => day >= now.day),
    ...listCycleEvents(endDay + 1, nextMode, hasBreak, reminderTime),
    ...listCycleEvents(endDay + 29, nextMode, nextMode === '21/7', reminderTime),
  ].flatMap(({ type, day, timeOfDay }) => {
    const fireAt = Math.max(
      simulation.getInstant(day, '00:00'),
      simulation.getInstant(day, timeOfDay) - leadMinutes * 60_000,
    );
    return fireAt > now.time ? [`${type}:${toDate(day)} ${fireAt}`] : [];
  });
}

export function checkReminders(simulation: Simulation): void {
  const { data, driver, services } = simulation;
  const reminders = services.reminderScheduler.getScheduled();
  const { delivery, scheduledReminders } = driver.appStore.store.getState();
  if (!data.settings.remindersOn) {
    assert.deepEqual(reminders, []);
    return;
  }
  // The fake scheduler rejects a reminder in the past.
  assert.equal(delivery?.hasSchedulingFailed, false, 'A reminder was in the past.');
  assert.ok(reminders.length <= 50, `${reminders.length} reminders exceed the limit of 50.`);
  const firstReminderIds = new Set(
    scheduledReminders.filter(({ kind }) => kind === 'first').map((first) => first.notificationId),
  );
  const firstReminders = reminders
    .filter(({ notificationId }) => firstReminderIds.has(notificationId))
    .map(({ eventKey, fireAt }) => `${eventKey ?? ''} ${fireAt}`);
  assert.deepEqual(firstReminders.sort(), listExpectedFirstReminders(simulation).sort());
}

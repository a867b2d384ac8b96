import {
  createCycle,
  getActiveCycle,
  getCycleEndDate,
  getDateOfCycleDay,
  hasPatchFreeWeek,
  updateActiveCycle,
} from './cycles';
import { addDays, type LocalDate } from './dates';
import {
  createEvent,
  getDueDate,
  getPendingEvents,
  isDone,
  isPending,
  type PendingEvent,
} from './events';
import { REMOVAL_DAY } from './limits';
import type {
  AppData,
  Cycle,
  CycleMode,
  PatchEvent,
  ScheduledEventType,
  Settings,
} from './schemas';
import { createWallTime, type TimeContext, type TimeOfDay } from './time';

export type Schedule = Pick<AppData, 'cycles' | 'events' | 'settings'>;
export type IdGenerator = () => string;

export interface ScheduleContext extends TimeContext {
  createId: IdGenerator;
}

/** Returns a generator of deterministic ids, for results that are displayed and never stored. */
export function createProjectionIdGenerator(): IdGenerator {
  let idCount = 0;
  return () => `projected-${++idCount}`;
}

export function getNextMode(settings: Settings): CycleMode {
  return settings.pendingModeChange ?? settings.mode;
}

export function setModes(settings: Settings, mode: CycleMode, nextMode: CycleMode): Settings {
  return { ...settings, mode, pendingModeChange: nextMode === mode ? null : nextMode };
}

/** Day 1 is a change when `previousCycle` ends with a patch on. */
export function getFirstEventType(previousCycle: Cycle | undefined): 'apply' | 'change' {
  return !previousCycle || hasPatchFreeWeek(previousCycle) ? 'apply' : 'change';
}

export function createScheduledEvents(
  cycle: Cycle,
  firstEventType: 'apply' | 'change',
  reminderTime: TimeOfDay,
  createId: IdGenerator,
): PendingEvent[] {
  const typesByCycleDay: [number, ScheduledEventType][] = [
    [1, firstEventType],
    [8, 'change'],
    [15, 'change'],
    [REMOVAL_DAY, cycle.mode === '21/7' ? 'remove' : 'change'],
  ];
  return typesByCycleDay.map(([cycleDay, type]) => {
    const dueAt = createWallTime(getDateOfCycleDay(cycle, cycleDay), reminderTime);
    return createEvent({ id: createId(), cycleId: cycle.id, type, dueAt });
  });
}

/** Returns false for a recorded removal that an adjustment has left on another day of `cycle`. */
export function isScheduledRemovalOf(cycle: Cycle, event: PatchEvent): boolean {
  return event.type === 'remove' && getDueDate(event) === getDateOfCycleDay(cycle, REMOVAL_DAY);
}

/** Ends the active cycle the day before `startDate`, deleting its events that are not due by then. */
export function startNextCycle(
  { cycles, events, settings }: Schedule,
  startDate: LocalDate,
  firstEventType: 'apply' | 'change',
  createId: IdGenerator,
): Schedule {
  const cycle = createCycle(createId(), startDate, getNextMode(settings));
  return {
    cycles: [
      ...updateActiveCycle(cycles, { endDate: addDays(startDate, -1), status: 'done' }),
      cycle,
    ],
    events: [
      ...events.filter((event) => !isPending(event) || getDueDate(event) < startDate),
      ...createScheduledEvents(cycle, firstEventType, settings.reminderTime, createId),
    ],
    settings: setModes(settings, cycle.mode, cycle.mode),
  };
}

/** Deletes the trailing cycles that start after `date` and hold no done event. */
export function dropCyclesAfter(schedule: Schedule, date: LocalDate): Schedule {
  const { cycles, events, settings } = schedule;
  const { id, startDate } = getActiveCycle(cycles);
  const previousCycle = cycles.at(-2);
  if (
    !previousCycle ||
    startDate <= date ||
    events.some((event) => event.cycleId === id && isDone(event))
  ) {
    return schedule;
  }
  const shortenedSchedule = {
    cycles: updateActiveCycle(cycles.slice(0, -1), { status: 'active' }),
    events: events.filter((event) => event.cycleId !== id),
    settings: setModes(settings, previousCycle.mode, getNextMode(settings)),
  };
  return dropCyclesAfter(shortenedSchedule, date);
}

/** Returns the `cycleCount` cycles that will follow the active one. */
export function projectCycles({ cycles, settings }: Schedule, cycleCount: number): Cycle[] {
  const createId = createProjectionIdGenerator();
  let cycle = getActiveCycle(cycles);
  return Array.from({ length: cycleCount }, () => {
    cycle = createCycle(createId(), addDays(getCycleEndDate(cycle), 1), getNextMode(settings));
    return cycle;
  });
}

/** Returns the events of `projectedCycles`, the result of `projectCycles`. */
export function projectEvents(schedule: Schedule, projectedCycles: Cycle[]): PendingEvent[] {
  const createId = createProjectionIdGenerator();
  return projectedCycles.flatMap((cycle, index) => {
    const firstEventType = getFirstEventType(projectedCycles[index - 1] ?? schedule.cycles.at(-1));
    return createScheduledEvents(cycle, firstEventType, schedule.settings.reminderTime, createId);
  });
}

/** Returns the pending events and those of the next `cycleCount` cycles, earliest first. */
export function getUpcomingEvents(schedule: Schedule, cycleCount: number): PendingEvent[] {
  const projectedEvents = projectEvents(schedule, projectCycles(schedule, cycleCount));
  return [...getPendingEvents(schedule.events), ...projectedEvents];
}

export function getNextNewPatchEvent(schedule: Schedule): PendingEvent {
  const event = getUpcomingEvents(schedule, 1).find(({ type }) => type !== 'remove');
  if (!event) {
    throw new Error('Expected the projected cycle to contain an apply or change event.');
  }
  return event;
}

/** Moves the pending events that are due on `today` or later; overdue ones keep their time. */
export function setReminderTime(
  schedule: Schedule,
  reminderTime: TimeOfDay,
  today: LocalDate,
): Schedule {
  return {
    cycles: schedule.cycles,
    events: schedule.events.map((event) =>
      isPending(event) && getDueDate(event) >= today
        ? { ...event, dueAt: createWallTime(getDueDate(event), reminderTime) }
        : event,
    ),
    settings: { ...schedule.settings, reminderTime },
  };
}

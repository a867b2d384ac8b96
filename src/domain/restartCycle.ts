import { createCycle, getActiveCycle, updateActiveCycle } from './cycles';
import { addDays, type LocalDate } from './dates';
import { getDueDate, getPendingEvents, isPending } from './events';
import { getPatchState } from './patchState';
import {
  createScheduledEvents,
  dropCyclesAfter,
  startNextCycle,
  type IdGenerator,
  type Schedule,
} from './schedule';
import type { Cycle } from './schemas';

/** Moves the start of the active cycle and the end of the one before it. Resets a planned end. */
export function moveActiveCycleStart(cycles: Cycle[], startDate: LocalDate): Cycle[] {
  const { id, mode } = getActiveCycle(cycles);
  const earlierCycles = cycles.slice(0, -1).filter((cycle) => cycle.startDate < startDate);
  const endDate = addDays(startDate, -1);
  return [
    ...(earlierCycles.length > 0 ? updateActiveCycle(earlierCycles, { endDate }) : []),
    createCycle(id, startDate, mode),
  ];
}

/**
 * Makes `date` day 1 of the active cycle, for a new patch on that date. A cycle that has had no
 * patch yet is moved, and keeps its first event's `dueAt` so that the report shows the delay.
 */
export function restartCycle(
  originalSchedule: Schedule,
  date: LocalDate,
  skippedPeriod: boolean,
  createId: IdGenerator,
): Schedule {
  const schedule = dropCyclesAfter(originalSchedule, date);
  const { cycles, events, settings } = schedule;
  const cycle = getActiveCycle(cycles);
  if (date <= cycle.startDate) {
    return schedule;
  }

  const pendingEvents = getPendingEvents(events).filter(({ cycleId }) => cycleId === cycle.id);
  const firstEvent = pendingEvents.find((event) => getDueDate(event) <= cycle.startDate);
  if (!firstEvent) {
    const endedSchedule = { ...schedule, cycles: updateActiveCycle(cycles, { skippedPeriod }) };
    const firstEventType = getPatchState(events) === 'on' ? 'change' : 'apply';
    return startNextCycle(endedSchedule, date, firstEventType, createId);
  }

  const movedCycles = moveActiveCycleStart(cycles, date);
  const [, ...laterEvents] = createScheduledEvents(
    getActiveCycle(movedCycles),
    'apply',
    settings.reminderTime,
    createId,
  );
  const otherEvents = events.filter((event) => event.cycleId !== cycle.id || !isPending(event));
  return { cycles: movedCycles, events: [...otherEvents, firstEvent, ...laterEvents], settings };
}

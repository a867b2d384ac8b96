import { createCycle, getActiveCycle, getNearestCycle, updateActiveCycle } from './cycles';
import { addDays, type LocalDate } from './dates';
import { getDueDate, getPendingEvents, isDone, isPending } from './events';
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

/** Makes the cycle of `date` the active one. It takes over the done events of later cycles. */
function mergeCyclesAfter(schedule: Schedule, date: LocalDate): Schedule {
  const { id: cycleId } = getNearestCycle(schedule.cycles, date);
  const laterCycles = schedule.cycles.filter(({ startDate }) => startDate > date);
  const events = schedule.events.map((event) =>
    isDone(event) && laterCycles.some(({ id }) => id === event.cycleId)
      ? { ...event, cycleId }
      : event,
  );
  return dropCyclesAfter({ ...schedule, events }, date);
}

/**
 * Makes `date` day 1 of the active cycle, for a new patch on that date. A cycle that has had no
 * patch yet is moved. A late start keeps its `dueAt`, so that the report shows the delay.
 */
export function restartCycle(
  originalSchedule: Schedule,
  date: LocalDate,
  skippedPeriod: boolean,
  createId: IdGenerator,
): Schedule {
  const schedule = mergeCyclesAfter(originalSchedule, date);
  const { cycles, events, settings } = schedule;
  const cycle = getActiveCycle(cycles);
  const pendingEvents = getPendingEvents(events).filter(({ cycleId }) => cycleId === cycle.id);
  const firstEvent = pendingEvents.find((event) => getDueDate(event) <= cycle.startDate);
  if (date === cycle.startDate || (date < cycle.startDate && !firstEvent)) {
    return schedule;
  }
  if (!firstEvent) {
    const endedSchedule = { ...schedule, cycles: updateActiveCycle(cycles, { skippedPeriod }) };
    const firstEventType = getPatchState(events) === 'on' ? 'change' : 'apply';
    return startNextCycle(endedSchedule, date, firstEventType, createId);
  }

  const movedCycles = moveActiveCycleStart(cycles, date);
  const scheduledEvents = createScheduledEvents(
    getActiveCycle(movedCycles),
    'apply',
    settings.reminderTime,
    createId,
  );
  const movedEvents =
    date > cycle.startDate ? [firstEvent, ...scheduledEvents.slice(1)] : scheduledEvents;
  const otherEvents = events.filter((event) => event.cycleId !== cycle.id || !isPending(event));
  return { cycles: movedCycles, events: [...otherEvents, ...movedEvents], settings };
}

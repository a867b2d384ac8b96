import { createCycle, getActiveCycle, getEndDateAfterRemoval, updateActiveCycle } from './cycles';
import { getLaterDate } from './dates';
import { getDoneTime, getDueDate, getEventDate, isDone, isScheduled } from './events';
import { rollOverCycles } from './rollover';
import {
  createScheduledEvents,
  getFirstEventType,
  getNextMode,
  setModes,
  type Schedule,
  type ScheduleContext,
} from './schedule';
import { getToday } from './time';

/**
 * Deletes the cycles and records that lie after the current time, which a wrong phone date
 * produced. The rest of the cycle that contains today becomes pending again.
 */
export function discardFutureRecords(
  { cycles, events, settings }: Schedule,
  context: ScheduleContext,
): Schedule {
  const today = getToday(context);
  const begunCycles = cycles.filter(({ startDate }) => startDate <= today);
  const cycle =
    begunCycles.at(-1) ?? createCycle(context.createId(), today, getActiveCycle(cycles).mode);
  const earlierCycleIds = new Set(begunCycles.slice(0, -1).map(({ id }) => id));
  const retainedEvents = events
    .filter((event) =>
      isDone(event) ? getDoneTime(event) <= context.now : earlierCycleIds.has(event.cycleId),
    )
    .map((event) => (earlierCycleIds.has(event.cycleId) ? event : { ...event, cycleId: cycle.id }));

  const latestEvent = retainedEvents.findLast(
    (event) => event.cycleId === cycle.id && isScheduled(event),
  );
  const pendingEvents = createScheduledEvents(
    cycle,
    getFirstEventType(begunCycles.at(-2)),
    settings.reminderTime,
    context.createId,
  ).filter(
    (event) =>
      !latestEvent || getDueDate(event) > getLaterDate(getDueDate(latestEvent), cycle.startDate),
  );
  const endDate =
    latestEvent?.type === 'remove'
      ? getEndDateAfterRemoval(cycle, getEventDate(latestEvent))
      : null;
  const schedule = {
    cycles: updateActiveCycle([...begunCycles.slice(0, -1), cycle], {
      status: 'active',
      skippedPeriod: false,
      endDate,
    }),
    events: [...retainedEvents, ...pendingEvents],
    settings: setModes(settings, cycle.mode, getNextMode(settings)),
  };
  return rollOverCycles(schedule, context);
}

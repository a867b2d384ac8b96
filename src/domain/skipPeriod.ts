import {
  getActiveCycle,
  getCycleDay,
  getDateOfCycleDay,
  getEndDateAfterRemoval,
  hasPatchFreeWeek,
  updateActiveCycle,
} from './cycles';
import { getLaterDate, type LocalDate } from './dates';
import { createEvent, getDoneTime, getEventDate, isDone, isNewPatch, isPending } from './events';
import { CYCLE_DAY_COUNT, REMOVAL_DAY, WEEK_DAY_COUNT } from './limits';
import { findDetachment, getPatchState } from './patchState';
import { recordPatchOff } from './recordPatchOff';
import { rollOverCycles } from './rollover';
import {
  getNextMode,
  isScheduledRemovalOf,
  setModes,
  type Schedule,
  type ScheduleContext,
} from './schedule';
import type { Cycle, PatchEvent } from './schemas';
import { createWallTime, getToday } from './time';

/** `planned` ends the cycle on day 21; `newPatch` needs a record through `recordNewPatch`. */
export type SkipMethod = 'planned' | 'newPatch';

function isPendingRemovalOf(cycle: Cycle, event: PatchEvent): boolean {
  return event.cycleId === cycle.id && event.type === 'remove' && isPending(event);
}

/** Returns null when the period cannot be skipped on `today`. */
export function getSkipMethod({ cycles, events }: Schedule, today: LocalDate): SkipMethod | null {
  const cycle = getActiveCycle(cycles);
  const cycleDay = getCycleDay(cycle, today);
  if (!hasPatchFreeWeek(cycle) || cycleDay < REMOVAL_DAY - WEEK_DAY_COUNT) {
    return null;
  }
  const isRemovalPending = events.some((event) => isPendingRemovalOf(cycle, event));
  return cycleDay <= REMOVAL_DAY && isRemovalPending ? 'planned' : 'newPatch';
}

export function skipPeriod(schedule: Schedule, context: ScheduleContext): Schedule {
  const skipMethod = getSkipMethod(schedule, getToday(context));
  if (skipMethod !== 'planned') {
    throw new Error(`Expected skipMethod "planned", but it is ${JSON.stringify(skipMethod)}.`);
  }
  const cycle = getActiveCycle(schedule.cycles);
  const endDate = getDateOfCycleDay(cycle, REMOVAL_DAY - 1);
  const skippedSchedule = {
    cycles: updateActiveCycle(schedule.cycles, { skippedPeriod: true, endDate }),
    events: schedule.events.filter((event) => !isPendingRemovalOf(cycle, event)),
    settings: schedule.settings,
  };
  return rollOverCycles(skippedSchedule, context);
}

/** A skip can be undone until day 1 of the next cycle ends, unless that day followed a lapse. */
export function canUndoSkip({ cycles, events }: Schedule, today: LocalDate): boolean {
  const cycle = getActiveCycle(cycles);
  const previousCycle = cycles.at(-2);
  return (
    cycle.skippedPeriod ||
    (previousCycle?.skippedPeriod === true &&
      today <= cycle.startDate &&
      today <= getDateOfCycleDay(previousCycle, CYCLE_DAY_COUNT) &&
      !events.some((event) => event.cycleId === cycle.id && event.isAfterLapse))
  );
}

/** Deletes the active cycle. Its new patch becomes a replacement in the previous cycle. */
function mergeIntoPreviousCycle({ cycles, events, settings }: Schedule): Schedule {
  const { id } = getActiveCycle(cycles);
  const remainingCycles = updateActiveCycle(cycles.slice(0, -1), { status: 'active' });
  const { id: cycleId, mode } = getActiveCycle(remainingCycles);
  return {
    cycles: remainingCycles,
    events: events
      .filter((event) => event.cycleId !== id || isDone(event))
      .map((event) =>
        event.cycleId === id
          ? { ...event, cycleId, type: isNewPatch(event) ? 'replace' : event.type }
          : event,
      ),
    settings: setModes(settings, mode, getNextMode(settings)),
  };
}

/** With the removal pending again, an open detachment close to its due time is that removal. */
function reclassifyDetachment(schedule: Schedule, context: ScheduleContext): Schedule {
  const detachment = findDetachment(schedule.events);
  if (detachment?.type !== 'detach' || detachment.isTimeUnknown) {
    return schedule;
  }
  const events = schedule.events.filter((event) => event !== detachment);
  if (getPatchState(events) !== 'on' || getDoneTime(detachment) > context.now) {
    return schedule;
  }
  const result = recordPatchOff({ ...schedule, events }, getDoneTime(detachment), context);
  return result.effect === 'detachment' ? schedule : result.schedule;
}

export function undoSkip(schedule: Schedule, context: ScheduleContext): Schedule {
  const today = getToday(context);
  if (!canUndoSkip(schedule, today)) {
    throw new Error(`No skip can be undone on ${today}.`);
  }
  const hasBegun = !getActiveCycle(schedule.cycles).skippedPeriod;
  const { cycles, events, settings } = hasBegun ? mergeIntoPreviousCycle(schedule) : schedule;
  const cycle = getActiveCycle(cycles);
  const doneRemoval = events.find((event) => isDone(event) && isScheduledRemovalOf(cycle, event));
  const endDate = doneRemoval ? getEndDateAfterRemoval(cycle, getEventDate(doneRemoval)) : null;
  const dueDate = getLaterDate(today, getDateOfCycleDay(cycle, REMOVAL_DAY));
  const dueAt = createWallTime(dueDate, settings.reminderTime);
  const restoredSchedule = {
    cycles: updateActiveCycle(cycles, { skippedPeriod: false, endDate }),
    events: [
      ...events,
      createEvent({ id: context.createId(), cycleId: cycle.id, type: 'remove', dueAt }),
    ],
    settings,
  };
  return rollOverCycles(reclassifyDetachment(restoredSchedule, context), context);
}

import { getActiveCycle, getCyclePosition, type CyclePosition } from './cycles';
import type { LocalDate } from './dates';
import {
  getDueDate,
  getPendingEvents,
  isDoneNewPatch,
  type DoneEvent,
  type PendingEvent,
} from './events';
import { getPatchState, type PatchState } from './patchState';
import { getProtectionStatus, type ProtectionStatus } from './protectionStatus';
import { getUnconfirmedEvents } from './reconcileOverdueEvents';
import { isClockBehindRecords } from './rollover';
import { getNextNewPatchEvent, type Schedule } from './schedule';
import { canUndoSkip, getSkipMethod, type SkipMethod } from './skipPeriod';
import { getToday, type TimeContext } from './time';

export interface TodaySummary extends CyclePosition {
  today: LocalDate;
  status: ProtectionStatus;
  patchState: PatchState;
  latestPatch: DoneEvent | undefined;
  nextEvent: PendingEvent;
  nextPatchEvent: PendingEvent;
  unconfirmedEvents: PendingEvent[];
  skipMethod: SkipMethod | null;
  canUndoSkip: boolean;
}

/** Returns null when the clock is behind the records, in which case no status can be claimed. */
export function getTodaySummary(schedule: Schedule, time: TimeContext): TodaySummary | null {
  if (isClockBehindRecords(schedule, time)) {
    return null;
  }
  const { cycles, events } = schedule;
  const today = getToday(time);
  const nextPatchEvent = getNextNewPatchEvent(schedule);
  // A new patch that is due supersedes an unrecorded removal.
  const nextEvent =
    getDueDate(nextPatchEvent) <= today
      ? nextPatchEvent
      : (getPendingEvents(events)[0] ?? nextPatchEvent);
  return {
    ...getCyclePosition(getActiveCycle(cycles), today),
    today,
    status: getProtectionStatus(events, time),
    patchState: getPatchState(events),
    latestPatch: events.findLast(isDoneNewPatch),
    nextEvent,
    nextPatchEvent,
    unconfirmedEvents: getUnconfirmedEvents(events, today),
    skipMethod: getSkipMethod(schedule, today),
    canUndoSkip: canUndoSkip(schedule, today),
  };
}

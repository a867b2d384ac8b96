import { adjustCycleDay, findExceededRemovalDate } from '@domain/adjustCycleDay';
import { HOUR_MS, type LocalDate } from '@domain/dates';
import { findPendingEvent, getDoneTime, isDone, isDoneNewPatch } from '@domain/events';
import { getPatchState } from '@domain/patchState';
import { reconcileOverdueEvents } from '@domain/reconcileOverdueEvents';
import { recordDueEvent, type DueEventResult } from '@domain/recordDueEvent';
import { recordNewPatch, type NewPatchInput } from '@domain/recordNewPatch';
import { recordPatchOff } from '@domain/recordPatchOff';
import { SNOOZE_HOURS } from '@domain/reminderPlan';
import { synchronizeCycles } from '@domain/rollover';
import { skipPeriod, undoSkip } from '@domain/skipPeriod';
import { startFirstCycle, type FirstCycleInput } from '@domain/startFirstCycle';
import { getToday, toTimestamp, type Instant } from '@domain/time';
import { applyRecord, applyScheduleChange, undoLatestRecord } from '@domain/undoSnapshot';
import type { DataController } from './dataController';

export function createScheduleActions({ commit }: DataController) {
  return {
    startFirstCycle: (input: FirstCycleInput) =>
      commit((data, context) =>
        data.settings.onboarded
          ? data
          : applyScheduleChange(data, startFirstCycle(data.settings, input, context)),
      ),

    async recordDueEvent(eventKey: string): Promise<DueEventResult['outcome']> {
      let outcome: DueEventResult['outcome'] = 'stale';
      await commit((data, context) => {
        const result = recordDueEvent(data, eventKey, context);
        outcome = result.outcome;
        return result.outcome === 'recorded' ? applyRecord(data, result.schedule) : data;
      });
      return outcome;
    },

    recordNewPatch: (input: NewPatchInput) =>
      commit((data, context) => {
        const latestEvent = data.events.findLast(isDone);
        const isRepeated =
          latestEvent?.eventSource === 'recorded' &&
          isDoneNewPatch(latestEvent) &&
          getDoneTime(latestEvent) === input.doneAt &&
          !input.isSkip;
        return isRepeated ? data : applyRecord(data, recordNewPatch(data, input, context).schedule);
      }),

    recordPatchOff: (doneAt: Instant | null) =>
      commit((data, context) => {
        const isRepeated = getPatchState(data.events) !== 'on';
        return isRepeated
          ? data
          : applyRecord(data, recordPatchOff(data, doneAt, context).schedule);
      }),

    reconcileOverdueEvents: (lastDueDate: LocalDate) =>
      commit((data, context) =>
        applyRecord(data, reconcileOverdueEvents(data, lastDueDate, context)),
      ),

    undoLatestRecord: () =>
      commit((data, context) => {
        const restoredData = undoLatestRecord(data, getToday(context));
        // The restored active cycle can have ended since the snapshot.
        return { ...restoredData, ...synchronizeCycles(restoredData, context) };
      }),

    skipPeriod: () =>
      commit((data, context) => applyScheduleChange(data, skipPeriod(data, context))),

    undoSkip: () => commit((data, context) => applyScheduleChange(data, undoSkip(data, context))),

    adjustCycleDay: (cycleDay: number) =>
      commit((data, context) => {
        const schedule = adjustCycleDay(data, cycleDay, context);
        if (findExceededRemovalDate(schedule)) {
          throw new RangeError(`cycleDay ${cycleDay} exceeds the patch-free limit.`);
        }
        return applyScheduleChange(data, schedule);
      }),

    /** Resolves with false when the event is no longer pending. */
    async snoozeEvent(eventKey: string): Promise<boolean> {
      let isSnoozed = false;
      await commit((data, { now, timeZone }) => {
        isSnoozed = findPendingEvent(data.events, eventKey) !== undefined;
        const fireAt = toTimestamp(now + SNOOZE_HOURS * HOUR_MS, timeZone);
        return isSnoozed ? { ...data, snooze: { eventKey, fireAt } } : data;
      });
      return isSnoozed;
    },
  };
}

import { adjustCycleDay } from '@domain/adjustCycleDay';
import { findAdjustmentConflict } from '@domain/adjustmentConflict';
import type { LocalDate } from '@domain/dates';
import { discardFutureRecords } from '@domain/discardFutureRecords';
import { findPendingEvent, getDoneTime, isDone, isDoneNewPatch } from '@domain/events';
import { getPatchState } from '@domain/patchState';
import { reconcileOverdueEvents } from '@domain/reconcileOverdueEvents';
import { recordDueEvent, type DueEventResult } from '@domain/recordDueEvent';
import { recordNewPatch, type NewPatchInput } from '@domain/recordNewPatch';
import { recordPatchOff } from '@domain/recordPatchOff';
import { getSnoozeTime } from '@domain/reminderPlan';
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
        if (findAdjustmentConflict(schedule)) {
          throw new RangeError(`cycleDay ${cycleDay} conflicts with the latest record.`);
        }
        return applyScheduleChange(data, schedule);
      }),

    discardFutureRecords: () =>
      commit((data, context) => applyRecord(data, discardFutureRecords(data, context))),

    /** Resolves with the time of the new reminder, or null when the event is no longer pending. */
    async snoozeEvent(eventKey: string): Promise<Instant | null> {
      let fireAt: Instant | null = null;
      await commit((data, context) => {
        const event = findPendingEvent(data.events, eventKey);
        if (!event) {
          return data;
        }
        fireAt = getSnoozeTime(event, data.events, context);
        return { ...data, snooze: { eventKey, fireAt: toTimestamp(fireAt, context.timeZone) } };
      });
      return fireAt;
    },
  };
}

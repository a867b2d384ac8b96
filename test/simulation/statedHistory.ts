import type { DayNumber, WearFact, WearHistory, WearState } from './wearModel';

/** A schedule that she says she has kept. */
export interface StatedSchedule {
  startDay: DayNumber;
  hasBreak: boolean;
  /** Returns the instant of the reminder time on `day`. */
  getDueTime: (day: DayNumber) => number;
}

/** Returns what `schedule` implies for the days from its start to `lastDay`. */
export function createStatedFacts(schedule: StatedSchedule, lastDay: DayNumber): WearFact[] {
  const { startDay, hasBreak, getDueTime } = schedule;
  return [0, 7, 14, 21]
    .map((dayOffset): WearFact => {
      const day = startDay + dayOffset;
      const type = dayOffset === 21 && hasBreak ? 'off' : 'on';
      return { type, day, time: getDueTime(day), isRecorded: false };
    })
    .filter(({ day }) => day <= lastDay);
}

/**
 * An adjustment replaces the history with `statedFacts`. Her records still count where they are
 * more recent, and an open detachment and a recorded backup period stay.
 */
export function createAdjustedHistory(
  { facts }: WearHistory,
  state: WearState,
  statedFacts: WearFact[],
  wearStartDay: DayNumber,
): WearHistory {
  // Of two consecutive removals, the first was overridden by an earlier adjustment.
  const records = facts
    .filter(({ isRecorded }) => isRecorded)
    .filter(
      ({ type }, index, allRecords) => type === 'on' || allRecords[index + 1]?.type !== 'off',
    );
  const detachment = state.offFact?.isRecorded && state.offFact.isDetachment ? state.offFact : null;
  const uncoveredFacts = statedFacts.filter(
    ({ type, day, time }) =>
      time < (detachment?.time ?? Infinity) &&
      !records.some((record) => record.type === type && record.day === day),
  );
  const mergedFacts = [...records, ...uncoveredFacts].sort(
    (first, second) => first.time - second.time,
  );
  const patchIndex = mergedFacts.findLastIndex(({ type }) => type === 'on');
  return {
    wearStartDay,
    backupEndTime: state.recordedBackupEndTime,
    facts: mergedFacts,
    firstFactIndex: Math.max(0, patchIndex),
  };
}

// A naive model of patch wear, taken from the leaflets. It imports nothing from the app and knows
// no due dates: it replays what went on and came off, hour by hour.

const HOUR_MS = 3_600_000;

/** A local calendar date as the number of days since 1970-01-01. */
export type DayNumber = number;

export interface Moment {
  time: number;
  day: DayNumber;
}

export interface WearFact extends Moment {
  type: 'on' | 'off';
  /** False when the fact follows from her statement that she kept the schedule. */
  isRecorded: boolean;
  /** A first patch that gives no immediate protection. */
  needsBackup?: boolean;
  isTimeUnknown?: boolean;
  /** She was told that the patch needs replacing. Only an adjustment reads this. */
  isDetachment?: boolean;
}

export interface WearHistory {
  /** The first day of the uninterrupted wear that `facts` continues. */
  wearStartDay: DayNumber;
  /** The end of a backup period that began before `facts`. */
  backupEndTime: number;
  facts: WearFact[];
  /** An adjustment has overridden the facts before this index. */
  firstFactIndex: number;
}

export interface WearState {
  patch: WearFact | null;
  /** After westward travel a patch can be dated before the one it replaces, but lasts no less. */
  latestPatchDay: DayNumber;
  offFact: WearFact | null;
  wearStartDay: DayNumber;
  /** The last day on which a new patch ends the latest break in time. */
  breakEndDay: DayNumber;
  isInBreak: boolean;
  hasLapsed: boolean;
  backupEndTime: number;
  /** Like `backupEndTime`, for the periods that a recorded patch started. */
  recordedBackupEndTime: number;
}

export type BreakPlan = (day: DayNumber) => boolean;

/** A break needs both a plan for one and wear up to day 21. A patch counts for 7 days at most. */
function tryStartBreak(state: WearState, offDay: DayNumber, isBreakPlanned: BreakPlan): boolean {
  const breakStartDay = Math.min(offDay, state.latestPatchDay + 7);
  if (isBreakPlanned(breakStartDay) && breakStartDay - state.wearStartDay >= 20) {
    state.breakEndDay = breakStartDay + 7;
  }
  // A patch worn for part of a break leaves the end of that break as it was.
  state.isInBreak = isBreakPlanned(breakStartDay) && breakStartDay <= state.breakEndDay;
  return state.isInBreak;
}

function advanceHours(state: WearState, from: number, to: Moment, isBreakPlanned: BreakPlan): void {
  let time = from;
  while (time < to.time && !state.isInBreak && !state.hasLapsed) {
    time = Math.min(time + HOUR_MS, to.time);
    if (state.offFact) {
      state.hasLapsed = time - state.offFact.time >= 24 * HOUR_MS;
    } else if (state.patch && time - state.patch.time > 216 * HOUR_MS) {
      state.hasLapsed = !tryStartBreak(state, Infinity, isBreakPlanned);
    }
  }
}

/** Judged by the date where she is at `to`, so westward travel can bring the last day back. */
function checkBreakLength(state: WearState, to: Moment): void {
  const isBrieflyOff = state.offFact !== null && to.time - state.offFact.time < 24 * HOUR_MS;
  state.hasLapsed ||= state.isInBreak && to.day > state.breakEndDay && !isBrieflyOff;
}

function applyNewPatch(state: WearState, fact: WearFact): void {
  const { offFact } = state;
  const wasDetachedInBackup = !!offFact && !state.isInBreak && offFact.time < state.backupEndTime;
  if (state.hasLapsed || fact.needsBackup || wasDetachedInBackup) {
    state.backupEndTime = fact.time + 168 * HOUR_MS;
    state.recordedBackupEndTime = fact.isRecorded ? state.backupEndTime : -Infinity;
  }
  const wasInterrupted = offFact ? fact.time - offFact.time >= 24 * HOUR_MS : state.isInBreak;
  if (state.hasLapsed || wasInterrupted) {
    state.wearStartDay = fact.day;
  }
  if (state.hasLapsed) {
    state.breakEndDay = -Infinity;
  }
  state.latestPatchDay = Math.max(state.latestPatchDay, fact.day);
  Object.assign(state, { patch: fact, offFact: null, isInBreak: false, hasLapsed: false });
}

function applyPatchOff(state: WearState, fact: WearFact, isBreakPlanned: BreakPlan): void {
  state.offFact = fact;
  state.hasLapsed ||= fact.isTimeUnknown === true;
  if (!state.isInBreak) {
    tryStartBreak(state, fact.day, isBreakPlanned);
  }
}

export function replayHistory(
  { wearStartDay, backupEndTime, facts, firstFactIndex }: WearHistory,
  now: Moment,
  isBreakPlanned: BreakPlan,
): WearState {
  const state: WearState = {
    patch: null,
    latestPatchDay: Math.max(
      wearStartDay,
      ...facts
        .slice(0, firstFactIndex)
        .filter(({ type }) => type === 'on')
        .map(({ day }) => day),
    ),
    offFact: null,
    wearStartDay,
    breakEndDay: -Infinity,
    isInBreak: false,
    hasLapsed: false,
    backupEndTime,
    recordedBackupEndTime: backupEndTime,
  };
  let time = facts[firstFactIndex]?.time ?? now.time;
  for (const fact of facts.slice(firstFactIndex)) {
    advanceHours(state, time, fact, isBreakPlanned);
    time = fact.time;
    if (fact.type === 'on') {
      checkBreakLength(state, fact);
      applyNewPatch(state, fact);
    } else {
      applyPatchOff(state, fact, isBreakPlanned);
    }
  }
  advanceHours(state, time, now, isBreakPlanned);
  checkBreakLength(state, now);
  return state;
}

export function needsBackupContraception(state: WearState, now: Moment): boolean {
  return state.hasLapsed || now.time < state.backupEndTime;
}

import { adjustCycleDay } from '@domain/adjustCycleDay';
import { findAdjustmentConflict } from '@domain/adjustmentConflict';
import { EMPTY_DAY_ENTRY_VALUES } from '@domain/dayEntries';
import { getEventKey } from '@domain/events';
import { createProjectionIdGenerator } from '@domain/schedule';
import { CYCLE_MODES, FLOW_LEVELS, LEAD_MINUTES, WELLBEING_LEVELS } from '@domain/schemas';
import { loadStore } from '@test/support/StoreDriver';
import { toDate, toDayNumber } from './dayNumbers';
import { recordActions, recordPatch, type UserAction } from './recordActions';
import { createAdjustedHistory, createStatedFacts } from './statedHistory';
import { selectOption, selectReminderTime, TIME_ZONE_NAMES, type ActionName } from './steps';

const skipPeriod: UserAction = async (simulation, summary, step) => {
  if (summary.skipMethod === 'planned') {
    await simulation.actions.skipPeriod();
    simulation.breakCycleStartDays.delete(toDayNumber(summary.cycle.startDate));
  } else if (summary.skipMethod === 'newPatch') {
    await recordPatch(simulation, summary, step, true);
  }
};

const undoSkip: UserAction = async (simulation, { canUndoSkip }) => {
  if (!canUndoSkip) {
    return;
  }
  await simulation.actions.undoSkip();
  if (simulation.summary?.patchState === 'patchFree') {
    const facts = simulation.history.facts.map((fact) => ({ ...fact, isDetachment: false }));
    simulation.history = { ...simulation.history, facts };
  }
};

const adjustToSelectedDay: UserAction = async (simulation, summary, { choice }) => {
  const nearbyDays = [-1, 0, 1].map((dayOffset) => ((summary.cycleDay + dayOffset + 27) % 28) + 1);
  const anyDay = (choice % 28) + 1;
  const cycleDay = selectOption([anyDay, anyDay, 1, ...nearbyDays], Math.floor(choice / 28));
  const context = {
    ...simulation.services.clock.getTime(),
    createId: createProjectionIdGenerator(),
  };
  if (findAdjustmentConflict(adjustCycleDay(simulation.data, cycleDay, context))) {
    return;
  }
  const { history, wearState, now } = simulation;
  await simulation.actions.adjustCycleDay(cycleDay);

  const startDay = now.day + 1 - cycleDay;
  const previousCycle = simulation.data.cycles.at(-2);
  const followsBreak =
    !previousCycle || (previousCycle.mode === '21/7' && !previousCycle.skippedPeriod);
  // "Today is day 1" states only that the previous cycle has just ended.
  const schedule =
    cycleDay === 1
      ? simulation.createStatedSchedule(startDay - 28, followsBreak)
      : simulation.createStatedSchedule(startDay, summary.cycle.mode === '21/7');
  if (schedule.hasBreak) {
    simulation.breakCycleStartDays.add(schedule.startDay);
  }
  const statedFacts = createStatedFacts(schedule, now.day - 1);
  simulation.history = createAdjustedHistory(history, wearState, statedFacts, schedule.startDay);
};

const saveDayEntry: UserAction = async (simulation, _summary, { choice }) => {
  const date = toDate(simulation.now.day - (choice % 7) ** 2);
  const values = {
    wellbeing: selectOption(WELLBEING_LEVELS, choice),
    flow: selectOption([null, ...FLOW_LEVELS], choice),
    note: `Note ${choice}`,
  };
  await simulation.actions.saveDayEntry(date, values);
  simulation.dayEntries.set(date, values);
};

const clearDayEntry: UserAction = async (simulation, { today }, { choice }) => {
  const date = selectOption([today, ...simulation.dayEntries.keys()], choice);
  await simulation.actions.saveDayEntry(date, EMPTY_DAY_ENTRY_VALUES);
  simulation.dayEntries.delete(date);
};

export const userActions: Record<ActionName, UserAction> = {
  ...recordActions,
  skipPeriod,
  undoSkip,
  adjustCycleDay: adjustToSelectedDay,
  saveDayEntry,
  clearDayEntry,

  openApp: () => Promise.resolve(),

  setNextMode: ({ actions }, _summary, { choice }) =>
    actions.setNextMode(selectOption(CYCLE_MODES, choice)),

  setReminderTime: ({ actions }, _summary, { choice }) =>
    actions.setReminderTime(selectReminderTime(choice)),

  setLeadMinutes: ({ actions }, _summary, { choice }) =>
    actions.updateSettings({ leadMinutes: selectOption(LEAD_MINUTES, choice) }),

  toggleReminders: ({ actions, data }) =>
    actions.updateSettings({ remindersOn: !data.settings.remindersOn }),

  setPatchInventory: ({ actions }, _summary, { choice }) =>
    actions.setPatchInventoryCount(choice % 12),

  async snoozeEvent({ actions }, { nextEvent }) {
    await actions.snoozeEvent(getEventKey(nextEvent));
  },

  async travel({ actions, services }, _summary, { choice }) {
    services.clock.setTimeZone(selectOption(TIME_ZONE_NAMES, choice));
    await actions.refresh();
  },

  async restartApp(simulation) {
    simulation.driver = await loadStore(simulation.services);
  },
};

import { setCurrentSite } from '@domain/applicationSites';
import { addDays, type LocalDate } from '@domain/dates';
import { recordNewPatch } from '@domain/recordNewPatch';
import { recordPatchOff } from '@domain/recordPatchOff';
import { rollOverCycles } from '@domain/rollover';
import type { ScheduleContext } from '@domain/schedule';
import { APPLICATION_SITES, type AppData } from '@domain/schemas';
import { skipPeriod } from '@domain/skipPeriod';
import { startFirstCycle } from '@domain/startFirstCycle';
import {
  createWallTime,
  getToday,
  toInstant,
  type TimeContext,
  type TimeOfDay,
} from '@domain/time';
import { applyRecord, applyScheduleChange } from '@domain/undoSnapshot';
import { DEFAULT_DATA } from '@store/defaultData';
import { createSampleDayEntries } from './sampleDayEntries';

type StepType = 'newPatch' | 'patchOff' | 'skip';

interface CycleScript {
  dayCount: number;
  steps: [cycleDay: number, timeOfDay: TimeOfDay, type: StepType][];
}

const REGULAR: CycleScript = {
  dayCount: 28,
  steps: [
    [1, '09:04', 'newPatch'],
    [8, '09:12', 'newPatch'],
    [15, '08:47', 'newPatch'],
    [22, '09:20', 'patchOff'],
  ],
};

const LATE_CHANGE: CycleScript = {
  dayCount: 28,
  steps: [
    [1, '09:15', 'newPatch'],
    [9, '19:40', 'newPatch'],
    [15, '09:02', 'newPatch'],
    [22, '10:05', 'patchOff'],
  ],
};

const SKIPPED_PERIOD: CycleScript = {
  dayCount: 21,
  steps: [
    [1, '08:55', 'newPatch'],
    [8, '09:30', 'newPatch'],
    [15, '09:08', 'newPatch'],
    [19, '20:00', 'skip'],
  ],
};

const DETACHMENT: CycleScript = {
  dayCount: 28,
  steps: [
    [1, '09:10', 'newPatch'],
    [8, '09:01', 'newPatch'],
    [11, '16:20', 'patchOff'],
    [11, '18:05', 'newPatch'],
    [15, '09:25', 'newPatch'],
    [22, '09:06', 'patchOff'],
  ],
};

/** The day-15 change is missed, so the first patch of the next script restarts the cycle. */
const LAPSE: CycleScript = {
  dayCount: 17,
  steps: [
    [1, '09:07', 'newPatch'],
    [8, '09:18', 'newPatch'],
  ],
};

const ACTIVE: CycleScript = {
  dayCount: 9,
  steps: [
    [1, '09:03', 'newPatch'],
    [8, '09:05', 'newPatch'],
  ],
};

/** The finished cycles, newest first. The sequence repeats. */
const FINISHED_CYCLE_SCRIPTS = [
  LATE_CHANGE,
  REGULAR,
  SKIPPED_PERIOD,
  DETACHMENT,
  LAPSE,
  ...Array.from({ length: 8 }, () => REGULAR),
];

interface Step {
  date: LocalDate;
  timeOfDay: TimeOfDay;
  type: StepType;
}

/** Returns the steps, oldest first, of the whole cycles that come closest to `dayCount` days. */
function planSteps(dayCount: number, today: LocalDate): Step[] {
  const stepsByCycle: Step[][] = [];
  let coveredDayCount = 0;
  let script = ACTIVE;
  do {
    coveredDayCount += script.dayCount;
    const dayZero = addDays(today, -coveredDayCount);
    stepsByCycle.push(
      script.steps.map(([day, timeOfDay, type]) => ({
        date: addDays(dayZero, day),
        timeOfDay,
        type,
      })),
    );
    script =
      FINISHED_CYCLE_SCRIPTS[(stepsByCycle.length - 1) % FINISHED_CYCLE_SCRIPTS.length] ?? REGULAR;
  } while (coveredDayCount + script.dayCount / 2 <= dayCount);
  return stepsByCycle.reverse().flat();
}

function applyStep(data: AppData, { date, type }: Step, context: ScheduleContext): AppData {
  if (!data.settings.onboarded) {
    const { mode, reminderTime, remindersOn } = data.settings;
    const input = { mode, reminderTime, remindersOn, startDate: date };
    const schedule = startFirstCycle(data.settings, { ...input, answer: 'alreadyUsing' }, context);
    return applyScheduleChange(data, schedule);
  }
  const current = applyScheduleChange(data, rollOverCycles(data, context));
  switch (type) {
    case 'newPatch':
      return applyRecord(
        current,
        recordNewPatch(current, { doneAt: context.now }, context).schedule,
      );
    case 'patchOff':
      return applyRecord(current, recordPatchOff(current, context.now, context).schedule);
    case 'skip':
      return applyScheduleChange(current, skipPeriod(current, context));
  }
}

/**
 * Returns a deterministic history of about `dayCount` days that ends on day 9 of a protected cycle.
 * From 130 days on, the latest six cycles include a late change, a skipped period, a detachment and
 * a restart after a lapse.
 */
export function createSampleHistory({
  dayCount,
  time,
}: {
  dayCount: number;
  time: TimeContext;
}): AppData {
  const { timeZone } = time;
  let idCount = 0;
  // The ids have the length of a UUID, so that the stored size is realistic.
  const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  let patchCount = 0;
  let data = DEFAULT_DATA;
  for (const step of planSteps(dayCount, getToday(time))) {
    const now = toInstant(createWallTime(step.date, step.timeOfDay), timeZone);
    data = applyStep(data, step, { now, timeZone, createId });
    if (step.type === 'newPatch') {
      const site = APPLICATION_SITES[patchCount++ % APPLICATION_SITES.length] ?? 'leftAbdomen';
      data = { ...data, events: setCurrentSite(data.events, site) };
    }
  }
  return { ...data, dayEntries: createSampleDayEntries(data.cycles, time) };
}

import { setDayEntry, type DayEntryValues } from '@domain/dayEntries';
import { recordNewPatch } from '@domain/recordNewPatch';
import { recordPatchOff } from '@domain/recordPatchOff';
import { rollOverCycles } from '@domain/rollover';
import type { ScheduleContext } from '@domain/schedule';
import { SCHEMA_VERSION, type AppData, type Settings } from '@domain/schemas';
import { startFirstCycle, type StartAnswer } from '@domain/startFirstCycle';
import { toInstant, type WallTime } from '@domain/time';
import { applyRecord } from '@domain/undoSnapshot';
import { DEFAULT_DATA } from '@store/defaultData';

export interface HistoryOptions {
  /** Every event up to the start of this week is recorded on time. */
  week?: 1 | 2 | 3 | 4;
  /** Further records, in order. */
  records?: ['newPatch' | 'patchOff', WallTime][];
  answer?: StartAnswer;
  settings?: Partial<Settings>;
  entries?: Record<string, Partial<DayEntryValues>>;
}

const UTC = { getOffset: () => 0 };

/** Builds the data of a first cycle that starts on Monday 2027-02-01 at 09:00 UTC. */
export function createHistoryData(options: HistoryOptions = {}): AppData {
  const { week = 1, records = [], answer = 'alreadyUsing', entries = {} } = options;
  const settings = { ...DEFAULT_DATA.settings, ...options.settings };
  let idCount = 0;
  const createContext = (wallTime: WallTime): ScheduleContext => ({
    now: toInstant(wallTime, UTC),
    timeZone: UTC,
    createId: () => `id-${++idCount}`,
  });
  const { mode, reminderTime, remindersOn } = settings;
  const input = { mode, reminderTime, remindersOn, answer, startDate: '2027-02-01' };
  let data = {
    ...DEFAULT_DATA,
    ...startFirstCycle(settings, input, createContext('2027-02-01T09:00')),
  };

  const weeklyRecords: typeof records = [
    ['newPatch', '2027-02-08T09:00'],
    ['newPatch', '2027-02-15T09:00'],
    [mode === '21/7' ? 'patchOff' : 'newPatch', '2027-02-22T09:00'],
  ];
  for (const [type, wallTime] of [...weeklyRecords.slice(0, week - 1), ...records]) {
    const context = createContext(wallTime);
    data = { ...data, ...rollOverCycles(data, context) };
    const result =
      type === 'newPatch'
        ? recordNewPatch(data, { doneAt: context.now }, context)
        : recordPatchOff(data, context.now, context);
    data = applyRecord(data, result.schedule);
  }
  for (const [date, values] of Object.entries(entries)) {
    const entry = { wellbeing: null, flow: null, note: '', ...values };
    data = {
      ...data,
      dayEntries: setDayEntry(data.dayEntries, date, entry, createContext(`${date}T20:00`)),
    };
  }
  return data;
}

/** Returns the storage values that hold `data`. */
export function toStoredValues(data: AppData): Record<string, string> {
  const collections = Object.entries({ schemaVersion: SCHEMA_VERSION, ...data });
  return Object.fromEntries(collections.map(([key, value]) => [key, JSON.stringify(value)]));
}

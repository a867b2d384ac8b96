import { getCycleLength, getDateOfCycleDay, getPhase } from '@domain/cycles';
import { countDaysBetween } from '@domain/dates';
import { setDayEntry, type DayEntryValues } from '@domain/dayEntries';
import { EXPECTED_PERIOD_FIRST_DAY } from '@domain/limits';
import { WELLBEING_LEVELS, type Cycle, type DayEntry, type Flow } from '@domain/schemas';
import { createWallTime, getToday, toInstant, type TimeContext } from '@domain/time';

// Every note has exactly 40 characters, the length that the benchmark is defined for.
const GENERAL_NOTES = [
  'Slept well and woke up before the alarm.',
  'Mild headache after lunch, gone by five.',
  'Long walk by the river, felt calm after.',
  'Busy day at work, so an early night now.',
  'Skin a little itchy at the patch’s edge.',
  'Went swimming and the patch stayed flat.',
  'Cooked a big pot of soup and read a bit.',
  'Low on energy all morning, better later.',
  'Yoga class helped with my stiff muscles.',
  'Too much coffee and could not sit still.',
  'Quiet day at home, caught up on laundry.',
  'Craving chocolate all afternoon. Had it.',
  'Cycled to work and back in the sunshine.',
  'A bit bloated after dinner, but no pain.',
  'Stayed up late finishing a lovely novel.',
  'Felt focused and got a lot done by noon.',
  'A short run, then breakfast at the café.',
  'Rainy day, so I stayed in and stretched.',
  'Woke up twice in the night, a bit tired.',
  'Drank more water today and felt clearer.',
];
const PERIOD_NOTES = [
  'Mild cramps. My hot water bottle helped.',
  'Heavy legs and low mood, took it slowly.',
  'Dull ache in my back, so I skipped yoga.',
  'Tired and tender, had a nap after lunch.',
  'Cramps in the morning, fine by tea time.',
  'Curled up on the sofa with a ginger tea.',
];

/** Each row holds the flow on cycle days 23 to 27. */
const FLOW_PATTERNS: Flow[][] = [
  ['light', 'heavy', 'medium', 'light', 'spotting'],
  ['spotting', 'medium', 'medium', 'light', 'spotting'],
  ['light', 'medium', 'heavy', 'medium', 'light'],
];

/** Returns a value in [0, 1) that depends on `seed` alone. */
function getNoise(seed: number): number {
  const value = Math.sin(seed) * 10_000;
  return value - Math.floor(value);
}

function pickItem<Item>(items: Item[], seed: number): Item | undefined {
  return items[Math.floor(getNoise(seed) * items.length)];
}

function createValues(cycle: Cycle, cycleDay: number, cycleSeed: number): DayEntryValues {
  const seed = cycleSeed + cycleDay;
  const flow = pickItem(FLOW_PATTERNS, cycleSeed)?.[cycleDay - EXPECTED_PERIOD_FIRST_DAY];
  const isPatchFree = getPhase(cycle.mode, cycleDay) === 'patchFree';
  const meanWellbeing = flow ? 2.4 : isPatchFree ? 3.1 : 3.9;
  const wellbeing = Math.round(meanWellbeing + (getNoise(seed + 0.5) - 0.5) * 2);
  return {
    wellbeing: WELLBEING_LEVELS.find((level) => level === wellbeing) ?? null,
    flow: flow ?? 'none',
    note: pickItem(flow ? PERIOD_NOTES : GENERAL_NOTES, seed) ?? '',
  };
}

/** Returns one entry for each day of `cycles` up to today, written in the evening. */
export function createSampleDayEntries(cycles: Cycle[], time: TimeContext): DayEntry[] {
  const { timeZone } = time;
  const today = getToday(time);
  return cycles.flatMap((cycle) => {
    const dayOffset = countDaysBetween(cycle.startDate, today);
    const dayCount = Math.min(getCycleLength(cycle), dayOffset + 1);
    return Array.from({ length: dayCount }, (_, index) => index + 1).flatMap((cycleDay) => {
      const date = getDateOfCycleDay(cycle, cycleDay);
      const now = Math.min(time.now, toInstant(createWallTime(date, '21:30'), timeZone));
      return setDayEntry([], date, createValues(cycle, cycleDay, -dayOffset), { now, timeZone });
    });
  });
}

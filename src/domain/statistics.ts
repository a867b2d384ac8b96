import type { History } from './calendar';
import { getCycleEndDate, getPhase, PHASES, type Phase } from './cycles';
import { countDaysBetween } from './dates';
import { getEntriesBetween } from './dayEntries';
import { CYCLE_DAY_COUNT } from './limits';
import { FLOW_LEVELS, type Cycle, type DayEntry } from './schemas';

export const CYCLE_RANGES = [3, 6, 12, 'all'] as const;
/** The number of most recent cycles, the active one included. */
export type CycleRange = (typeof CYCLE_RANGES)[number];

export interface Mean {
  value: number;
  dayCount: number;
}

/** Wellbeing is 1 to 5; flow is an index into `FLOW_LEVELS`. Null means that nothing was logged. */
export interface Averages {
  wellbeing: Mean | null;
  flow: Mean | null;
}

export interface Statistics {
  cycleCount: number;
  loggedDayCount: number;
  hasPatchFreeWeek: boolean;
  /** Index 0 is cycle day 1. */
  byCycleDay: Averages[];
  byPhase: (Averages & { phase: Phase })[];
  /** The entries from before the first cycle, when the range includes that cycle. */
  earlier: Averages | null;
}

export function selectCycles(cycles: Cycle[], range: CycleRange): Cycle[] {
  return range === 'all' ? cycles : cycles.slice(-range);
}

/** Returns the entries from before the first cycle if `range` includes it, otherwise none. */
export function getEarlierEntries({ cycles, dayEntries }: History, range: CycleRange): DayEntry[] {
  const [firstCycle] = selectCycles(cycles, range);
  return firstCycle && firstCycle === cycles[0]
    ? dayEntries.filter(({ date }) => date < firstCycle.startDate)
    : [];
}

function hasMeasurement({ wellbeing, flow }: DayEntry): boolean {
  return wellbeing !== null || flow !== null;
}

function computeMean(
  entries: DayEntry[],
  getValue: (entry: DayEntry) => number | null,
): Mean | null {
  let sum = 0;
  let dayCount = 0;
  for (const entry of entries) {
    const value = getValue(entry);
    if (value !== null) {
      sum += value;
      dayCount += 1;
    }
  }
  return dayCount === 0 ? null : { value: sum / dayCount, dayCount };
}

function computeAverages(entries: DayEntry[]): Averages {
  return {
    wellbeing: computeMean(entries, ({ wellbeing }) => wellbeing),
    flow: computeMean(entries, ({ flow }) => (flow === null ? null : FLOW_LEVELS.indexOf(flow))),
  };
}

export function computeStatistics(history: History, range: CycleRange): Statistics {
  const cycles = selectCycles(history.cycles, range);
  const entriesByCycleDay = Array.from({ length: CYCLE_DAY_COUNT }, (): DayEntry[] => []);
  const entriesByPhase = new Map(PHASES.map((phase): [Phase, DayEntry[]] => [phase, []]));
  for (const cycle of cycles) {
    const entries = getEntriesBetween(history.dayEntries, cycle.startDate, getCycleEndDate(cycle));
    for (const entry of entries.filter(hasMeasurement)) {
      const cycleDay = Math.min(CYCLE_DAY_COUNT, countDaysBetween(cycle.startDate, entry.date) + 1);
      entriesByCycleDay[cycleDay - 1]?.push(entry);
      entriesByPhase.get(getPhase(cycle.mode, cycleDay))?.push(entry);
    }
  }
  const earlierEntries = getEarlierEntries(history, range).filter(hasMeasurement);
  const lastWeekPhases = new Set(cycles.map(({ mode }) => getPhase(mode, CYCLE_DAY_COUNT)));
  const occursInRange = (phase: Phase) =>
    (phase !== 'week4' && phase !== 'patchFree') || lastWeekPhases.has(phase);
  return {
    cycleCount: cycles.length,
    loggedDayCount: entriesByCycleDay.reduce(
      (sum, { length }) => sum + length,
      earlierEntries.length,
    ),
    hasPatchFreeWeek: !lastWeekPhases.has('week4'),
    byCycleDay: entriesByCycleDay.map(computeAverages),
    byPhase: [...entriesByPhase]
      .filter(([phase]) => occursInRange(phase))
      .map(([phase, entries]) => ({ phase, ...computeAverages(entries) })),
    earlier: earlierEntries.length > 0 ? computeAverages(earlierEntries) : null,
  };
}

import type { History } from './calendar';
import { getCycleEndDate, getPhase, PHASES, type Phase } from './cycles';
import { DAY_MS } from './dates';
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

function createMean(sum: number, dayCount: number): Mean | null {
  return dayCount === 0 ? null : { value: sum / dayCount, dayCount };
}

function computeAverages(entries: DayEntry[]): Averages {
  let wellbeingSum = 0;
  let wellbeingCount = 0;
  let flowSum = 0;
  let flowCount = 0;
  for (const { wellbeing, flow } of entries) {
    if (wellbeing !== null) {
      wellbeingSum += wellbeing;
      wellbeingCount += 1;
    }
    if (flow !== null) {
      flowSum += FLOW_LEVELS.indexOf(flow);
      flowCount += 1;
    }
  }
  return {
    wellbeing: createMean(wellbeingSum, wellbeingCount),
    flow: createMean(flowSum, flowCount),
  };
}

export function computeStatistics(history: History, range: CycleRange): Statistics {
  const cycles = selectCycles(history.cycles, range);
  const entriesByCycleDay = Array.from({ length: CYCLE_DAY_COUNT }, (): DayEntry[] => []);
  const entriesByPhase = new Map(PHASES.map((phase): [Phase, DayEntry[]] => [phase, []]));
  for (const cycle of cycles) {
    const entries = getEntriesBetween(history.dayEntries, cycle.startDate, getCycleEndDate(cycle));
    const startTime = Date.parse(cycle.startDate);
    for (const entry of entries.filter(hasMeasurement)) {
      const cycleDay = Math.min(CYCLE_DAY_COUNT, (Date.parse(entry.date) - startTime) / DAY_MS + 1);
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

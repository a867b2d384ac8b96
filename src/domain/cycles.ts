import { addDays, countDaysBetween, type LocalDate } from './dates';
import { CYCLE_DAY_COUNT, MAX_PATCH_FREE_DAYS, REMOVAL_DAY, WEEK_DAY_COUNT } from './limits';
import type { Cycle, CycleMode } from './schemas';

export const PHASES = ['week1', 'week2', 'week3', 'week4', 'patchFree'] as const;
export type Phase = (typeof PHASES)[number];

export interface CyclePosition {
  cycle: Cycle;
  cycleDay: number;
  phase: Phase;
}

export function createCycle(id: string, startDate: LocalDate, mode: CycleMode): Cycle {
  return { id, startDate, mode, skippedPeriod: false, endDate: null, status: 'active' };
}

export function getActiveCycle(cycles: Cycle[]): Cycle {
  const cycle = cycles.at(-1);
  if (!cycle) {
    throw new Error('Expected at least one cycle, but cycles is empty.');
  }
  return cycle;
}

/** Returns the cycle that contains `date`, or the nearest one when `date` lies outside `cycles`. */
export function getNearestCycle(cycles: Cycle[], date: LocalDate): Cycle {
  return (
    cycles.findLast(({ startDate }) => startDate <= date) ?? getActiveCycle(cycles.slice(0, 1))
  );
}

export function updateActiveCycle(cycles: Cycle[], changes: Partial<Cycle>): Cycle[] {
  return [...cycles.slice(0, -1), { ...getActiveCycle(cycles), ...changes }];
}

export function getDateOfCycleDay(cycle: Cycle, cycleDay: number): LocalDate {
  return addDays(cycle.startDate, cycleDay - 1);
}

export function getCycleEndDate(cycle: Cycle): LocalDate {
  return cycle.endDate ?? getDateOfCycleDay(cycle, CYCLE_DAY_COUNT);
}

/** A `date` before the start, as after westward travel, is day 1. */
export function getCycleDay(cycle: Cycle, date: LocalDate): number {
  return Math.max(1, countDaysBetween(cycle.startDate, date) + 1);
}

export function getCycleLength(cycle: Cycle): number {
  return getCycleDay(cycle, getCycleEndDate(cycle));
}

export function getPhase(mode: CycleMode, cycleDay: number): Phase {
  if (cycleDay >= REMOVAL_DAY) {
    return mode === '21/7' ? 'patchFree' : 'week4';
  }
  return PHASES[Math.floor((cycleDay - 1) / WEEK_DAY_COUNT)] ?? 'week1';
}

export function hasPatchFreeWeek(cycle: Cycle): boolean {
  return cycle.mode === '21/7' && !cycle.skippedPeriod;
}

export function getCyclePosition(cycle: Cycle, date: LocalDate): CyclePosition {
  const cycleDay = getCycleDay(cycle, date);
  return { cycle, cycleDay, phase: getPhase(cycle.mode, cycleDay) };
}

/** Returns null when `date` lies outside `cycles`. */
export function findCyclePosition(cycles: Cycle[], date: LocalDate): CyclePosition | null {
  const cycle = cycles.findLast(({ startDate }) => startDate <= date);
  return cycle && date <= getCycleEndDate(cycle) ? getCyclePosition(cycle, date) : null;
}

/** Returns the end date that keeps the break within its limit, or null when day 28 does. */
export function getEndDateAfterRemoval(cycle: Cycle, removalDate: LocalDate): LocalDate | null {
  const isEarly = getCycleDay(cycle, removalDate) < REMOVAL_DAY;
  return isEarly ? addDays(removalDate, MAX_PATCH_FREE_DAYS - 1) : null;
}

import {
  getActiveCycle,
  getCycleEndDate,
  getCycleLength,
  getDateOfCycleDay,
  getPhase,
  hasPatchFreeWeek,
  type CyclePosition,
} from './cycles';
import { addDays, countDaysBetween, getWeekdayIndex, type LocalDate } from './dates';
import { getEntriesBetween } from './dayEntries';
import { getEventDate } from './events';
import {
  CYCLE_DAY_COUNT,
  EXPECTED_PERIOD_FIRST_DAY,
  EXPECTED_PERIOD_LAST_DAY,
  PROJECTED_CYCLE_COUNT,
  WEEK_DAY_COUNT,
} from './limits';
import { projectCycles, projectEvents, type Schedule } from './schedule';
import type { AppData, Cycle, DayEntry, PatchEvent } from './schemas';

/** `YYYY-MM`. */
export type CalendarMonth = string;
export type History = Schedule & Pick<AppData, 'dayEntries'>;

export interface CalendarDay {
  date: LocalDate;
  /** Null before the first cycle and after the last projected one. */
  position: CyclePosition | null;
  events: PatchEvent[];
  isExpectedPeriod: boolean;
  entry: DayEntry | undefined;
}

export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

function isExpectedPeriodDay(cycle: Cycle, cycleDay: number): boolean {
  return (
    cycle.status === 'active' &&
    hasPatchFreeWeek(cycle) &&
    cycleDay >= EXPECTED_PERIOD_FIRST_DAY &&
    cycleDay <= EXPECTED_PERIOD_LAST_DAY
  );
}

function countProjectedCycles(cycles: Cycle[], lastDate: LocalDate): number {
  const dayCount = countDaysBetween(getCycleEndDate(getActiveCycle(cycles)), lastDate);
  return Math.min(PROJECTED_CYCLE_COUNT, Math.max(0, Math.ceil(dayCount / CYCLE_DAY_COUNT)));
}

/** Returns the projected cycles that overlap the range, and their events. */
function projectRange(schedule: Schedule, { firstDate, lastDate }: DateRange) {
  const projectedCycles = projectCycles(schedule, countProjectedCycles(schedule.cycles, lastDate));
  const firstIndex = projectedCycles.findLastIndex(({ startDate }) => startDate <= firstDate);
  const precedingCycle = projectedCycles[firstIndex - 1] ?? getActiveCycle(schedule.cycles);
  const cycles = projectedCycles.slice(Math.max(0, firstIndex));
  return { cycles, events: projectEvents({ ...schedule, cycles: [precedingCycle] }, cycles) };
}

/** Returns the days of the range with their entries, and with no position or event yet. */
function createDays(dayEntries: DayEntry[], { firstDate, lastDate }: DateRange): CalendarDay[] {
  const entries = getEntriesBetween(dayEntries, firstDate, lastDate);
  const days: CalendarDay[] = [];
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  let entryIndex = 0;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = addDays(firstDate, dayIndex);
    const entry = entries[entryIndex]?.date === date ? entries[entryIndex++] : undefined;
    days.push({ date, position: null, events: [], isExpectedPeriod: false, entry });
  }
  return days;
}

/** Describes each day from `firstDate` to `lastDate` inclusive, recorded or projected. */
export function buildCalendarDays(history: History, range: DateRange): CalendarDay[] {
  const { firstDate, lastDate } = range;
  const days = createDays(history.dayEntries, range);
  const projection = projectRange(history, range);

  const cycles = history.cycles
    .concat(projection.cycles)
    .filter((cycle) => cycle.startDate <= lastDate && getCycleEndDate(cycle) >= firstDate);
  for (const cycle of cycles) {
    const startIndex = countDaysBetween(firstDate, cycle.startDate);
    for (let cycleDay = getCycleLength(cycle); cycleDay >= 1; cycleDay -= 1) {
      const day = days[startIndex + cycleDay - 1];
      if (day) {
        day.position = { cycle, cycleDay, phase: getPhase(cycle.mode, cycleDay) };
        day.isExpectedPeriod = isExpectedPeriodDay(cycle, cycleDay);
      }
    }
  }
  for (const event of history.events.concat(projection.events)) {
    const date = getEventDate(event);
    if (date >= firstDate && date <= lastDate) {
      days[countDaysBetween(firstDate, date)]?.events.push(event);
    }
  }
  return days;
}

export function buildCycleDays(history: History, cycle: Cycle): CalendarDay[] {
  return buildCalendarDays(history, {
    firstDate: cycle.startDate,
    lastDate: getCycleEndDate(cycle),
  });
}

export function getMonth(date: LocalDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Returns the weeks of `month`. A cell outside the month is null. */
export function buildCalendarMonth(
  history: History,
  month: CalendarMonth,
): (CalendarDay | null)[][] {
  const firstDate = `${month}-01`;
  const days = buildCalendarDays(history, {
    firstDate,
    lastDate: addDays(`${addMonths(month, 1)}-01`, -1),
  });
  const leadingCount =
    (getWeekdayIndex(firstDate) - history.settings.firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  const weekCount = Math.ceil((leadingCount + days.length) / WEEK_DAY_COUNT);
  const cells = new Array<CalendarDay | null>(weekCount * WEEK_DAY_COUNT).fill(null);
  cells.splice(leadingCount, days.length, ...days);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    cells.slice(weekIndex * WEEK_DAY_COUNT, (weekIndex + 1) * WEEK_DAY_COUNT),
  );
}

export function getLastProjectedDate(schedule: Schedule): LocalDate {
  return getCycleEndDate(getActiveCycle(projectCycles(schedule, PROJECTED_CYCLE_COUNT)));
}

/** Returns the expected period that is in progress on `today` or comes next, if any. */
export function findNextExpectedPeriod(
  schedule: Schedule,
  today: LocalDate,
): DateRange | undefined {
  return [getActiveCycle(schedule.cycles), ...projectCycles(schedule, 1)]
    .filter(hasPatchFreeWeek)
    .map((cycle) => ({
      firstDate: getDateOfCycleDay(cycle, EXPECTED_PERIOD_FIRST_DAY),
      lastDate: getDateOfCycleDay(cycle, EXPECTED_PERIOD_LAST_DAY),
    }))
    .find(({ lastDate }) => lastDate >= today);
}

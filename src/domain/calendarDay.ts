import { buildCalendarDays, type CalendarDay, type History } from './calendar';
import type { LocalDate } from './dates';

export function buildCalendarDay(history: History, date: LocalDate): CalendarDay {
  const [day] = buildCalendarDays(history, { firstDate: date, lastDate: date });
  if (!day) {
    throw new Error(`Expected one calendar day for date ${date}.`);
  }
  return day;
}

/** Returns false for a missing `day` and for one outside every cycle. */
export function isPatchDay(day: CalendarDay | null | undefined): boolean {
  const phase = day?.position?.phase;
  return phase !== undefined && phase !== 'patchFree';
}

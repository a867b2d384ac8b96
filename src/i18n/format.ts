import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, type LocalDate } from '@domain/dates';
import type { Settings } from '@domain/schemas';
import {
  getDatePart,
  getTimePart,
  toWallTime,
  type Instant,
  type TimeOfDay,
  type TimeZone,
  type WallTime,
} from '@domain/time';

const datePatterns = {
  long: 'EEEE d MMMM',
  longWithYear: 'EEEE d MMMM yyyy',
  short: 'EEE d MMM',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  dayFullMonth: 'd MMMM',
  monthYear: 'MMMM yyyy',
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
  day: 'd',
};

/** Parsing and formatting use the same UTC offset, so a stale one cannot shift `date`. */
export function formatDate(date: LocalDate, pattern: keyof typeof datePatterns): string {
  return format(parseISO(date), datePatterns[pattern]);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatList(items: string[]): string {
  const lastItem = items.at(-1) ?? '';
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${lastItem}` : lastItem;
}

/** Returns a phrase such as "yesterday", "today" or "in 6 days". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  const nearbyDay = ['yesterday', 'today', 'tomorrow'][dayCount + 1];
  return nearbyDay ?? (dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`);
}

export function formatRelativeTitle(date: LocalDate, today: LocalDate): string {
  const phrase = formatRelativeDate(date, today);
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

export interface TimeFormatter {
  formatTime: (time: TimeOfDay) => string;
  /** Returns a text such as "Mon 15 Feb, 09:00". */
  formatWallTime: (wallTime: WallTime) => string;
  formatInstant: (instant: Instant) => string;
}

export function createTimeFormatter(
  timeFormat: Settings['timeFormat'],
  timeZone: TimeZone,
): TimeFormatter {
  const formatTime = (time: TimeOfDay) =>
    timeFormat === '24h' ? time : format(parseISO(`2001-01-01T${time}`), 'h:mm a');
  const formatWallTime = (wallTime: WallTime) =>
    `${formatDate(getDatePart(wallTime), 'short')}, ${formatTime(getTimePart(wallTime))}`;
  return {
    formatTime,
    formatWallTime,
    formatInstant: (instant) => formatWallTime(toWallTime(instant, timeZone)),
  };
}

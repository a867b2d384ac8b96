import { DAY_MS, MINUTE_MS, type LocalDate } from './dates';

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;
/** `YYYY-MM-DDTHH:mm` with no offset: the same reading in every time zone. */
export type WallTime = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** An instant as stored: ISO 8601 with the UTC offset that applied when it was written. */
export type Timestamp = string;

export interface TimeZone {
  /** Returns local time minus UTC at `instant`, in milliseconds. */
  getOffset: (instant: Instant) => number;
}

export interface TimeContext {
  now: Instant;
  timeZone: TimeZone;
}

export function createWallTime(date: LocalDate, timeOfDay: TimeOfDay): WallTime {
  return `${date}T${timeOfDay}`;
}

export function getDatePart(value: WallTime): LocalDate {
  return value.slice(0, 10);
}

export function getTimePart(value: WallTime): TimeOfDay {
  return value.slice(11, 16);
}

export function toWallTime(instant: Instant, timeZone: TimeZone): WallTime {
  return new Date(instant + timeZone.getOffset(instant)).toISOString().slice(0, 16);
}

export function toLocalDate(instant: Instant, timeZone: TimeZone): LocalDate {
  return getDatePart(toWallTime(instant, timeZone));
}

export function getToday({ now, timeZone }: TimeContext): LocalDate {
  return toLocalDate(now, timeZone);
}

/** A `wallTime` that DST skips resolves forward; one that occurs twice resolves to the first. */
export function toInstant(wallTime: WallTime, timeZone: TimeZone): Instant {
  const utcReading = Date.parse(`${wallTime}:00Z`);
  const offsetBefore = timeZone.getOffset(utcReading - DAY_MS);
  const offsetAfter = timeZone.getOffset(utcReading + DAY_MS);
  const isValidOffset = (offset: number) => timeZone.getOffset(utcReading - offset) === offset;
  const offset = [offsetBefore, offsetAfter].find(isValidOffset) ?? offsetBefore;
  return utcReading - offset;
}

export function getStartOfDay(date: LocalDate, timeZone: TimeZone): Instant {
  return toInstant(createWallTime(date, '00:00'), timeZone);
}

export function toTimestamp(instant: Instant, timeZone: TimeZone): Timestamp {
  const offset = Math.round(timeZone.getOffset(instant) / MINUTE_MS) * MINUTE_MS;
  const localReading = new Date(instant + offset).toISOString().slice(0, -1);
  const offsetMagnitude = getTimePart(new Date(Math.abs(offset)).toISOString());
  return `${localReading}${offset < 0 ? '-' : '+'}${offsetMagnitude}`;
}

import type { DayNumber } from './wearModel';

const DAY_MS = 86_400_000;

/** Reads the date from the first 10 characters of `value`. */
export function toDayNumber(value: string): DayNumber {
  return Date.parse(value.slice(0, 10)) / DAY_MS;
}

export function toDate(day: DayNumber): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

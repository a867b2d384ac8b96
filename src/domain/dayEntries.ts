import type { LocalDate } from './dates';
import type { DayEntry } from './schemas';
import { getToday, toTimestamp, type TimeContext } from './time';

export type DayEntryValues = Pick<DayEntry, 'wellbeing' | 'flow' | 'note'>;

export const EMPTY_DAY_ENTRY_VALUES: DayEntryValues = { wellbeing: null, flow: null, note: '' };

/** Binary search for the index of the first entry that satisfies the monotonic `predicate`. */
function findFirstIndex(entries: DayEntry[], predicate: (date: LocalDate) => boolean): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(entries[middle]?.date ?? '')) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the entries from `firstDate` to `lastDate` inclusive. */
export function getEntriesBetween(
  entries: DayEntry[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): DayEntry[] {
  return entries.slice(
    findFirstIndex(entries, (date) => date >= firstDate),
    findFirstIndex(entries, (date) => date > lastDate),
  );
}

export function findDayEntry(entries: DayEntry[], date: LocalDate): DayEntry | undefined {
  return getEntriesBetween(entries, date, date)[0];
}

export function isEmptyEntry({ wellbeing, flow, note }: DayEntryValues): boolean {
  return wellbeing === null && flow === null && note.trim() === '';
}

export function hasBleeding(entry: DayEntry | undefined): boolean {
  return entry !== undefined && entry.flow !== null && entry.flow !== 'none';
}

/** Replaces the entry on `date`, or deletes it when `values` is empty. Throws for a future date. */
export function setDayEntry(
  entries: DayEntry[],
  date: LocalDate,
  values: DayEntryValues,
  time: TimeContext,
): DayEntry[] {
  // An existing entry stays editable when westward travel has moved its date into the future.
  if (date > getToday(time) && !findDayEntry(entries, date)) {
    throw new RangeError(`date ${date} is in the future.`);
  }
  const { wellbeing, flow, note } = values;
  const entry = { date, wellbeing, flow, note, updatedAt: toTimestamp(time.now, time.timeZone) };
  return entries
    .slice(
      0,
      findFirstIndex(entries, (entryDate) => entryDate >= date),
    )
    .concat(
      isEmptyEntry(values) ? [] : [entry],
      entries.slice(findFirstIndex(entries, (entryDate) => entryDate > date)),
    );
}

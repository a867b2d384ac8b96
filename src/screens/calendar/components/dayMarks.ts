import type { CalendarDay } from '@domain/calendar';
import { isPatchDay } from '@domain/calendarDay';
import type { LocalDate } from '@domain/dates';
import { hasBleeding } from '@domain/dayEntries';
import { isIncident, isUnfulfilled } from '@domain/eventOutcome';
import { isNewPatch } from '@domain/events';

/** In the order of the legend. */
export const DAY_MARKS = [
  'patchDay',
  'newPatch',
  'patchFreeDay',
  'removal',
  'expectedPeriod',
  'problem',
  'flow',
  'note',
  'otherEntry',
] as const;

export type DayMark = (typeof DAY_MARKS)[number];

export function getDayMarks(day: CalendarDay, today: LocalDate): DayMark[] {
  const { position, events, isExpectedPeriod, entry } = day;
  const fulfilledEvents = events.filter((event) => !isUnfulfilled(event, today));
  const hasNote = entry !== undefined && entry.note.trim() !== '';
  const hasMark: Record<DayMark, boolean> = {
    patchDay: isPatchDay(day),
    patchFreeDay: position?.phase === 'patchFree',
    newPatch: fulfilledEvents.some(isNewPatch),
    removal: fulfilledEvents.some(({ type }) => type === 'remove'),
    problem: events.some((event) => isIncident(event, today)),
    expectedPeriod: isExpectedPeriod,
    flow: hasBleeding(entry),
    note: hasNote,
    // Any other entry has this mark, so that every logged day shows without crowding the grid.
    otherEntry: entry !== undefined && !hasNote && !hasBleeding(entry),
  };
  return DAY_MARKS.filter((mark) => hasMark[mark]);
}

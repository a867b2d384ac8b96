import type { CalendarDay } from '@domain/calendar';
import type { LocalDate } from '@domain/dates';
import { getEventOutcome } from '@domain/eventOutcome';
import type { DayEntry, PatchEvent } from '@domain/schemas';
import { formatDate } from './format';
import { eventLabel, flowLabel, outcomeLabel, wellbeingLabel } from './labels';

export const dayEntryText = {
  wellbeing: 'Wellbeing',
  flow: 'Flow',
  note: 'Note',
  notePlaceholder: 'Anything you’d like to remember',
  clear: 'Clear',
  saved: 'Entry saved',
  cleared: 'Entry cleared',
  noFlow: 'No flow',
  beforeFirstCycle: 'Before your first cycle',
  patchDay: 'Patch day',
  patchFreeDay: 'Patch-free day',
  expectedPeriod: 'Expected period',
  expectedPeriodDetail: 'It may come earlier or later',
  nothingDue: 'Nothing is due',
  futureNote: 'You can add wellbeing, flow and a note once this day has come.',
  notProjected: 'Too far ahead to plan',
};

function describeEvent(event: PatchEvent, today: LocalDate): string {
  const outcome = getEventOutcome(event, today);
  const hasOutcome = outcome !== 'upcoming' && outcome !== 'detached';
  return hasOutcome
    ? `${eventLabel[event.type]}, ${outcomeLabel[outcome].toLowerCase()}`
    : eventLabel[event.type];
}

function describeEntry({ wellbeing, flow, note }: DayEntry): (string | false | null)[] {
  return [
    wellbeing && `Wellbeing: ${wellbeingLabel[wellbeing]}`,
    flow && `Logged flow: ${flowLabel[flow]}`,
    note.trim() !== '' && 'Has a note',
  ];
}

/** The spoken label of a calendar cell. */
export function describeDay(
  { date, position, events, isExpectedPeriod, entry }: CalendarDay,
  today: LocalDate,
): string {
  return [
    formatDate(date, 'longWithYear'),
    date === today && 'Today',
    position && `Day ${position.cycleDay}`,
    position &&
      (position.phase === 'patchFree' ? dayEntryText.patchFreeDay : dayEntryText.patchDay),
    ...events.map((event) => describeEvent(event, today)),
    isExpectedPeriod && dayEntryText.expectedPeriod,
    ...(entry ? describeEntry(entry) : []),
  ]
    .filter(Boolean)
    .join('. ');
}

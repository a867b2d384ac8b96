import Papa from 'papaparse';
import { buildCalendarDays, type CalendarDay, type History } from '@domain/calendar';
import { getLaterDate, HOUR_MS, type LocalDate } from '@domain/dates';
import { getEventOutcome } from '@domain/eventOutcome';
import { getEventDate, isScheduled } from '@domain/events';
import type { PatchEvent } from '@domain/schemas';
import { getEarlierEntries, selectCycles, type CycleRange } from '@domain/statistics';
import { getDatePart, getTimePart } from '@domain/time';
import { eventLabel, flowLabel, outcomeLabel, phaseLabel, siteLabel } from '@i18n/labels';
import { spreadsheetText } from '@i18n/spreadsheet';

export interface CsvOptions {
  range: CycleRange;
  includesNotes: boolean;
}

type Cell = string | number | null;

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that is followed by a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const DATE_WORD_PATTERN = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m\b/gi;
const NUMBER_PATTERN = /^[\s$€£(.,/-]*\d[\d\s.,:/%$€£)e+-]*$/i;

/** Marks a note as text if Excel would convert it to a number, date or time: `007`, `3/5`, `3 May`. */
function formatNote(note: string): string {
  return NUMBER_PATTERN.test(note.replace(DATE_WORD_PATTERN, '')) ? `'${note}` : note;
}

function formatWallTime(value: string): string {
  return `${getDatePart(value)} ${getTimePart(value)}`;
}

function formatDoneTime({ doneAt, isTimeUnknown, eventSource }: PatchEvent): string {
  if (isTimeUnknown) {
    return spreadsheetText.unknownTime;
  }
  return doneAt && eventSource === 'recorded' ? formatWallTime(doneAt) : '';
}

/** Compares wall times, so that the value agrees with the Due and Done columns. */
function formatDelayHours(event: PatchEvent): string {
  if (!event.doneAt || event.eventSource !== 'recorded' || !isScheduled(event)) {
    return '';
  }
  const delay = Date.parse(`${event.doneAt.slice(0, 16)}Z`) - Date.parse(`${event.dueAt}Z`);
  return String(Math.max(0, Math.floor(delay / HOUR_MS)));
}

/** The formatters of the event columns, in column order. */
const EVENT_FORMATTERS: ((event: PatchEvent, today: LocalDate) => string)[] = [
  ({ type }) => eventLabel[type],
  (event) => (isScheduled(event) ? formatWallTime(event.dueAt) : ''),
  formatDoneTime,
  (event, today) => outcomeLabel[getEventOutcome(event, today)],
  formatDelayHours,
  ({ applicationSite }) => (applicationSite ? siteLabel[applicationSite] : ''),
];
const EMPTY_EVENT_CELLS: Cell[] = EVENT_FORMATTERS.map(() => null);

function createEventCells(events: PatchEvent[], today: LocalDate): Cell[] {
  return EVENT_FORMATTERS.map((formatEvent) => {
    const values = events.map((event) => formatEvent(event, today));
    return values.some(Boolean) ? values.join('; ') : null;
  });
}

function createRow(
  { date, position, events, entry }: CalendarDay,
  includesNotes: boolean,
  today: LocalDate,
): Cell[] {
  const row = [
    date,
    position?.cycleDay ?? null,
    position && phaseLabel[position.phase],
    position && spreadsheetText.modes[position.cycle.mode],
    ...(events.length > 0 ? createEventCells(events, today) : EMPTY_EVENT_CELLS),
    entry?.wellbeing ?? null,
    entry?.flow ? flowLabel[entry.flow] : null,
  ];
  if (includesNotes) {
    row.push(entry ? formatNote(entry.note) : null);
  }
  return row;
}

/** An adjustment can leave entries and recorded events before the start of the first cycle. */
function getFirstDate(history: History, range: CycleRange, today: LocalDate): LocalDate {
  const [firstCycle] = selectCycles(history.cycles, range);
  const dates = [
    ...history.events.filter(({ cycleId }) => cycleId === firstCycle?.id).map(getEventDate),
    getEarlierEntries(history, range)[0]?.date ?? firstCycle?.startDate ?? today,
  ];
  return dates.sort()[0] ?? today;
}

/** Returns one row per day, from the start of `range` to `today`. */
export function exportCsv(
  history: History,
  { range, includesNotes }: CsvOptions,
  today: LocalDate,
): string {
  const firstDate = getFirstDate(history, range, today);
  const lastDate = getLaterDate(today, history.dayEntries.at(-1)?.date ?? firstDate);
  const header = [
    ...spreadsheetText.columns,
    ...(includesNotes ? [spreadsheetText.noteColumn] : []),
  ];
  const rows = buildCalendarDays(history, { firstDate, lastDate }).map((day) =>
    createRow(day, includesNotes, today),
  );
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

import Papa from 'papaparse';
import { buildCalendarDays, type CalendarDay, type History } from '@domain/calendar';
import { getLaterDate, HOUR_MS, type LocalDate } from '@domain/dates';
import { getEventOutcome } from '@domain/eventOutcome';
import type { PatchEvent } from '@domain/schemas';
import { getEarlierEntries, selectCycles, type CycleRange } from '@domain/statistics';
import { getDatePart, getTimePart } from '@domain/time';
import { eventLabel, flowLabel, outcomeLabel, phaseLabel, siteLabel } from '@i18n/labels';
import { spreadsheetText } from '@i18n/spreadsheet';

export interface CsvOptions {
  range: CycleRange;
  includesNotes: boolean;
}

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that is followed by a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function formatWallTime(value: string): string {
  return `${getDatePart(value)} ${getTimePart(value)}`;
}

function isScheduled({ type }: PatchEvent): boolean {
  return type !== 'detach' && type !== 'replace';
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

function createRow(
  { date, position, events, entry }: CalendarDay,
  today: LocalDate,
): (string | number | null)[] {
  const joinEvents = (formatEvent: (event: PatchEvent) => string) => {
    const values = events.map(formatEvent);
    return values.some(Boolean) ? values.join('; ') : null;
  };
  return [
    date,
    position?.cycleDay ?? null,
    position && phaseLabel[position.phase],
    position && spreadsheetText.modes[position.cycle.mode],
    joinEvents(({ type }) => eventLabel[type]),
    joinEvents((event) => (isScheduled(event) ? formatWallTime(event.dueAt) : '')),
    joinEvents(formatDoneTime),
    joinEvents((event) => outcomeLabel[getEventOutcome(event, today)]),
    joinEvents(formatDelayHours),
    joinEvents(({ applicationSite }) => (applicationSite ? siteLabel[applicationSite] : '')),
    entry?.wellbeing ?? null,
    entry?.flow ? flowLabel[entry.flow] : null,
    entry?.note ?? null,
  ];
}

/** Returns one row per day, from the start of `range` to `today`. */
export function exportCsv(
  history: History,
  { range, includesNotes }: CsvOptions,
  today: LocalDate,
): string {
  const firstDate =
    getEarlierEntries(history, range)[0]?.date ??
    selectCycles(history.cycles, range)[0]?.startDate ??
    today;
  const lastDate = getLaterDate(today, history.dayEntries.at(-1)?.date ?? firstDate);
  const fields = [
    ...spreadsheetText.columns,
    ...(includesNotes ? [spreadsheetText.noteColumn] : []),
  ];
  const data = buildCalendarDays(history, { firstDate, lastDate }).map((day) =>
    createRow(day, today).slice(0, fields.length),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

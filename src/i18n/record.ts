import type { LocalDate } from '@domain/dates';
import { getDueDate, getEventDate, type PendingEvent } from '@domain/events';
import { BACKUP_DAYS, MAX_CONSECUTIVE_PATCHES, MAX_PATCH_FREE_DAYS } from '@domain/limits';
import { isProtectionLapse, type ProtectionStatus } from '@domain/protectionStatus';
import type { NewPatchResult } from '@domain/recordNewPatch';
import type { PatchOffResult } from '@domain/recordPatchOff';
import { getNextNewPatchEvent } from '@domain/schedule';
import type { PatchEvent } from '@domain/schemas';
import type { TodaySummary } from '@domain/todaySummary';
import { formatDate, formatList, type TimeFormatter } from './format';
import { eventLabel } from './labels';
import { statusLabel } from './status';

const MAX_LISTED_DATES = 4;

function formatDay(date: LocalDate, today: LocalDate): string {
  return date === today ? 'today' : `on ${formatDate(date, 'short')}`;
}

function formatDueDates(events: PendingEvent[]): string {
  const dates = events.map((event) => formatDate(getDueDate(event), 'short'));
  return dates.length > MAX_LISTED_DATES
    ? `${dates.length} dates from ${dates[0] ?? ''} to ${dates.at(-1) ?? ''}`
    : formatList(dates);
}

export function formatEvent(
  { type, dueAt }: PendingEvent,
  { formatWallTime }: TimeFormatter,
): string {
  return `${eventLabel[type]} ${formatWallTime(dueAt)}`;
}

export const recordText = {
  whenChanged: 'When did you change it?',
  whenApplied: 'When did you put it on?',
  whenRemoved: 'When did you take it off?',
  whenCameOff: 'When did it come off?',
  justNow: 'Just now',
  onTime: 'On time',
  anotherTime: 'Another time',
  anotherTimeDetail: 'Choose the day and time',
  notSure: 'Not sure',
  notSureDetail: 'It could have been a day or more',
  futureTime: 'That time is in the future. Choose an earlier one.',
  formatTooEarly: (earliestTime: string) =>
    `That time is before your previous record. Choose ${earliestTime} or later.`,
  newPatchSaved: 'New patch recorded',
  removalSaved: 'Removal recorded',
  detachmentSaved: 'Recorded that your patch is off',
  scheduleSaved: 'Marked as on schedule',
  undone: 'Record undone',
  undoExpired: 'Your schedule has changed since, so this can’t be undone.',
  sheetExpired: 'A new day has begun, so that wasn’t saved. Please enter it again.',
  oldPatchQuestion: 'Was the old one loose or gone?',
  oldPatchDetail: 'Record that first. You may need backup.',
  formatSnoozed: (time: string) => `Next reminder: ${time}`,
  scheduleQuestion: 'Did you keep to your schedule?',
  scheduleOutcomes: {
    yes: 'Sennight marks that as done on schedule.',
    no: 'Next, put on a new patch and record it. You will need backup.',
  },
  overdueQuestion: 'Did you put on your new patch?',
  formatUnrecordedDates: (events: PendingEvent[]) =>
    `Nothing is recorded for ${formatDueDates(events)}.`,
};

export const skipText = {
  title: 'Skip your period?',
  saved: 'Period skipped',
  undone: 'Skip undone',
  patchNeededNow:
    '**Put on a new patch now** and record it first. Skipping doesn’t make up for a late or loose patch.',
  undoTitle: 'Undo the skip?',
  withPatchMessage:
    'Put on a new patch now, then save. This late in the cycle, bleeding may still come.',
  consecutiveNote: `The Evra leaflet allows at most ${MAX_CONSECUTIVE_PATCHES} patches in a row without a break. Ask your prescriber whether more is right for you.`,
  formatPlan: (startDate: LocalDate, today: LocalDate) =>
    `Change your patch **${formatDay(startDate, today)}** instead of taking it off. A new cycle starts that day, with no break. You can undo this until that day ends.`,
  formatUndoPlan: (nextEvent: string, nextPatchDate: LocalDate) =>
    `Next: **${nextEvent}**. Your next cycle starts on ${formatDate(nextPatchDate, 'short')}.`,
};

export const adjustText = {
  title: 'Adjust cycle day',
  message: 'Which day of your cycle is today?',
  question: 'Did you keep to this schedule?',
  saved: 'Cycle day adjusted',
  unchanged: 'Your dates stay as they are',
  formatBlockedDays(record: PatchEvent): string {
    const date = formatDate(getEventDate(record), 'short');
    const reason =
      record.type === 'remove'
        ? `You took your patch off on ${date}, and they would make your break longer than ${MAX_PATCH_FREE_DAYS} days.`
        : `Your last recorded patch went on ${date}, and they would make the next one too late.`;
    return `Faded days can’t be chosen. ${reason}`;
  },
};

/** Returns what she must know before saving, or null when the record changes nothing else. */
export function describeNewPatch(
  { effect, event, schedule }: NewPatchResult,
  date: LocalDate,
  today: LocalDate,
  { formatInstant }: TimeFormatter,
): string | null {
  const newCycle = `A new cycle starts ${formatDay(date, today)} and your change day becomes **${formatDate(date, 'weekday')}**.`;
  const changeDay = formatDate(getDueDate(getNextNewPatchEvent(schedule)), 'weekday');
  const effectMessage = {
    completion: '',
    replacement: `This counts as a replacement. Your change day stays **${changeDay}**.`,
    restart: newCycle,
    earlyStart: `This ends your break early. ${newCycle}`,
    skip: `This skips your period. ${newCycle}`,
  }[effect];
  const backupMessage = event.backupContraceptionEndsAt
    ? `Use backup until **${formatInstant(Date.parse(event.backupContraceptionEndsAt))}**.`
    : '';
  return `${effectMessage} ${backupMessage}`.trim() || null;
}

/** `status` is the one that follows from saving the record. */
export function describePatchOff(
  { effect, schedule }: PatchOffResult,
  status: ProtectionStatus,
  { formatInstant }: TimeFormatter,
): string | null {
  if (effect === 'removal') {
    return null;
  }
  if (effect === 'earlyRemoval') {
    const startDate = formatDate(getDueDate(getNextNewPatchEvent(schedule)), 'short');
    return `This starts your break. To keep it to ${MAX_PATCH_FREE_DAYS} days, your next cycle starts a day early, on **${startDate}**.`;
  }
  if (status.reason === 'detached') {
    return `Your break is not due, so put on a new patch **before ${formatInstant(status.lapseAt)}**.`;
  }
  const restartNote = isProtectionLapse(status) ? ' It starts a new cycle.' : '';
  return `Put on a new patch as soon as you can.${restartNote} You will need **backup for ${BACKUP_DAYS} days** after that.`;
}

/** `summary` describes today under the adjusted schedule. */
export function describeAdjustment(
  summary: TodaySummary,
  cancelsSkip: boolean,
  formatter: TimeFormatter,
): string {
  const { patchState, latestPatch, nextEvent, status } = summary;
  return [
    patchState === 'on' && latestPatch
      ? `Your current patch went on **${formatDate(getEventDate(latestPatch), 'short')}**.`
      : 'You have no patch on.',
    `Next: **${formatEvent(nextEvent, formatter)}**.`,
    (status.level === 'late' || status.level === 'reduced') &&
      `Your status will be **${statusLabel[status.level]}**.`,
    cancelsSkip && 'This cancels your planned skip.',
  ]
    .filter(Boolean)
    .join(' ');
}

import type { CycleSummary } from '@domain/cycleReport';
import type { LocalDate } from '@domain/dates';
import { isDone, isScheduled } from '@domain/events';
import type { Cycle, PatchEvent } from '@domain/schemas';
import { formatCount, formatDate, type TimeFormatter } from './format';
import { siteLabel } from './labels';

const doneVerbs: Record<PatchEvent['type'], string> = {
  apply: 'Applied',
  change: 'Changed',
  remove: 'Removed',
  replace: 'Put on',
  detach: 'Came off',
};

export const reportText = {
  empty: 'Finished cycles will appear here.',
  ongoing: 'Ongoing',
  skipped: 'Period skipped',
  skipPlanned: 'Skip planned',
  allOnTime: 'All on time',
  timeline: 'Patch timeline',
  entries: 'Day entries',
  noEntries: 'Nothing logged in this cycle.',
  addEntry: 'Add an entry',
  undoRecord: 'Undo latest record',
  undoTitle: 'Undo your latest record?',
  undoMessage:
    'Your schedule and status go back to how they were before it. Your day entries stay.',
  detailTitle: 'Cycle detail',
  formatSubtitle: (cycleCount: number, firstDate: LocalDate) =>
    `${formatCount(cycleCount, 'cycle')} since ${formatDate(firstDate, 'monthYear')}`,
  formatLoggedDays: (dayCount: number) => `${formatCount(dayCount, 'day')} logged`,
  formatLateEvents: ({ lateEvents }: CycleSummary) =>
    formatCount(
      lateEvents.length,
      lateEvents.every(({ type }) => type === 'change') ? 'late change' : 'late event',
    ),
  formatOverdue: (eventCount: number) => `${eventCount} not recorded`,
  formatDetachments: (eventCount: number) =>
    eventCount === 1 ? 'Came off once' : `Came off ${eventCount} times`,
  formatCycleDates({ startDate, endDate, status }: Cycle, today: LocalDate): string {
    const startLabel = formatDate(startDate, 'dayMonth');
    if (status === 'active' || endDate === null) {
      return `${startLabel} – ongoing`;
    }
    const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
    return `${startLabel} – ${formatDate(endDate, isThisYear ? 'dayMonth' : 'dayMonthYear')}`;
  },
};

/** Returns the lines under an event's title. A done time keeps the wall time that was recorded. */
export function describeTimelineEvent(
  event: PatchEvent,
  { formatWallTime }: TimeFormatter,
): string[] {
  const { type, dueAt, isTimeUnknown, eventSource, applicationSite, backupContraceptionEndsAt } =
    event;

  return [
    isScheduled(event) && `Due ${formatWallTime(dueAt)}`,
    isTimeUnknown && `Time not known, noted ${formatWallTime(dueAt)}`,
    isDone(event) &&
      eventSource === 'recorded' &&
      !isTimeUnknown &&
      `${doneVerbs[type]} ${formatWallTime(event.doneAt)}`,
    applicationSite && siteLabel[applicationSite],
    backupContraceptionEndsAt && `Backup until ${formatWallTime(backupContraceptionEndsAt)}`,
  ].filter((line): line is string => typeof line === 'string');
}

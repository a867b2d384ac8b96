import type { DateRange } from '@domain/calendar';
import { PROJECTED_CYCLE_COUNT } from '@domain/limits';
import { formatDate } from './format';

export const calendarText = {
  subtitle: `Next ${PROJECTED_CYCLE_COUNT} cycles at a glance`,
  goToToday: 'Go to today',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  nextPeriod: 'Next period expected',
  currentPeriod: 'Period expected now',
  legend: {
    patchDay: 'Patch day',
    newPatch: 'Apply or change',
    patchFreeDay: 'Patch-free day',
    removal: 'Remove',
    expectedPeriod: 'Expected period',
    flow: 'Logged flow',
    note: 'Note',
    otherEntry: 'Other entry',
    problem: 'Missed or came off',
  },
  formatPeriodDates({ firstDate, lastDate }: DateRange): string {
    const isSameMonth = formatDate(firstDate, 'monthYear') === formatDate(lastDate, 'monthYear');
    const lastLabel = formatDate(lastDate, 'dayFullMonth');
    return isSameMonth
      ? `${formatDate(firstDate, 'day')}–${lastLabel}`
      : `${formatDate(firstDate, 'dayMonth')} – ${formatDate(lastDate, 'dayMonth')}`;
  },
};

import type { CyclePosition } from '@domain/cycles';
import { countDaysBetween, type LocalDate } from '@domain/dates';
import { CYCLE_DAY_COUNT } from '@domain/limits';
import { formatCount, formatDate, formatRelativeDate } from './format';
import { phaseLabel } from './labels';

export const todayText = {
  previousDay: 'Previous day',
  nextDay: 'Next day',
  backToToday: 'Back to today',
  patchApplied: 'Patch applied',
  patchChanged: 'Patch changed',
  patchRemoved: 'Patch removed',
  patchCameOff: 'Patch came off',
  patchCameOffDetail: 'Fully or partly',
  skipPeriod: 'Skip period',
  skipPeriodDetail: 'Go straight on to a new patch',
  undoSkip: 'Undo skip',
  undoSkipDetail: 'Have your patch-free week after all',
  adjustCycleDay: 'Adjust cycle day',
  adjustCycleDayDetail: 'If the day shown is wrong',
  now: 'Now',
  entryPromptToday: 'How do you feel today?',
  entryPromptPast: 'How did you feel that day?',
  entryPromptDetail: 'Wellbeing, flow and a note',
  entryTitleToday: 'How you feel today',
  entryTitlePast: 'How you felt that day',
  futureDay: 'Still to come',
  futureDayDetail: 'See what is planned for this day',
  formatCycleDay: (cycleDay: number) => `Day ${cycleDay}`,
  formatCycleLength: (cycleDay: number) =>
    cycleDay > CYCLE_DAY_COUNT ? 'extra day' : `of ${CYCLE_DAY_COUNT}`,
  formatPosition: ({ cycleDay, phase }: CyclePosition) => `Day ${cycleDay} · ${phaseLabel[phase]}`,
  formatDueTag(dueDate: LocalDate, today: LocalDate): string {
    const overdueDayCount = countDaysBetween(dueDate, today);
    return overdueDayCount > 0
      ? `${formatCount(overdueDayCount, 'day')} late`
      : formatRelativeDate(dueDate, today);
  },
};

export const bannerText = {
  blocked: { title: 'Notifications blocked', action: 'Open settings' },
  schedulingFailed: { title: 'Reminders couldn’t be set', action: 'Check' },
  mayBeLate: { title: 'Reminders may come late', action: 'Check' },
  dismiss: 'Dismiss',
};

export const wrongDateText = {
  title: 'Check your phone’s date',
  dateIsRight: 'My phone’s date is right',
  discardTitle: 'Remove later patch records?',
  discard: 'Remove them',
  discarded: 'Later records removed',
  formatMessage: (today: LocalDate) =>
    `Your phone says it is ${formatDate(today, 'longWithYear')}, which is before your latest record. Sennight can’t tell whether you are protected until the date is right.`,
  formatDiscardMessage: (today: LocalDate) =>
    `This removes every cycle and patch record dated after ${formatDate(today, 'longWithYear')}. Do it only if you made them while your phone’s date was wrong. Your day entries stay.`,
};

import { CYCLE_DAY_COUNT } from '@domain/limits';
import type { StartAnswer } from '@domain/startFirstCycle';
import { commonText } from './common';

export const onboardingText = {
  continue: 'Continue',
  start: 'Start',
  welcomeTitle: 'Welcome to Sennight',
  welcomeMessage: 'Your weekly patch, taken care of.',
  reminderBenefit: 'Discreet reminders, right on time',
  statusBenefit: 'Know if you’re protected, at a glance',
  privacyBenefit: 'No account. It all stays on your phone',
  modeTitle: 'How do you wear your patch?',
  modeMessage: 'You can change this later in Settings.',
  startTitle: 'When did this cycle start?',
  startMessage: 'The day that its first patch went on.',
  startDate: 'Start date',
  startDateOutOfRange: `Choose a day from the last ${CYCLE_DAY_COUNT} days, up to today.`,
  startMethodQuestion: 'How did you start?',
  scheduleQuestion: 'Have you kept to your schedule since?',
  remindersTitle: 'When should we remind you?',
  remindersMessage: 'On the day that it’s due, with a follow-up if you haven’t recorded it.',
  permissionNote:
    'Next, your phone asks whether Sennight may send notifications. Reminders can’t appear without that.',
  formatProgress: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  formatCycleDay: (cycleDay: number) => `That makes today Day ${cycleDay} of ${CYCLE_DAY_COUNT}`,
  formatPatchNumber: (patchNumber: number) => `Patch ${patchNumber}`,
  patchFreeWeek: 'Break',
};

export const startAnswerLabel: Record<StartAnswer, string> = {
  alreadyUsing: 'I was already using the patch',
  firstDayOfPeriod: 'First patch, on the first day of my period',
  other: 'Another way, or not sure',
  notAppliedYet: "I haven't put it on yet",
  onSchedule: commonText.yesOnSchedule,
  notOnSchedule: commonText.noOrNotSure,
};

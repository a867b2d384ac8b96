import type { ScheduledReminder } from '@store/appState';
import { TEST_REMINDER_DELAY_SECONDS } from '@store/reminderActions';

export const reminderCheckText = {
  title: 'Check my reminders',
  rowDetail: 'Make sure that they get through',
  remindersOff: 'Reminders are switched off in Settings, so none will come.',
  schedulingFailed: 'Some reminders couldn’t be set. Sennight tries again each time you open it.',
  phoneGroup: 'On this phone',
  open: 'Open',
  upcomingGroup: 'Coming up',
  noneScheduled: 'No reminders are scheduled',
  sendTest: 'Send a test reminder',
  testSent: `It should arrive in ${TEST_REMINDER_DELAY_SECONDS} seconds`,
  testBlocked: 'Notifications are blocked, so a test can’t appear. Allow them first.',
  testFailed: 'Couldn’t set the test reminder. Try again.',
  formatOpenLabel: (title: string) => `Open settings for ${title}`,
  checks: {
    permission: {
      title: 'Notifications',
      passed: 'Allowed',
      failed: 'Blocked, so no reminder can appear',
    },
    channel: {
      title: 'Reminder category',
      passed: 'Switched on',
      failed: 'Switched off, so no reminder can appear',
    },
    exactAlarms: {
      title: 'Exact alarms',
      passed: 'Allowed',
      failed: 'Not allowed, so reminders can be an hour late',
    },
    battery: {
      title: 'Battery optimisation',
      passed: 'Off for Sennight',
      failed: 'On. Some phones then hold reminders back',
    },
  },
};

export const reminderKindLabel: Record<ScheduledReminder['kind'], string> = {
  first: 'Reminder',
  followUp: 'Follow-up, if not recorded',
  snooze: 'Snoozed reminder',
  deadline: 'Last call, if not recorded',
  detachment: 'New patch, if not recorded',
  refill: 'Order more patches',
  renewal: 'Open the app',
};

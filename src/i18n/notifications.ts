import type { ScheduledEventType } from '@domain/schemas';

// These texts appear on the lock screen, so none names the patch, a period or contraception.

export const defaultMessages: Record<ScheduledEventType, string> = {
  apply: 'Time to start your new week',
  change: 'Time for your weekly change',
  remove: 'Time to start your week off',
};

export const notificationTitles = {
  first: 'Reminder',
  followUp: 'Still to do',
  snooze: 'Reminder',
  deadline: 'Please don’t leave it any longer',
  detachment: 'Still to do',
  refill: 'Running low',
  renewal: 'Keep your reminders coming',
  test: 'Test reminder',
};

export const notificationBodies = {
  deadline: 'Your weekly task is still open, and time is nearly up.',
  detachment: 'Have you replaced it yet? Open Sennight to see what to do.',
  refill: 'Time to order more. You have about two weeks left.',
  renewal: 'Open Sennight today so that it can plan your next reminders.',
  test: 'Your reminders are getting through.',
};

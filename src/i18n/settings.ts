import { SOUND_IDS } from '@constants/sounds';
import type { LocalDate } from '@domain/dates';
import type { CycleMode, ScheduledEventType, Settings } from '@domain/schemas';
import { formatDate } from './format';

export const settingsText = {
  cycleGroup: 'Cycle',
  cycleMode: 'Cycle mode',
  cancelModeChange: 'Cancel the change',
  reminders: 'Reminders',
  notificationsBlocked: 'Notifications blocked',
  reminderTime: 'Reminder time',
  advanceReminder: 'Advance reminder',
  sound: 'Sound',
  soundMessage: `Tap any of the ${SOUND_IDS.length} sounds to hear it.`,
  soundFailed: 'Couldn’t play this sound just now.',
  messageTexts: 'Message texts',
  messageTextsNote: 'These can show on your lock screen. Leave one empty to use the standard text.',
  lockScreenPreview: 'On your lock screen',
  displayGroup: 'Display',
  theme: 'Theme',
  timeFormat: 'Time format',
  firstWeekday: 'First day of the week',
  dataGroup: 'Your data',
  contactGroup: 'Contact',
  helpGroup: 'Help',
  saved: 'Saved',
  formatPendingMode: (mode: CycleMode, nextMode: CycleMode, startDate: LocalDate) =>
    `${mode}, then ${nextMode} from ${formatDate(startDate, 'dayFullMonth')}`,
  formatModeMessage: (startDate: LocalDate) =>
    `A change applies from your next cycle, which starts on ${formatDate(startDate, 'dayFullMonth')}.`,
  formatNextReminder: (time: string) => `Next: ${time}`,
};

export const leadLabel: Record<Settings['leadMinutes'], string> = {
  0: 'At the reminder time',
  15: '15 minutes early',
  30: '30 minutes early',
  60: '60 minutes early',
};

export const themeLabel: Record<Settings['themePreference'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const timeFormatLabel: Record<Settings['timeFormat'], string> = {
  '24h': '24-hour',
  '12h': '12-hour',
};

export const weekdayLabel: Record<Settings['firstWeekday'], string> = {
  1: 'Monday',
  6: 'Saturday',
  0: 'Sunday',
};

export const messageFieldLabel: Record<ScheduledEventType, string> = {
  change: 'Change reminder',
  remove: 'Remove reminder',
  apply: 'Apply reminder',
};

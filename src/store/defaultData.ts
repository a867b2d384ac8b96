import type { AppData } from '@domain/schemas';
import { defaultMessages } from '@i18n/notifications';

export const DEFAULT_DATA: AppData = {
  cycles: [],
  events: [],
  dayEntries: [],
  settings: {
    mode: '21/7',
    pendingModeChange: null,
    remindersOn: true,
    reminderTime: '09:00',
    leadMinutes: 0,
    soundId: 'marimba',
    messages: defaultMessages,
    contactName: '',
    contactReply: '',
    onboarded: false,
    themePreference: 'system',
    timeFormat: '24h',
    firstWeekday: 1,
    disabledSites: [],
    patchInventory: null,
    isDelayWarningDismissed: false,
    lastExportedAt: null,
  },
  snooze: null,
  undoSnapshot: null,
};

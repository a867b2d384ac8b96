import { isDone } from '@domain/events';
import type { AppData } from '@domain/schemas';
import { getDatePart, type Timestamp } from '@domain/time';
import { formatCount, formatDate } from './format';

export const dataText = {
  exportTitle: 'Export my data',
  exportWarning:
    '**The file is not encrypted.** Anyone who opens it can read your records and notes, so keep it somewhere private.',
  exportMessage:
    'It holds everything but your PIN. There is no cloud copy, so you need this file to move to a new phone.',
  export: 'Export',
  exported: 'File saved',
  exportFailed: 'Couldn’t save the file. Choose another place, or free some space, and try again.',
  spreadsheetTitle: 'Export as spreadsheet',
  spreadsheetDetail: 'For you or your clinician',
  spreadsheetMessage:
    'A CSV file with a row for each day. It is not encrypted, and can’t be used to restore.',
  includeNotes: 'Include my notes',
  restoreTitle: 'Restore from file',
  restoreDetail: 'Replaces what is on this phone',
  restore: 'Restore',
  restored: 'Your data is restored',
  readFailed:
    'Couldn’t read this file. Choose the file that Sennight exported, from your phone’s own storage.',
  rejectedTitle: 'This file can’t be restored',
  nothingChanged: 'Nothing on this phone has changed.',
  chooseAnother: 'Choose another file',
  replacesUnreadable: 'This replaces the unreadable data on this phone.',
  replacesNothing: 'There is nothing on this phone to replace.',
  deleteTitle: 'Delete all data',
  deleteDetail: 'Erase everything on this phone',
  deleteQuestion: 'Delete all data?',
  deleteMessage: 'This can’t be undone. You will lose:',
  deleteNote: 'Files that you exported stay where you saved them, and can be restored later.',
  deleteConfirm: 'Delete everything',
  deleted: 'All data deleted',
  deleteFailed: 'Couldn’t delete your data, so it is all still here. Try again.',
  genericLosses: ['Every cycle and patch record', 'Every day entry and note'],
  settingsLoss: 'Your settings, reminders and PIN',
  unreadableTitle: 'Your data can’t be read',
  unreadableMessage:
    'Nothing has been changed or deleted. Until it opens, Sennight can’t tell whether you are protected, so follow your patch leaflet.',
  unreadableCause: 'Your phone’s storage did not respond.',
  saveRawText: 'Save the stored text',
  startOver: 'Start over',
  formatLastExport: (exportedAt: Timestamp | null) =>
    exportedAt
      ? `Last export: ${formatDate(getDatePart(exportedAt), 'dayMonthYear')}`
      : 'Never exported',
  formatFileTitle: (exportedAt: Timestamp) =>
    `Exported on ${formatDate(getDatePart(exportedAt), 'dayMonthYear')}`,
  formatReplaced: ({ cycles, dayEntries }: AppData) =>
    `This replaces everything on this phone: **${formatCount(cycles.length, 'cycle')}**, **${formatCount(dayEntries.length, 'day entry', 'day entries')}** and your settings.`,
  formatContents: ({ cycles, events, dayEntries }: AppData) => [
    `${formatCount(cycles.length, 'cycle')}${cycles[0] ? ` since ${formatDate(cycles[0].startDate, 'dayMonthYear')}` : ''}`,
    formatCount(events.filter(isDone).length, 'patch record'),
    formatCount(dayEntries.length, 'day entry', 'day entries'),
  ],
};

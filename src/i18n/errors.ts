import { MAX_FILE_BYTES } from '@store/dataExport';
import { DataError, type DataErrorCode } from '@store/dataValidation';

export const errorText = {
  saveFailed: 'Couldn’t save. Check that your phone has free space, then try again.',
  systemSettingsFailed: 'Couldn’t open your phone’s settings. Open them from your home screen.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your records and reminders are safe. Try again, or close the app and reopen it.',
};

const dataErrorMessages: Record<DataErrorCode, string> = {
  emptyFile: 'This file is empty.',
  foreignFile: 'This file is not a Sennight export. Look for a name like sennight-2027-02-01.json.',
  truncatedFile: 'This file is incomplete or damaged. Copy it to your phone again.',
  wrongEncoding:
    'This file was saved again with another text encoding, which damaged some letters. Use the original export.',
  fileTooLarge: `This file is too large to be a Sennight export. The limit is ${MAX_FILE_BYTES / 1_000_000} MB.`,
  newerVersion: 'This data comes from a newer version of Sennight. Update the app, then try again.',
  invalidValue: 'This data has a missing or invalid value',
  cycleOverlap: 'This data has cycles that overlap.',
  cycleGap: 'This data has a gap between two cycles.',
  activeCycle: 'This data does not have exactly one valid current cycle.',
  eventCycle: 'This data has a patch record that is repeated or belongs to no cycle.',
  eventOrder: 'This data has patch records that are out of order.',
  missingEvents: 'This data has a cycle whose patch records are missing.',
  dayEntryOrder: 'This data has day entries that are repeated or out of order.',
  collectionTooLarge:
    'Couldn’t save, because your diary has reached its size limit. Export your data, then shorten or clear some older notes.',
};

export function describeError(error: unknown, fallbackMessage: string): string {
  if (!(error instanceof DataError)) {
    return fallbackMessage;
  }
  const message = dataErrorMessages[error.code];
  return error.code === 'invalidValue' ? `${message} (${error.path}).` : message;
}

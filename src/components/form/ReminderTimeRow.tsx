import { createWallTime, getTimePart, type TimeOfDay } from '@domain/time';
import { settingsText } from '@i18n/settings';
import { DateTimeRow } from './DateTimeRow';

/** A date without a DST transition, on which every time of day exists. */
const REFERENCE_DATE = '2021-01-13';

interface ReminderTimeRowProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function ReminderTimeRow({ value, onChange }: ReminderTimeRowProps) {
  return (
    <DateTimeRow
      mode="time"
      title={settingsText.reminderTime}
      value={createWallTime(REFERENCE_DATE, value)}
      onChange={(wallTime) => {
        onChange(getTimePart(wallTime));
      }}
    />
  );
}

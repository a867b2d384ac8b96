import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { ListRow } from '@components/ui/ListRow';
import { getDatePart, getTimePart, type WallTime } from '@domain/time';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { formatDate } from '@i18n/format';
import type { DateTimePickerProps } from '@services/types';

interface DateTimeRowProps extends Pick<
  DateTimePickerProps,
  'mode' | 'title' | 'value' | 'minimumDate' | 'maximumDate'
> {
  onChange: (value: WallTime) => void;
}

/** A row that shows the date or the time of `value` and opens the system picker for it. */
export function DateTimeRow({ onChange, ...pickerProps }: DateTimeRowProps) {
  const { DateTimePicker } = useAppStore().services;
  const { timeFormat } = useSettings();
  const { formatTime } = useTimeFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mode, title, value } = pickerProps;
  return (
    <>
      <ListRow
        icon={mode === 'date' ? CalendarDays : Clock}
        title={title}
        detail={
          mode === 'date' ? formatDate(getDatePart(value), 'long') : formatTime(getTimePart(value))
        }
        onPress={() => {
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          is24Hour={timeFormat === '24h'}
          onConfirm={(pickedValue) => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => {
            setIsPickerOpen(false);
          }}
        />
      )}
    </>
  );
}

import { TextInput } from 'react-native';
import { Sheet } from '@components/ui/Sheet';
import { createWallTime, getDatePart, getTimePart } from '@domain/time';
import type { DateTimePickerProps } from '@services/types';

export const PICKER_TEST_ID = 'date-time-picker';

/** Confirms the `YYYY-MM-DD` or `HH:mm` text that a test enters. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const confirmText = (text: string) => {
    onConfirm(
      mode === 'date'
        ? createWallTime(text, getTimePart(value))
        : createWallTime(getDatePart(value), text),
    );
  };
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextInput testID={PICKER_TEST_ID} onChangeText={confirmText} />
    </Sheet>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import {
  createWallTime,
  getDatePart,
  getTimePart,
  toInstant,
  toWallTime,
  type WallTime,
} from '@domain/time';
import { useAppStore } from '@hooks/useAppStore';
import { useTheme } from '@hooks/useTheme';
import { commonText } from '@i18n/common';
import type { DateTimePickerProps } from '../types';

/**
 * The native pickers exchange instants and show them in the system's zone. The clock service
 * converts them, because `Date`'s local fields can be stale on Hermes.
 */
function usePickerConversion({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  const { timeZone } = useAppStore().services.clock.getTime();
  const toDate = (wallTime: WallTime) => new Date(toInstant(wallTime, timeZone));
  return {
    initialDate: toDate(value),
    range: {
      minimumDate:
        minimumDate === undefined ? undefined : toDate(createWallTime(minimumDate, '00:00')),
      maximumDate:
        maximumDate === undefined ? undefined : toDate(createWallTime(maximumDate, '23:59')),
    },
    toPickedValue: (date: Date): WallTime => {
      const picked = toWallTime(date.getTime(), timeZone);
      return mode === 'date'
        ? createWallTime(getDatePart(picked), getTimePart(value))
        : createWallTime(getDatePart(value), getTimePart(picked));
    },
  };
}

function AndroidPicker(props: DateTimePickerProps) {
  const { mode, is24Hour, onConfirm, onCancel } = props;
  const { logger } = useAppStore().services;
  const { initialDate, range, toPickedValue } = usePickerConversion(props);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: initialDate,
      ...range,
      onValueChange(_event, date) {
        onConfirm(toPickedValue(date));
      },
      onDismiss: onCancel,
      onError(error) {
        logger.logError('openDateTimePicker', error);
        onCancel();
      },
    });
  });
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, title, is24Hour, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const { initialDate, range, toPickedValue } = usePickerConversion(props);
  const [date, setDate] = useState(initialDate);
  return (
    <ConfirmationSheet
      title={title}
      confirmLabel={commonText.done}
      onConfirm={() => {
        onConfirm(toPickedValue(date));
      }}
      onClose={onCancel}
    >
      <DateTimePicker
        mode={mode}
        value={date}
        {...range}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // iOS takes the hour cycle from the locale.
        locale={mode === 'date' || is24Hour ? 'en-GB' : 'en-US'}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_event, pickedDate) => {
          setDate(pickedDate);
        }}
        style={styles.picker}
      />
    </ConfirmationSheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

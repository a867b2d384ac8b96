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
import { useAppStore, useLockState, useSettings } from '@hooks/useAppStore';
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
  // The library throws when `minimumDate` is after `maximumDate`, as after the clock is set back.
  const firstDate =
    minimumDate !== undefined && maximumDate !== undefined && minimumDate > maximumDate
      ? maximumDate
      : minimumDate;
  return {
    initialDate: toDate(value),
    range: {
      minimumDate: firstDate === undefined ? undefined : toDate(createWallTime(firstDate, '00:00')),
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
  const { firstWeekday } = useSettings();
  const isLocked = useLockState(({ status }) => status === 'locked');
  const { initialDate, range, toPickedValue } = usePickerConversion(props);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      firstDayOfWeek: firstWeekday,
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
  // The dialog is a separate window, which neither unmounting nor the lock screen hides.
  useEffect(() => {
    if (isLocked) {
      return undefined;
    }
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch((error: unknown) => {
        logger.logError('dismissDateTimePicker', error);
      });
    };
  }, [isLocked, logger, mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, title, is24Hour, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const { initialDate, range, toPickedValue } = usePickerConversion(props);
  const { firstWeekday } = useSettings();
  const [date, setDate] = useState(initialDate);
  // The iOS picker has no props for the first weekday and the hour cycle; `locale` selects both.
  // A `firstWeekday` of Saturday falls back to Sunday.
  const usesBritishLocale = mode === 'date' ? firstWeekday === 1 : is24Hour;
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
        locale={usesBritishLocale ? 'en-GB' : 'en-US'}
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

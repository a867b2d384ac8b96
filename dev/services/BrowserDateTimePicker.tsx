import { useState } from 'react';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { createWallTime, getDatePart, getTimePart } from '@domain/time';
import { useTheme } from '@hooks/useTheme';
import { commonText } from '@i18n/common';
import type { DateTimePickerProps } from '@services/types';
import { radii, spacing } from '@theme/metrics';
import { fontFamilies } from '@theme/typography';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const initialText = mode === 'date' ? getDatePart(value) : getTimePart(value);
  /** Null while the input is incomplete or out of range. */
  const [text, setText] = useState<string | null>(initialText);
  const inputStyle = {
    padding: spacing.lg,
    border: 0,
    borderRadius: radii.control,
    background: colors.surfaceVariant,
    color: colors.textPrimary,
    colorScheme: isDark ? 'dark' : 'light',
    font: `22px ${fontFamilies.semiBold}`,
  };
  return (
    <ConfirmationSheet
      title={title}
      confirmLabel={commonText.done}
      isDisabled={text === null}
      onConfirm={() => {
        const part = text ?? initialText;
        onConfirm(
          mode === 'date'
            ? createWallTime(part, getTimePart(value))
            : createWallTime(getDatePart(value), part),
        );
      }}
      onClose={onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        required
        defaultValue={initialText}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => {
          setText(target.validity.valid ? target.value : null);
        }}
        style={inputStyle}
      />
    </ConfirmationSheet>
  );
}

import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer'> {
  /** States the result of confirming. It stays visible beside the button. */
  outcome?: ReactNode;
  confirmLabel: string;
  /** Adds a second button that closes the sheet. */
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
}

export function ConfirmationSheet({
  outcome,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isDisabled,
  errorMessage = null,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {outcome}
          <ErrorMessage message={errorMessage} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          {cancelLabel !== undefined && (
            <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
          )}
        </>
      }
    />
  );
}

import type { ReactNode } from 'react';
import { Button } from '@components/ui/Button';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { StackScreen } from '@components/ui/StackScreen';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
import { settingsText } from '@i18n/settings';
import { useFormExit } from './useFormExit';

interface FormScreenProps {
  title: string;
  hasUnsavedEdits: boolean;
  /** Shows the field errors and returns false when the input is invalid. */
  validate?: () => boolean;
  onSave: () => Promise<void>;
  children: ReactNode;
}

/** A settings form. It closes once `onSave` resolves, and stays open with an error if it rejects. */
export function FormScreen({
  title,
  hasUnsavedEdits,
  validate = () => true,
  onSave,
  children,
}: FormScreenProps) {
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  const { discardSheet, exitForm } = useFormExit(hasUnsavedEdits);

  function saveForm() {
    if (validate()) {
      run(async () => {
        await onSave();
        exitForm();
        showToast({ message: settingsText.saved });
      });
    }
  }

  return (
    <StackScreen
      title={title}
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <Button label={commonText.save} onPress={saveForm} />
        </>
      }
    >
      {children}
      {discardSheet}
    </StackScreen>
  );
}

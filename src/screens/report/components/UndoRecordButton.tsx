import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '@components/ui/Button';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppStore } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
import { recordText } from '@i18n/record';
import { reportText } from '@i18n/report';

export function UndoRecordButton() {
  const { actions } = useAppStore();
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function undoRecord() {
    run(async () => {
      await actions.undoLatestRecord();
      showToast({ message: recordText.undone });
    });
  }

  return (
    <>
      <Button
        label={reportText.undoRecord}
        icon={Undo2}
        variant="secondary"
        isCompact
        onPress={() => {
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={reportText.undoTitle}
          message={reportText.undoMessage}
          confirmLabel={commonText.undo}
          cancelLabel={commonText.cancel}
          errorMessage={errorMessage}
          onConfirm={undoRecord}
          onClose={() => {
            setIsConfirming(false);
          }}
        />
      )}
    </>
  );
}

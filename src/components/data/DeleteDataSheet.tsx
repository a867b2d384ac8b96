import { AppText } from '@components/ui/AppText';
import { BulletList } from '@components/ui/BulletList';
import { Card } from '@components/ui/Card';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppStore } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
import { dataText } from '@i18n/data';

interface DeleteDataSheetProps {
  title?: string;
  message?: string;
  /** The default names no counts, for when the data is locked or unreadable. */
  losses?: string[];
  onClose: () => void;
}

export function DeleteDataSheet({
  title = dataText.deleteQuestion,
  message = dataText.deleteMessage,
  losses = dataText.genericLosses,
  onClose,
}: DeleteDataSheetProps) {
  const { actions } = useAppStore();
  const { run, errorMessage } = useAsyncAction();
  const showToast = useToastPresenter();

  function deleteData() {
    run(async () => {
      await actions.deleteAllData();
      // This also replaces a toast whose Undo would write deleted data back.
      showToast({ message: dataText.deleted });
    }, dataText.deleteFailed);
  }

  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={dataText.deleteConfirm}
      cancelLabel={commonText.cancel}
      isDestructive
      errorMessage={errorMessage}
      onConfirm={deleteData}
      onClose={onClose}
    >
      <Card>
        <BulletList items={[...losses, dataText.settingsLoss]} />
      </Card>
      <AppText color="textSecondary">{dataText.deleteNote}</AppText>
    </ConfirmationSheet>
  );
}

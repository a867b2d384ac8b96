import { useState } from 'react';
import { BulletList } from '@components/ui/BulletList';
import { Callout } from '@components/ui/Callout';
import { Card } from '@components/ui/Card';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppStore } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
import { dataText } from '@i18n/data';
import type { AppState } from '@store/appState';
import type { DataExport } from '@store/dataExport';

/** Returns null when the phone holds nothing that a restore would replace. */
function describeReplacedData({ loadStatus, data }: AppState): string | null {
  if (loadStatus === 'unreadable') {
    return dataText.replacesUnreadable;
  }
  return data.settings.onboarded ? dataText.formatReplaced(data) : null;
}

interface RestoreSheetProps {
  dataExport: DataExport;
  onClose: () => void;
}

export function RestoreSheet({ dataExport: { data, exportedAt }, onClose }: RestoreSheetProps) {
  const { actions, store } = useAppStore();
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  const [replacedData] = useState(() => describeReplacedData(store.getState()));

  function restoreData() {
    run(async () => {
      await actions.restoreData(data);
      onClose();
      showToast({ message: dataText.restored });
    });
  }

  return (
    <ConfirmationSheet
      title={dataText.restoreTitle}
      confirmLabel={dataText.restore}
      cancelLabel={commonText.cancel}
      errorMessage={errorMessage}
      onConfirm={restoreData}
      onClose={onClose}
    >
      <Card title={dataText.formatFileTitle(exportedAt)}>
        <BulletList items={dataText.formatContents(data)} />
      </Card>
      <Callout
        tone={replacedData ? 'warning' : 'neutral'}
        message={replacedData ?? dataText.replacesNothing}
      />
    </ConfirmationSheet>
  );
}

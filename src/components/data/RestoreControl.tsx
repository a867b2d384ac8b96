import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { Button } from '@components/ui/Button';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { ListRow } from '@components/ui/ListRow';
import { useAppStore } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { dataText } from '@i18n/data';
import type { DataExport } from '@store/dataExport';
import { RestoreSheet } from './RestoreSheet';

interface RestoreControlProps {
  appearance: 'row' | 'button';
}

/** "Restore from file": picks a file, then shows its contents or the reason that it is refused. */
export function RestoreControl({ appearance }: RestoreControlProps) {
  const { actions } = useAppStore();
  const { run, errorMessage, clearError } = useAsyncAction();
  const [dataExport, setDataExport] = useState<DataExport | null>(null);

  function pickFile() {
    run(async () => {
      setDataExport(await actions.pickDataExport());
    }, dataText.readFailed);
  }

  return (
    <>
      {appearance === 'row' ? (
        <ListRow
          icon={FolderOpen}
          title={dataText.restoreTitle}
          detail={dataText.restoreDetail}
          onPress={pickFile}
        />
      ) : (
        <Button label={dataText.restoreTitle} variant="text" onPress={pickFile} />
      )}
      {dataExport && (
        <RestoreSheet
          dataExport={dataExport}
          onClose={() => {
            setDataExport(null);
          }}
        />
      )}
      {errorMessage !== null && (
        <ConfirmationSheet
          title={dataText.rejectedTitle}
          message={dataText.nothingChanged}
          errorMessage={errorMessage}
          confirmLabel={dataText.chooseAnother}
          onConfirm={pickFile}
          onClose={clearError}
        />
      )}
    </>
  );
}

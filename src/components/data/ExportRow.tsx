import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { AppText } from '@components/ui/AppText';
import { Callout } from '@components/ui/Callout';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { SheetRow } from '@components/ui/SheetRow';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { dataText } from '@i18n/data';
import { useFileExport } from './useFileExport';

interface ExportSheetProps {
  onClose: () => void;
}

function ExportSheet({ onClose }: ExportSheetProps) {
  const { actions } = useAppStore();
  const { startExport, errorMessage } = useFileExport(actions.exportData, onClose);
  return (
    <ConfirmationSheet
      title={dataText.exportTitle}
      confirmLabel={dataText.export}
      errorMessage={errorMessage}
      onConfirm={startExport}
      onClose={onClose}
    >
      <Callout tone="warning" icon={LockOpen} message={dataText.exportWarning} />
      <AppText color="textSecondary">{dataText.exportMessage}</AppText>
    </ConfirmationSheet>
  );
}

export function ExportRow() {
  const { lastExportedAt } = useSettings();
  return (
    <SheetRow
      icon={Download}
      title={dataText.exportTitle}
      detail={dataText.formatLastExport(lastExportedAt)}
      renderSheet={(closeSheet) => <ExportSheet onClose={closeSheet} />}
    />
  );
}

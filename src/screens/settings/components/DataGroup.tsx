import Lock from 'lucide-react-native/icons/lock';
import Table from 'lucide-react-native/icons/table';
import { ExportRow } from '@components/data/ExportRow';
import { RestoreControl } from '@components/data/RestoreControl';
import { SpreadsheetSheet } from '@components/data/SpreadsheetSheet';
import { RouteRow } from '@components/navigation/RouteRow';
import { ListGroup } from '@components/ui/ListGroup';
import { SheetRow } from '@components/ui/SheetRow';
import { useLockState } from '@hooks/useAppStore';
import { commonText } from '@i18n/common';
import { dataText } from '@i18n/data';
import { lockText } from '@i18n/lock';
import { settingsText } from '@i18n/settings';

export function DataGroup() {
  const isLockOn = useLockState(({ status }) => status !== 'off');
  return (
    <ListGroup title={settingsText.dataGroup}>
      <RouteRow
        routeName="LockSettings"
        icon={Lock}
        title={lockText.title}
        detail={isLockOn ? commonText.on : commonText.off}
      />
      <ExportRow />
      <SheetRow
        icon={Table}
        title={dataText.spreadsheetTitle}
        detail={dataText.spreadsheetDetail}
        renderSheet={(closeSheet) => <SpreadsheetSheet onClose={closeSheet} />}
      />
      <RestoreControl appearance="row" />
    </ListGroup>
  );
}

import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { DeleteDataSheet } from '@components/data/DeleteDataSheet';
import { RestoreControl } from '@components/data/RestoreControl';
import { useFileExport } from '@components/data/useFileExport';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { FullScreen } from '@components/ui/FullScreen';
import { SheetTrigger } from '@components/ui/SheetTrigger';
import { useAppState, useAppStore } from '@hooks/useAppStore';
import { commonText } from '@i18n/common';
import { dataText } from '@i18n/data';
import { describeError } from '@i18n/errors';

export function UnreadableDataScreen() {
  const { actions } = useAppStore();
  const cause = useAppState(({ loadError }) => describeError(loadError, dataText.unreadableCause));
  const { startExport, errorMessage } = useFileExport(actions.exportRawData);
  return (
    <FullScreen
      isCentered
      footer={
        <>
          <Button
            label={commonText.retry}
            onPress={() => {
              void actions.loadData();
            }}
          />
          <Button
            label={dataText.saveRawText}
            variant="secondary"
            isCompact
            onPress={startExport}
          />
          <RestoreControl appearance="button" />
          <SheetTrigger
            renderTrigger={(openSheet) => (
              <Button label={dataText.startOver} variant="text" onPress={openSheet} />
            )}
            renderSheet={(closeSheet) => <DeleteDataSheet onClose={closeSheet} />}
          />
        </>
      }
    >
      <EmptyState
        icon={DatabaseZap}
        tone="warning"
        title={dataText.unreadableTitle}
        message={dataText.unreadableMessage}
      />
      <ErrorMessage message={errorMessage ?? cause} />
    </FullScreen>
  );
}

import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Button } from '@components/ui/Button';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { EmptyState } from '@components/ui/EmptyState';
import { SheetTrigger } from '@components/ui/SheetTrigger';
import { TabScreen } from '@components/ui/TabScreen';
import { useAppStore, useCurrentDate } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText, tabLabels } from '@i18n/common';
import { wrongDateText } from '@i18n/today';
import { useRecordFeedback } from '../useRecordFeedback';

/** Replaces Today while the clock is behind the records. */
export function WrongDateNotice() {
  const { actions } = useAppStore();
  const today = useCurrentDate();
  const acknowledgeRecord = useRecordFeedback();
  const { run, errorMessage } = useAsyncAction();

  function discardRecords() {
    run(async () => {
      await actions.discardFutureRecords();
      acknowledgeRecord(wrongDateText.discarded);
    });
  }

  return (
    <TabScreen title={tabLabels.Today}>
      <EmptyState
        icon={CalendarX}
        tone="warning"
        title={wrongDateText.title}
        message={wrongDateText.formatMessage(today)}
      >
        <SheetTrigger
          renderTrigger={(openSheet) => (
            <Button label={wrongDateText.dateIsRight} variant="text" onPress={openSheet} />
          )}
          renderSheet={(closeSheet) => (
            <ConfirmationSheet
              title={wrongDateText.discardTitle}
              message={wrongDateText.formatDiscardMessage(today)}
              confirmLabel={wrongDateText.discard}
              cancelLabel={commonText.cancel}
              isDestructive
              errorMessage={errorMessage}
              onConfirm={discardRecords}
              onClose={closeSheet}
            />
          )}
        />
      </EmptyState>
    </TabScreen>
  );
}

import { Callout } from '@components/ui/Callout';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { getPendingEvents } from '@domain/events';
import { getProtectionStatus } from '@domain/protectionStatus';
import { recordPatchOff } from '@domain/recordPatchOff';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { commonText } from '@i18n/common';
import { describePatchOff, recordText } from '@i18n/record';
import { useRecordFeedback } from '../useRecordFeedback';
import { usePreviewContext } from './usePreviewContext';
import { useRecordTime } from './useRecordTime';

interface PatchOffSheetProps {
  /** True for "Patch came off", false for "Patch removed". */
  cameOff: boolean;
  onClose: () => void;
}

export function PatchOffSheet({ cameOff, onClose }: PatchOffSheetProps) {
  const { actions } = useAppStore();
  const data = useInitialData();
  const context = usePreviewContext();
  const formatter = useTimeFormatter();
  const acknowledgeRecord = useRecordFeedback();
  const { run, errorMessage } = useAsyncAction();

  const title = cameOff ? recordText.whenCameOff : recordText.whenRemoved;
  const [nextEvent] = getPendingEvents(data.events);
  const { timeOptions, doneAt, timeError } = useRecordTime({
    label: title,
    schedule: data,
    time: context,
    dueEvent: !cameOff && nextEvent?.type === 'remove' ? nextEvent : undefined,
    allowsUnknown: cameOff,
  });
  const result = timeError ? null : recordPatchOff(data, doneAt, context);
  const outcome =
    result &&
    describePatchOff(result, getProtectionStatus(result.schedule.events, context), formatter);
  const isDetachment = result?.effect === 'detachment';

  function saveRecord() {
    run(async () => {
      await actions.recordPatchOff(doneAt);
      onClose();
      acknowledgeRecord(isDetachment ? recordText.detachmentSaved : recordText.removalSaved);
    });
  }

  return (
    <ConfirmationSheet
      title={title}
      outcome={
        outcome !== null && <Callout tone={isDetachment ? 'warning' : 'info'} message={outcome} />
      }
      confirmLabel={commonText.save}
      isDisabled={!result}
      errorMessage={timeError ?? errorMessage}
      onConfirm={saveRecord}
      onClose={onClose}
    >
      {timeOptions}
    </ConfirmationSheet>
  );
}

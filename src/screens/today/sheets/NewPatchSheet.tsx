import { useState } from 'react';
import { eventIcons } from '@components/cycle/eventIcons';
import { StartAnswerOptions } from '@components/cycle/StartAnswerOptions';
import { Callout } from '@components/ui/Callout';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import { getPendingEvents, isNewPatch } from '@domain/events';
import { getPatchState } from '@domain/patchState';
import { getUnconfirmedEvents } from '@domain/reconcileOverdueEvents';
import { recordNewPatch, type StartMethod } from '@domain/recordNewPatch';
import { START_METHODS } from '@domain/startFirstCycle';
import { getToday, toLocalDate } from '@domain/time';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { commonText } from '@i18n/common';
import { describeNewPatch, recordText, skipText } from '@i18n/record';
import { useRecordFeedback } from '../useRecordFeedback';
import { usePreviewContext } from './usePreviewContext';
import { useRecordTime } from './useRecordTime';

interface NewPatchSheetProps {
  /** A skip records the patch at the current time, so it does not ask when. */
  isSkip: boolean;
  onReportDetachment: () => void;
  onClose: () => void;
}

export function NewPatchSheet({ isSkip, onReportDetachment, onClose }: NewPatchSheetProps) {
  const { actions } = useAppStore();
  const data = useInitialData();
  const context = usePreviewContext();
  const formatter = useTimeFormatter();
  const acknowledgeRecord = useRecordFeedback();
  const { run, errorMessage } = useAsyncAction();
  const [startMethod, setStartMethod] = useState<StartMethod>();

  const today = getToday(context);
  const patchState = getPatchState(data.events);
  const title = patchState === 'on' ? recordText.whenChanged : recordText.whenApplied;
  // She has just answered that she did not keep to the schedule, so "On time" does not apply.
  const wasScheduleDenied = getUnconfirmedEvents(data.events, today).length > 0;
  const dueEvent = wasScheduleDenied ? undefined : getPendingEvents(data.events).find(isNewPatch);
  const recordTime = useRecordTime({ label: title, schedule: data, time: context, dueEvent });
  const doneAt = recordTime.doneAt ?? context.now;

  const input = { doneAt, isSkip, startMethod: startMethod ?? 'alreadyUsing' };
  const result = recordTime.timeError ? null : recordNewPatch(data, input, context);
  const asksStartMethod =
    patchState === 'notStarted' &&
    result?.effect === 'completion' &&
    !dueEvent?.backupContraceptionEndsAt;
  const outcome =
    result && describeNewPatch(result, toLocalDate(doneAt, context.timeZone), today, formatter);
  const isSecondSkip = result?.effect === 'skip' && data.cycles.at(-2)?.skippedPeriod === true;

  function saveRecord() {
    run(async () => {
      await actions.recordNewPatch({
        doneAt,
        isSkip,
        startMethod,
      });
      onClose();
      acknowledgeRecord(recordText.newPatchSaved);
    });
  }

  return (
    <ConfirmationSheet
      title={isSkip ? skipText.title : title}
      message={isSkip ? skipText.withPatchMessage : undefined}
      outcome={
        outcome !== null && (
          <Callout
            tone={result?.event.backupContraceptionEndsAt ? 'warning' : 'info'}
            message={outcome}
          />
        )
      }
      confirmLabel={commonText.save}
      isDisabled={!result || (asksStartMethod && !startMethod)}
      errorMessage={recordTime.timeError ?? errorMessage}
      onConfirm={saveRecord}
      onClose={onClose}
    >
      {!isSkip && recordTime.timeOptions}
      {asksStartMethod && (
        <StartAnswerOptions
          answers={START_METHODS}
          value={startMethod ?? null}
          onChange={setStartMethod}
        />
      )}
      {result?.effect === 'replacement' && patchState === 'on' && (
        <ListGroup>
          <ListRow
            icon={eventIcons.detach}
            tone="warning"
            title={recordText.oldPatchQuestion}
            detail={recordText.oldPatchDetail}
            onPress={onReportDetachment}
          />
        </ListGroup>
      )}
      {isSecondSkip && <Callout message={skipText.consecutiveNote} />}
    </ConfirmationSheet>
  );
}

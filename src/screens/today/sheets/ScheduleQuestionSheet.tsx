import { useState } from 'react';
import { Callout } from '@components/ui/Callout';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { getDueDate } from '@domain/events';
import { getOverduePatchEvents, getUnconfirmedEvents } from '@domain/reconcileOverdueEvents';
import { useAppStore, useCurrentDate, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
import { recordText } from '@i18n/record';
import { useRecordFeedback } from '../useRecordFeedback';
import type { RecordFlow, TodaySheet } from '../useRecordFlow';
import { ScheduleAnswerOptions } from './ScheduleAnswerOptions';

interface ScheduleQuestionSheetProps {
  sheet: TodaySheet;
  flow: RecordFlow;
  onClose: () => void;
}

export function ScheduleQuestionSheet({
  sheet: { name, question, initialAnswer },
  flow,
  onClose,
}: ScheduleQuestionSheetProps) {
  const { actions } = useAppStore();
  const acknowledgeRecord = useRecordFeedback();
  const { run, errorMessage } = useAsyncAction();
  const [answer, setAnswer] = useState(initialAnswer ?? null);
  const isAboutSchedule = question === 'schedule';
  const getEvents = isAboutSchedule ? getUnconfirmedEvents : getOverduePatchEvents;
  const events = getEvents(useInitialData().events, useCurrentDate());
  const title = isAboutSchedule ? recordText.scheduleQuestion : recordText.overdueQuestion;

  function saveAnswer() {
    const lastEvent = events.at(-1);
    if (answer === 'no' || !lastEvent) {
      flow.setSheet({ name: isAboutSchedule ? 'newPatch' : name });
      return;
    }
    run(async () => {
      await actions.reconcileOverdueEvents(getDueDate(lastEvent));
      // The answer must not swallow the report that a patch is off.
      if (name === 'cameOff' || !isAboutSchedule) {
        flow.openSheet(name);
      } else {
        onClose();
        acknowledgeRecord(recordText.scheduleSaved);
      }
    });
  }

  return (
    <ConfirmationSheet
      title={title}
      message={recordText.formatUnrecordedDates(events)}
      outcome={
        answer &&
        isAboutSchedule && <Callout tone="info" message={recordText.scheduleOutcomes[answer]} />
      }
      confirmLabel={commonText.save}
      isDisabled={answer === null}
      errorMessage={errorMessage}
      onConfirm={saveAnswer}
      onClose={onClose}
    >
      <ScheduleAnswerOptions label={title} value={answer} onChange={setAnswer} />
    </ConfirmationSheet>
  );
}

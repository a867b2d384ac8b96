import { useState } from 'react';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { getDueDate, type PendingEvent } from '@domain/events';
import { getOverduePatchEvents, getUnconfirmedEvents } from '@domain/reconcileOverdueEvents';
import { useAppStore, useCurrentDate, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
import { recordText } from '@i18n/record';
import { useRecordFeedback } from '../useRecordFeedback';
import type { RecordFlow, TodaySheet } from '../useRecordFlow';
import { ScheduleAnswerOptions, type ScheduleAnswer } from './ScheduleAnswerOptions';

/** "Yes" infers `events` and calls `onConfirmed`. "No" changes nothing and calls `onDenied`. */
function useScheduleAnswer(events: PendingEvent[], onConfirmed: () => void, onDenied: () => void) {
  const { actions } = useAppStore();
  const { run, errorMessage } = useAsyncAction();
  const [answer, setAnswer] = useState<ScheduleAnswer | null>(null);
  const lastEvent = events.at(-1);

  function saveAnswer() {
    if (answer === 'yes' && lastEvent) {
      run(async () => {
        await actions.reconcileOverdueEvents(getDueDate(lastEvent));
        onConfirmed();
      });
    } else {
      onDenied();
    }
  }

  return { answer, setAnswer, saveAnswer, errorMessage };
}

interface ScheduleQuestionCardProps {
  events: PendingEvent[];
  flow: RecordFlow;
}

export function ScheduleQuestionCard({ events, flow }: ScheduleQuestionCardProps) {
  const acknowledgeRecord = useRecordFeedback();
  const { answer, setAnswer, saveAnswer, errorMessage } = useScheduleAnswer(
    events,
    () => {
      acknowledgeRecord(recordText.scheduleSaved);
    },
    () => {
      flow.setSheet({ name: 'newPatch' });
    },
  );
  return (
    <Card title={recordText.scheduleQuestion} subtitle={recordText.formatUnrecordedDates(events)}>
      <ScheduleAnswerOptions
        label={recordText.scheduleQuestion}
        value={answer}
        onChange={setAnswer}
      />
      <ErrorMessage message={errorMessage} />
      {answer && <Button label={commonText.save} onPress={saveAnswer} />}
    </Card>
  );
}

interface ScheduleQuestionSheetProps {
  sheet: TodaySheet;
  flow: RecordFlow;
  onClose: () => void;
}

export function ScheduleQuestionSheet({
  sheet: { name, question },
  flow,
  onClose,
}: ScheduleQuestionSheetProps) {
  const acknowledgeRecord = useRecordFeedback();
  const isAboutSchedule = question === 'schedule';
  const getEvents = isAboutSchedule ? getUnconfirmedEvents : getOverduePatchEvents;
  const events = getEvents(useInitialData().events, useCurrentDate());
  const title = isAboutSchedule ? recordText.scheduleQuestion : recordText.overdueQuestion;
  const { answer, setAnswer, saveAnswer, errorMessage } = useScheduleAnswer(
    events,
    () => {
      if (isAboutSchedule) {
        onClose();
        acknowledgeRecord(recordText.scheduleSaved);
      } else {
        flow.setSheet({ name });
      }
    },
    () => {
      flow.setSheet({ name: isAboutSchedule ? 'newPatch' : name });
    },
  );
  return (
    <ConfirmationSheet
      title={title}
      message={recordText.formatUnrecordedDates(events)}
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

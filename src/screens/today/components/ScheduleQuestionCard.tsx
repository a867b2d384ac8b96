import { Card } from '@components/ui/Card';
import type { PendingEvent } from '@domain/events';
import { recordText } from '@i18n/record';
import { ScheduleAnswerOptions } from '../sheets/ScheduleAnswerOptions';
import type { RecordFlow } from '../useRecordFlow';

interface ScheduleQuestionCardProps {
  events: PendingEvent[];
  flow: RecordFlow;
}

/** Choosing an answer opens the sheet that states its outcome and saves it. */
export function ScheduleQuestionCard({ events, flow }: ScheduleQuestionCardProps) {
  return (
    <Card title={recordText.scheduleQuestion} subtitle={recordText.formatUnrecordedDates(events)}>
      <ScheduleAnswerOptions
        label={recordText.scheduleQuestion}
        value={null}
        onChange={(initialAnswer) => {
          flow.setSheet({ name: 'newPatch', question: 'schedule', initialAnswer });
        }}
      />
    </Card>
  );
}

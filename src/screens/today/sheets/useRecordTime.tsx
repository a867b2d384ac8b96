import { useState, type ReactNode } from 'react';
import { DateTimeRow } from '@components/form/DateTimeRow';
import { ListGroup } from '@components/ui/ListGroup';
import { RadioGroup, type RadioOption } from '@components/ui/RadioGroup';
import { getDueDate, type PendingEvent } from '@domain/events';
import { findRecordTimeError, getEarliestRecordTime } from '@domain/recordTime';
import type { Schedule } from '@domain/schedule';
import {
  getToday,
  toInstant,
  toLocalDate,
  toWallTime,
  type Instant,
  type TimeContext,
} from '@domain/time';

import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { commonText } from '@i18n/common';
import { recordText } from '@i18n/record';

type TimeChoice = 'now' | 'onTime' | 'custom' | 'unknown';

interface RecordTimeOptions {
  label: string;
  schedule: Schedule;
  time: TimeContext;
  /** "On time" is offered when this event is overdue. */
  dueEvent: PendingEvent | undefined;
  allowsUnknown?: boolean;
}

interface RecordTime {
  timeOptions: ReactNode;
  /** The time that the sheet shows and describes. Null for "Not sure". */
  doneAt: Instant | null;

  timeError: string | null;
}

/** The question "when?" of a record sheet. */
export function useRecordTime({
  label,
  schedule,
  time,
  dueEvent,
  allowsUnknown,
}: RecordTimeOptions): RecordTime {
  const { formatInstant } = useTimeFormatter();
  const { timeZone } = time;
  const [choice, setChoice] = useState<TimeChoice>('now');
  const [customTime, setCustomTime] = useState(() => toWallTime(time.now, timeZone));

  const earliestTime = getEarliestRecordTime(schedule, time);
  const dueTime =
    dueEvent && getDueDate(dueEvent) < getToday(time) ? toInstant(dueEvent.dueAt, timeZone) : null;
  // The picker has no seconds, so the minute of the previous record counts as that record's time.
  const customInstant =
    customTime === toWallTime(earliestTime, timeZone)
      ? earliestTime
      : toInstant(customTime, timeZone);
  const doneAt = {
    now: time.now,
    onTime: dueTime,
    custom: customInstant,
    unknown: null,
  }[choice];
  const errorCode = doneAt === null ? null : findRecordTimeError(schedule, doneAt, time);
  const errorMessages = {
    future: recordText.futureTime,
    beforePreviousRecord: recordText.formatTooEarly(formatInstant(earliestTime)),
  };

  const options: RadioOption<TimeChoice>[] = [
    { value: 'now', label: recordText.justNow, detail: formatInstant(time.now) },
  ];
  if (dueTime !== null && dueTime >= earliestTime) {
    options.push({ value: 'onTime', label: recordText.onTime, detail: formatInstant(dueTime) });
  }
  options.push({
    value: 'custom',
    label: recordText.anotherTime,
    detail: recordText.anotherTimeDetail,
  });
  if (allowsUnknown) {
    options.push({ value: 'unknown', label: recordText.notSure, detail: recordText.notSureDetail });
  }

  return {
    doneAt,

    timeError: errorCode && errorMessages[errorCode],
    timeOptions: (
      <>
        <RadioGroup label={label} options={options} value={choice} onChange={setChoice} />
        {choice === 'custom' && (
          <ListGroup>
            <DateTimeRow
              mode="date"
              title={commonText.date}
              value={customTime}
              minimumDate={toLocalDate(earliestTime, timeZone)}
              maximumDate={getToday(time)}
              onChange={setCustomTime}
            />
            <DateTimeRow
              mode="time"
              title={commonText.time}
              value={customTime}
              onChange={setCustomTime}
            />
          </ListGroup>
        )}
      </>
    ),
  };
}

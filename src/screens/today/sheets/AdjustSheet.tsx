import { useState } from 'react';
import { AppText } from '@components/ui/AppText';
import { Callout } from '@components/ui/Callout';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { useToastPresenter } from '@components/ui/ToastHost';
import { adjustCycleDay, needsScheduleConfirmation } from '@domain/adjustCycleDay';
import { findAdjustmentConflict } from '@domain/adjustmentConflict';
import { getActiveCycle, getCycleDay } from '@domain/cycles';
import { getToday } from '@domain/time';
import { getTodaySummary } from '@domain/todaySummary';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { commonText } from '@i18n/common';
import { adjustText, describeAdjustment } from '@i18n/record';
import { CYCLE_DAYS, CycleDayGrid } from './CycleDayGrid';
import { ScheduleAnswerOptions, type ScheduleAnswer } from './ScheduleAnswerOptions';
import { usePreviewContext } from './usePreviewContext';

interface AdjustSheetProps {
  onClose: () => void;
}

export function AdjustSheet({ onClose }: AdjustSheetProps) {
  const { actions } = useAppStore();
  const data = useInitialData();
  const context = usePreviewContext();
  const formatter = useTimeFormatter();
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  const today = getToday(context);
  const cycle = getActiveCycle(data.cycles);
  const currentDay = getCycleDay(cycle, today);
  const [cycleDay, setCycleDay] = useState(currentDay);
  const [answer, setAnswer] = useState<ScheduleAnswer | null>(null);
  const [conflicts] = useState(() =>
    CYCLE_DAYS.map((day) =>
      day === currentDay ? null : findAdjustmentConflict(adjustCycleDay(data, day, context)),
    ),
  );

  const conflictingRecord = conflicts.find((record) => record !== null);
  const isChanged = cycleDay !== currentDay;
  const asksQuestion = isChanged && needsScheduleConfirmation(data, today);
  const summary = isChanged
    ? getTodaySummary(adjustCycleDay(data, cycleDay, context), context)
    : null;

  function saveAdjustment() {
    run(async () => {
      const isDenied = asksQuestion && answer === 'no';
      if (!isDenied) {
        await actions.adjustCycleDay(cycleDay);
      }
      onClose();
      showToast({ message: isDenied ? adjustText.unchanged : adjustText.saved });
    });
  }

  return (
    <ConfirmationSheet
      title={adjustText.title}
      message={adjustText.message}
      confirmLabel={commonText.save}
      isDisabled={!isChanged || (asksQuestion && answer === null)}
      errorMessage={errorMessage}
      onConfirm={saveAdjustment}
      onClose={onClose}
    >
      <CycleDayGrid
        value={cycleDay}
        disabledDays={CYCLE_DAYS.filter((day) => conflicts[day - 1])}
        onChange={setCycleDay}
      />
      {conflictingRecord && (
        <AppText variant="caption" color="textSecondary">
          {adjustText.formatBlockedDays(conflictingRecord)}
        </AppText>
      )}
      {summary && (
        <Callout
          tone="info"
          message={describeAdjustment(summary, cycle.skippedPeriod, formatter)}
        />
      )}
      {asksQuestion && (
        <>
          <AppText role="heading" variant="heading">
            {adjustText.question}
          </AppText>
          <ScheduleAnswerOptions label={adjustText.question} value={answer} onChange={setAnswer} />
        </>
      )}
    </ConfirmationSheet>
  );
}

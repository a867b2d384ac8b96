import { Callout } from '@components/ui/Callout';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { useToastPresenter } from '@components/ui/ToastHost';
import { getActiveCycle, getDateOfCycleDay } from '@domain/cycles';
import { getDueDate } from '@domain/events';
import { REMOVAL_DAY } from '@domain/limits';
import { getPatchState } from '@domain/patchState';
import { getOverduePatchEvents } from '@domain/reconcileOverdueEvents';
import { undoSkip } from '@domain/skipPeriod';
import { getToday } from '@domain/time';
import { getTodaySummary } from '@domain/todaySummary';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { useToastAction } from '@hooks/useToastAction';
import { commonText } from '@i18n/common';
import { formatEvent, skipText } from '@i18n/record';
import { usePreviewContext } from './usePreviewContext';

interface SkipSheetProps {
  onClose: () => void;
}

export function PlannedSkipSheet({ onClose }: SkipSheetProps) {
  const { actions } = useAppStore();
  const { cycles, events } = useInitialData();
  const context = usePreviewContext();
  const today = getToday(context);
  const needsPatchNow =
    getPatchState(events) === 'detached' || getOverduePatchEvents(events, today).length > 0;
  const showToast = useToastPresenter();
  const runAction = useToastAction();
  const { run, errorMessage } = useAsyncAction();

  function saveSkip() {
    run(async () => {
      await actions.skipPeriod();
      onClose();
      showToast({
        message: skipText.saved,
        onUndo() {
          runAction(actions.undoSkip);
        },
      });
    });
  }

  return (
    <ConfirmationSheet
      title={skipText.title}
      confirmLabel={commonText.save}
      errorMessage={errorMessage}
      onConfirm={saveSkip}
      onClose={onClose}
    >
      {needsPatchNow && <Callout tone="warning" message={skipText.patchNeededNow} />}
      <Callout
        tone="info"
        message={skipText.formatPlan(getDateOfCycleDay(getActiveCycle(cycles), REMOVAL_DAY), today)}
      />
      {cycles.at(-2)?.skippedPeriod && <Callout message={skipText.consecutiveNote} />}
    </ConfirmationSheet>
  );
}

export function UndoSkipSheet({ onClose }: SkipSheetProps) {
  const { actions } = useAppStore();
  const data = useInitialData();
  const context = usePreviewContext();
  const formatter = useTimeFormatter();
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  const summary = getTodaySummary(undoSkip(data, context), context);

  function saveUndo() {
    run(async () => {
      await actions.undoSkip();
      onClose();
      showToast({ message: skipText.undone });
    });
  }

  return (
    <ConfirmationSheet
      title={skipText.undoTitle}
      confirmLabel={commonText.save}
      errorMessage={errorMessage}
      onConfirm={saveUndo}
      onClose={onClose}
    >
      {summary && (
        <Callout
          tone="info"
          message={skipText.formatUndoPlan(
            formatEvent(summary.nextEvent, formatter),
            getDueDate(summary.nextPatchEvent),
          )}
        />
      )}
    </ConfirmationSheet>
  );
}

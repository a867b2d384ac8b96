import { useEffect, useState } from 'react';
import { useToastPresenter } from '@components/ui/ToastHost';
import type { LocalDate } from '@domain/dates';
import {
  findPendingEvent,
  getDueDate,
  getEventKey,
  getPendingEvents,
  isNewPatch,
} from '@domain/events';
import { getOverduePatchEvents, getUnconfirmedEvents } from '@domain/reconcileOverdueEvents';
import { getToday } from '@domain/time';
import { useAppStore, useCurrentDate } from '@hooks/useAppStore';
import { useToastAction } from '@hooks/useToastAction';
import { recordText } from '@i18n/record';
import type { ScheduleAnswer } from './sheets/ScheduleAnswerOptions';
import { useRecordFeedback } from './useRecordFeedback';

export type RecordKind = 'newPatch' | 'removal';
export type TodaySheetName =
  RecordKind | 'cameOff' | 'skipWithPatch' | 'plannedSkip' | 'undoSkip' | 'adjust' | 'site';

export interface TodaySheet {
  name: TodaySheetName;
  /** The question that must be answered before the sheet `name` opens. */
  question?: 'schedule' | 'overduePatch';
  initialAnswer?: ScheduleAnswer;
}

export interface RecordFlow {
  sheet: TodaySheet | null;
  setSheet: (sheet: TodaySheet | null) => void;
  /** Opens the sheet `name`, after any question that comes first. */
  openSheet: (name: TodaySheetName) => void;
  /** Records the event at once if it is due today, and otherwise opens its sheet. */
  completeEvent: (eventKey: string) => void;
  /** Handles a record button. */
  beginRecord: (kind: RecordKind) => void;
}

export function useRecordFlow(): RecordFlow {
  const { actions, store } = useAppStore();
  const runAction = useToastAction();
  const showToast = useToastPresenter();
  const acknowledgeRecord = useRecordFeedback();
  const currentDate = useCurrentDate();
  const [opened, setOpened] = useState<{ sheet: TodaySheet | null; date: LocalDate } | null>(null);
  // A sheet closes at midnight, because what it offers depends on the date.
  const sheet = opened?.date === currentDate ? opened.sheet : null;
  const hasSheetExpired = Boolean(opened?.sheet) && sheet === null;
  useEffect(() => {
    if (hasSheetExpired) {
      showToast({ message: recordText.sheetExpired, isError: true });
    }
  }, [hasSheetExpired, showToast]);

  function setSheet(nextSheet: TodaySheet | null) {
    setOpened({ sheet: nextSheet, date: getToday(store.getState().time) });
  }

  function openSheet(name: TodaySheetName) {
    const { data, time } = store.getState();
    const today = getToday(time);
    const isRemovalNext = getPendingEvents(data.events)[0]?.type === 'remove';
    const isDetachment = name === 'cameOff' || (name === 'removal' && !isRemovalNext);
    const isRecord = ['newPatch', 'removal', 'cameOff', 'skipWithPatch'].includes(name);
    if (isRecord && getUnconfirmedEvents(data.events, today).length > 0) {
      setSheet({ name, question: 'schedule' });
    } else if (isDetachment && getOverduePatchEvents(data.events, today).length > 0) {
      setSheet({ name, question: 'overduePatch' });
    } else {
      setSheet({ name });
    }
  }

  function completeEvent(eventKey: string) {
    const isRemoval = findPendingEvent(store.getState().data.events, eventKey)?.type === 'remove';
    runAction(async () => {
      const outcome = await actions.recordDueEvent(eventKey);
      if (outcome === 'recorded') {
        setSheet(null);
        acknowledgeRecord(isRemoval ? recordText.removalSaved : recordText.newPatchSaved);
      } else if (outcome === 'needsConfirmation') {
        openSheet(isRemoval ? 'removal' : 'newPatch');
      }
    });
  }

  function beginRecord(kind: RecordKind) {
    const { data, time } = store.getState();
    const dueEvent = getPendingEvents(data.events).find(
      (event) => getDueDate(event) <= getToday(time) && isNewPatch(event) === (kind === 'newPatch'),
    );
    if (dueEvent) {
      completeEvent(getEventKey(dueEvent));
    } else {
      openSheet(kind);
    }
  }

  return { sheet, setSheet, openSheet, completeEvent, beginRecord };
}

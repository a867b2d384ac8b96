import { useState } from 'react';
import { getLastProjectedDate, type CalendarDay, type History } from '@domain/calendar';
import { buildCalendarDay } from '@domain/calendarDay';
import type { CyclePosition } from '@domain/cycles';
import { addDays, type LocalDate } from '@domain/dates';
import type { TodaySummary } from '@domain/todaySummary';

interface SelectedDay {
  day: CalendarDay;
  position: CyclePosition;
  canMove: (step: 1 | -1) => boolean;
  moveSelection: (step: 1 | -1) => void;
  selectToday: () => void;
}

/** The day that Today shows. It returns to today when the date changes. */
export function useSelectedDay(history: History, summary: TodaySummary): SelectedDay {
  const { today } = summary;
  const [selection, setSelection] = useState<{ date: LocalDate; selectedOn: LocalDate } | null>(
    null,
  );
  const date = selection?.selectedOn === today ? selection.date : today;
  const day = buildCalendarDay(history, date);

  function canMove(step: 1 | -1): boolean {
    return step === 1
      ? date < getLastProjectedDate(history)
      : date > (history.cycles[0]?.startDate ?? date);
  }

  return {
    day,
    // After westward travel today can precede the active cycle, and still counts as its day 1.
    position: date === today ? summary : (day.position ?? summary),
    canMove,
    moveSelection(step) {
      if (canMove(step)) {
        setSelection({ date: addDays(date, step), selectedOn: today });
      }
    },
    selectToday() {
      setSelection(null);
    },
  };
}

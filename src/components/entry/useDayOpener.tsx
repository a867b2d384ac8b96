import { useState, type ReactNode } from 'react';
import type { CalendarDay } from '@domain/calendar';
import { useCurrentDate } from '@hooks/useAppStore';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { DayPreviewSheet } from './DayPreviewSheet';

interface DayOpener {
  /** Opens Day Entry, or the read-only preview for a future day. */
  openDay: (day: CalendarDay) => void;
  /** Render this in the calling screen. */
  previewSheet: ReactNode;
}

export function useDayOpener(): DayOpener {
  const navigation = useRootNavigation();
  const today = useCurrentDate();
  const [previewedDay, setPreviewedDay] = useState<CalendarDay | null>(null);
  return {
    openDay(day) {
      if (day.date > today && !day.entry) {
        setPreviewedDay(day);
      } else {
        navigation.navigate('DayEntry', { date: day.date });
      }
    },
    previewSheet: previewedDay && (
      <DayPreviewSheet
        day={previewedDay}
        onClose={() => {
          setPreviewedDay(null);
        }}
      />
    ),
  };
}

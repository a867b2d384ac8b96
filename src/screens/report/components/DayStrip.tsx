import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '@domain/calendar';
import type { LocalDate } from '@domain/dates';
import { hasBleeding } from '@domain/dayEntries';
import { isIncident } from '@domain/eventOutcome';
import { isDoneNewPatch } from '@domain/events';
import { CYCLE_DAY_COUNT } from '@domain/limits';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';

function getDayColor({ date, position, events, entry }: CalendarDay, today: LocalDate): ColorName {
  if (events.some((event) => event.late || isIncident(event, today))) {
    return 'warning';
  }
  if (events.some(isDoneNewPatch)) {
    return 'primary';
  }
  if (hasBleeding(entry)) {
    return 'flow';
  }
  return date > today || position?.phase === 'patchFree' ? 'surfaceVariant' : 'primaryTrack';
}

interface DayStripProps {
  days: CalendarDay[];
  today: LocalDate;
}

/** One segment per day. A cycle that ended early has a shorter strip. */
export function DayStrip({ days, today }: DayStripProps) {
  const { colors } = useTheme();
  const width = `${Math.min(1, days.length / CYCLE_DAY_COUNT) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.strip, { width }]}>
      {days.map((day) => (
        <View
          key={day.date}
          style={[styles.segment, { backgroundColor: colors[getDayColor(day, today)] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2, overflow: 'hidden' },
  segment: { flex: 1, height: 14, borderRadius: 4 },
});

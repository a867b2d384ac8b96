import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import type { CalendarDay } from '@domain/calendar';
import { isPatchDay } from '@domain/calendarDay';
import type { LocalDate } from '@domain/dates';
import { formatDate } from '@i18n/format';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { DayCell } from './DayCell';

interface MonthGridProps {
  weeks: (CalendarDay | null)[][];
  today: LocalDate;
  onPressDay: (day: CalendarDay) => void;
}

export function MonthGrid({ weeks, today, onPressDay }: MonthGridProps) {
  // The second week of a month is always complete.
  const weekdayDates = weeks[1]?.flatMap((day) => day?.date ?? []);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdayDates?.map((date) => (
          <AppText
            key={date}
            variant="captionStrong"
            color="textTertiary"
            isCentered
            isConstrained
            style={layout.fill}
          >
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, index) =>
            day ? (
              <DayCell
                key={index}
                day={day}
                today={today}
                startsBand={!isPatchDay(week[index - 1])}
                endsBand={!isPatchDay(week[index + 1])}
                onPress={onPressDay}
              />
            ) : (
              <View key={index} style={layout.fill} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs + 2 },
  week: { flexDirection: 'row' },
});

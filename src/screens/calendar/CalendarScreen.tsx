import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayOpener } from '@components/entry/useDayOpener';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { SlideTransition } from '@components/ui/SlideTransition';
import { SwipeArea } from '@components/ui/SwipeArea';
import { TabScreen } from '@components/ui/TabScreen';
import {
  addMonths,
  buildCalendarMonth,
  findNextExpectedPeriod,
  getLastProjectedDate,
  getMonth,
  type CalendarMonth,
} from '@domain/calendar';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useCurrentDate, useHistory } from '@hooks/useAppStore';
import { calendarText } from '@i18n/calendar';
import { commonText, tabLabels } from '@i18n/common';
import { formatDate } from '@i18n/format';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { getDayMarks } from './components/dayMarks';
import { Legend } from './components/Legend';
import { MonthGrid } from './components/MonthGrid';
import { NextPeriodCard } from './components/NextPeriodCard';

export function CalendarScreen() {
  const history = useHistory();
  const today = useCurrentDate();
  const { openDay, previewSheet } = useDayOpener();
  /** Null follows the current month. */
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth | null>(null);
  const month = selectedMonth ?? getMonth(today);
  const monthTitle = formatDate(`${month}-01`, 'monthYear');
  useAnnouncement(monthTitle);
  const weeks = buildCalendarMonth(history, month);
  const period = findNextExpectedPeriod(history, today);
  const isLastMonth = month >= getMonth(getLastProjectedDate(history));
  const { mode, pendingModeChange } = history.settings;

  function moveMonth(step: 1 | -1) {
    if (step === -1 || !isLastMonth) {
      setSelectedMonth(addMonths(month, step));
    }
  }

  return (
    <TabScreen
      title={tabLabels.Calendar}
      subtitle={calendarText.subtitle}
      trailing={
        <Button
          label={commonText.today}
          spokenLabel={calendarText.goToToday}
          variant="secondary"
          isCompact
          onPress={() => {
            setSelectedMonth(null);
          }}
        />
      }
    >
      <Card style={styles.card}>
        <View style={[layout.row, styles.monthHeader]}>
          <IconButton
            icon={ChevronLeft}
            label={calendarText.previousMonth}
            onPress={() => {
              moveMonth(-1);
            }}
          />
          <AppText
            role="heading"

            variant="heading"
            isCentered
            style={layout.fill}
          >
            {monthTitle}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={calendarText.nextMonth}
            isDisabled={isLastMonth}
            onPress={() => {
              moveMonth(1);
            }}
          />
        </View>
        <SwipeArea testID="month-grid" onSwipe={moveMonth}>
          <SlideTransition position={month}>
            <MonthGrid weeks={weeks} today={today} onPressDay={openDay} />
          </SlideTransition>
        </SwipeArea>
        <Legend
          visibleMarks={
            new Set(weeks.flat().flatMap((day) => (day ? getDayMarks(day, today) : [])))
          }
          hasBreaks={mode === '21/7' || pendingModeChange === '21/7'}
        />
      </Card>
      {period && (
        <NextPeriodCard
          period={period}
          today={today}
          onPress={() => {
            setSelectedMonth(getMonth(period.firstDate));
          }}
        />
      )}
      {previewSheet}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // Leaves seven 44-point cells on a 360-point screen.
  card: { gap: spacing.sm, padding: spacing.sm, overflow: 'hidden' },
  monthHeader: { padding: spacing.xs },
});

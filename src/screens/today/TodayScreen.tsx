import CalendarX from 'lucide-react-native/icons/calendar-x';
import { EmptyState } from '@components/ui/EmptyState';
import { TabScreen } from '@components/ui/TabScreen';
import { getTodaySummary } from '@domain/todaySummary';
import { useCurrentDate, useDerivedState } from '@hooks/useAppStore';
import { tabLabels } from '@i18n/common';
import { todayText } from '@i18n/today';
import { TodayContent } from './components/TodayContent';

export function TodayScreen() {
  const today = useCurrentDate();
  // The selector also runs once after "Delete all data", before this screen unmounts.
  const summary = useDerivedState(({ data, time }) =>
    data.cycles.length > 0 ? getTodaySummary(data, time) : null,
  );
  return summary ? (
    <TodayContent summary={summary} />
  ) : (
    <TabScreen title={tabLabels.Today}>
      <EmptyState
        icon={CalendarX}
        tone="warning"
        title={todayText.clockTitle}
        message={todayText.formatClockMessage(today)}
      />
    </TabScreen>
  );
}

import { getTodaySummary } from '@domain/todaySummary';
import { useDerivedState } from '@hooks/useAppStore';
import { TodayContent } from './components/TodayContent';
import { WrongDateNotice } from './components/WrongDateNotice';

export function TodayScreen() {
  // The selector also runs once after "Delete all data", before this screen unmounts.
  const summary = useDerivedState(({ data, time }) =>
    data.cycles.length > 0 ? getTodaySummary(data, time) : null,
  );
  return summary ? <TodayContent summary={summary} /> : <WrongDateNotice />;
}

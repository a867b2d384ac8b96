import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { DEFAULT_RANGE, RangeControl } from '@components/cycle/RangeControl';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { Footnote } from '@components/ui/Footnote';
import { TabScreen } from '@components/ui/TabScreen';
import { computeStatistics } from '@domain/statistics';
import { useCurrentDate, useHistory } from '@hooks/useAppStore';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { tabLabels } from '@i18n/common';
import { statisticsText } from '@i18n/statistics';
import { ChartCard } from './components/ChartCard';
import { PhaseAverages } from './components/PhaseAverages';

export function StatisticsScreen() {
  const navigation = useRootNavigation();
  const today = useCurrentDate();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const statistics = computeStatistics(useHistory(), range);
  const { loggedDayCount, cycleCount } = statistics;
  return (
    <TabScreen
      title={tabLabels.Statistics}
      subtitle={statisticsText.formatSubtitle(loggedDayCount, cycleCount)}
    >
      <RangeControl value={range} onChange={setRange} />
      {loggedDayCount > 0 ? (
        <>
          <ChartCard statistics={statistics} measure="wellbeing" />
          <ChartCard statistics={statistics} measure="flow" />
          <Footnote
            text={`${statisticsText.chartNote} ${statistics.hasPatchFreeWeek ? statisticsText.shadingNote : ''}`}
          />
          <PhaseAverages statistics={statistics} />
        </>
      ) : (
        <Card>
          <EmptyState icon={ChartLine} message={statisticsText.empty}>
            <Button
              label={statisticsText.logToday}
              onPress={() => {
                navigation.navigate('DayEntry', { date: today });
              }}
            />
          </EmptyState>
        </Card>
      )}
    </TabScreen>
  );
}

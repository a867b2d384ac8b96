import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDayOpener } from '@components/entry/useDayOpener';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { TabScreen } from '@components/ui/TabScreen';
import { Tag } from '@components/ui/Tag';
import { getEventKey } from '@domain/events';
import { isProtectionLapse } from '@domain/protectionStatus';
import type { TodaySummary } from '@domain/todaySummary';
import { useAppState, useHistory } from '@hooks/useAppStore';
import { useLayoutSize } from '@hooks/useLayoutSize';
import { tabLabels } from '@i18n/common';
import { formatDate, formatRelativeTitle } from '@i18n/format';
import { todayText } from '@i18n/today';
import { findDeliveryProblem, type AppState } from '@store/appState';
import { spacing } from '@theme/metrics';
import { useRecordFlow } from '../useRecordFlow';
import { useReminderActions } from '../useReminderActions';
import { useSelectedDay } from '../useSelectedDay';

import { TodaySheets } from '../sheets/TodaySheets';
import { AdviceCard } from './AdviceCard';
import { CorrectionRows } from './CorrectionRows';
import { DayBrowser } from './DayBrowser';
import { DeliveryBanner } from './DeliveryBanner';
import { EntryCard } from './EntryCard';
import { NextActionCard } from './NextActionCard';
import { PatchRows } from './PatchRows';
import { ScheduleQuestionCard } from './ScheduleQuestionCard';
import { StatusPanel } from './StatusPanel';

const MIN_RING_SIZE = 136;
const MAX_RING_SIZE = 216;
/** During a lapse the ring leaves room for the advice. */
const LAPSE_RING_SIZE = 160;
/** The height of everything but the ring, from the top of the screen to the due button. */
const RESERVED_HEIGHT = 396;
const BANNER_HEIGHT = 56;
/** The width of the gutters, the card padding and the two arrows. */
const RESERVED_WIDTH = 150;

function findVisibleProblem(state: AppState) {
  const problem = findDeliveryProblem(state);
  return problem === 'mayBeLate' && state.data.settings.isDelayWarningDismissed ? null : problem;
}

interface TodayContentProps {
  summary: TodaySummary;
}

export function TodayContent({ summary }: TodayContentProps) {
  const history = useHistory();
  const problem = useAppState(findVisibleProblem);
  const flow = useRecordFlow();
  const { day, position, canMove, moveSelection, selectToday } = useSelectedDay(history, summary);
  const { openDay, previewSheet } = useDayOpener();
  const [viewport, handleLayout] = useLayoutSize(useWindowDimensions());
  useReminderActions(flow.completeEvent);

  const { today, status, unconfirmedEvents } = summary;
  const isBrowsing = day.date !== today;
  const maxRingSize = isProtectionLapse(status) ? LAPSE_RING_SIZE : MAX_RING_SIZE;
  const availableHeight = viewport.height - RESERVED_HEIGHT - (problem ? BANNER_HEIGHT : 0);
  const ringSize = Math.max(
    MIN_RING_SIZE,
    Math.min(maxRingSize, availableHeight, viewport.width - RESERVED_WIDTH),
  );
  const openSelectedDay = () => {
    openDay(day);
  };

  return (
    <TabScreen
      title={isBrowsing ? formatRelativeTitle(day.date, today) : tabLabels.Today}
      subtitle={formatDate(day.date, 'long')}
      trailing={
        isBrowsing ? (
          <Button
            label={todayText.backToToday}
            variant="secondary"
            isCompact
            onPress={selectToday}
          />
        ) : (
          <Tag isRounded label={summary.cycle.mode} />
        )
      }
      onLayout={handleLayout}
      scrollResetKey={`${status.reason} ${summary.cycleDay} ${getEventKey(summary.nextEvent)}`}
    >
      {problem && <DeliveryBanner problem={problem} />}
      <Card style={styles.cycleCard}>
        <DayBrowser
          history={history}
          date={day.date}
          position={position}
          today={today}
          ringSize={ringSize}
          alertColor={status.level === 'reduced' ? 'danger' : 'warning'}
          canMove={canMove}
          onMove={moveSelection}
          onOpenDay={openSelectedDay}
        />
        <StatusPanel summary={summary} isBrowsing={isBrowsing} />
      </Card>
      {unconfirmedEvents.length > 0 && !flow.sheet && (
        <ScheduleQuestionCard events={unconfirmedEvents} flow={flow} />
      )}
      <NextActionCard summary={summary} onRecord={flow.beginRecord} />
      <AdviceCard status={status} />
      <EntryCard day={day} today={today} onPress={openSelectedDay} />
      <PatchRows
        schedule={history}
        summary={summary}
        onChooseSite={() => {
          flow.openSheet('site');
        }}
      />
      <CorrectionRows summary={summary} onOpenSheet={flow.openSheet} />
      {flow.sheet && (
        <TodaySheets
          key={`${flow.sheet.name} ${flow.sheet.question ?? ''}`}
          sheet={flow.sheet}
          flow={flow}
        />
      )}
      {previewSheet}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cycleCard: { gap: spacing.sm, padding: spacing.md },
});

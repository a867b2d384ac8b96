import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryTags } from '@components/entry/EntryTags';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { Glyph } from '@components/ui/Glyph';
import { ListGroup } from '@components/ui/ListGroup';
import { ScalingPressable } from '@components/ui/ScalingPressable';
import { StackScreen } from '@components/ui/StackScreen';
import { getCycleSummary, getCycleTimeline } from '@domain/cycleReport';
import { getCycleDay, getCycleEndDate } from '@domain/cycles';
import type { LocalDate } from '@domain/dates';
import { getEntriesBetween } from '@domain/dayEntries';
import { isDone } from '@domain/events';
import { useAppState, useCurrentDate, useHistory } from '@hooks/useAppStore';
import { formatDate } from '@i18n/format';
import { reportText } from '@i18n/report';
import { todayText } from '@i18n/today';
import type { RouteProps } from '@navigation/routes';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { CycleCard } from './components/CycleCard';
import { EventTimeline } from './components/EventTimeline';
import { UndoRecordButton } from './components/UndoRecordButton';

export function CycleDetailScreen({ navigation, route }: RouteProps<'CycleDetail'>) {
  const history = useHistory();
  const today = useCurrentDate();
  const hasUndoSnapshot = useAppState(({ data }) => data.undoSnapshot !== null);
  const cycle = history.cycles.find(({ id }) => id === route.params.cycleId);
  // Undoing a restart deletes the cycle that it began.
  useEffect(() => {
    if (!cycle) {
      navigation.goBack();
    }
  }, [cycle, navigation]);
  if (!cycle) {
    return null;
  }

  const events = getCycleTimeline(history.events, cycle.id);
  const endDate = getCycleEndDate(cycle);
  const entries = getEntriesBetween(history.dayEntries, cycle.startDate, endDate);
  const canUndoRecord = hasUndoSnapshot && history.events.findLast(isDone)?.cycleId === cycle.id;
  const openEntry = (date: LocalDate) => {
    navigation.navigate('DayEntry', { date });
  };

  return (
    <StackScreen title={reportText.detailTitle}>
      <CycleCard
        history={history}
        summary={getCycleSummary(history, cycle, events, today)}
        today={today}
      />
      <Card title={reportText.timeline}>
        <EventTimeline events={events} today={today} />
        {canUndoRecord && <UndoRecordButton />}
      </Card>
      <ListGroup title={reportText.entries}>
        {entries.map((entry) => (
          <ScalingPressable
            key={entry.date}
            onPress={() => {
              openEntry(entry.date);
            }}
            style={[layout.row, styles.entry]}
          >
            <View style={[layout.fill, layout.tightStack]}>
              <AppText variant="bodyStrong">{`${formatDate(entry.date, 'short')} · ${todayText.formatCycleDay(getCycleDay(cycle, entry.date))}`}</AppText>
              <EntryTags entry={entry} />
            </View>
            <Glyph icon={ChevronRight} size={20} />
          </ScalingPressable>
        ))}
        {entries.length === 0 && (
          <EmptyState icon={NotebookPen} message={reportText.noEntries}>
            <Button
              label={reportText.addEntry}
              variant="secondary"
              isCompact
              onPress={() => {
                openEntry(endDate < today ? endDate : today);
              }}
            />
          </EmptyState>
        )}
      </ListGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: spacing.md },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Glyph } from '@components/ui/Glyph';
import { Tag } from '@components/ui/Tag';
import { buildCycleDays, type History } from '@domain/calendar';
import type { CycleSummary } from '@domain/cycleReport';
import type { LocalDate } from '@domain/dates';
import { reportText } from '@i18n/report';
import { layout } from '@theme/layout';
import { DayStrip } from './DayStrip';

interface CycleCardProps {
  history: History;
  summary: CycleSummary;
  today: LocalDate;
  onPress?: () => void;
}

export function CycleCard({ history, summary, today, onPress }: CycleCardProps) {
  const { cycle, loggedDayCount, lateEvents, overdueCount, detachmentCount } = summary;
  const isOngoing = cycle.status === 'active';
  return (
    <Card onPress={onPress}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading">{reportText.formatCycleDates(cycle, today)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {reportText.formatLoggedDays(loggedDayCount)}
          </AppText>
        </View>
        {onPress && <Glyph icon={ChevronRight} size={20} />}
      </View>
      <DayStrip days={buildCycleDays(history, cycle)} today={today} />
      <View style={layout.wrappingRow}>
        {isOngoing && <Tag label={reportText.ongoing} tone="primary" />}
        <Tag label={cycle.mode} />
        {cycle.skippedPeriod && (
          <Tag label={isOngoing ? reportText.skipPlanned : reportText.skipped} tone="info" />
        )}
        {lateEvents.length > 0 && (
          <Tag label={reportText.formatLateEvents(summary)} tone="warning" />
        )}
        {overdueCount > 0 && <Tag label={reportText.formatOverdue(overdueCount)} tone="warning" />}
        {detachmentCount > 0 && (
          <Tag label={reportText.formatDetachments(detachmentCount)} tone="warning" />
        )}
        {!isOngoing && lateEvents.length + overdueCount + detachmentCount === 0 && (
          <Tag label={reportText.allOnTime} />
        )}
      </View>
    </Card>
  );
}

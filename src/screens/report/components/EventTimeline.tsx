import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { eventIcons } from '@components/cycle/eventIcons';
import { AppText } from '@components/ui/AppText';
import { IconTile } from '@components/ui/IconTile';
import { Tag } from '@components/ui/Tag';
import type { LocalDate } from '@domain/dates';
import { getEventOutcome, type EventOutcome } from '@domain/eventOutcome';
import type { PatchEvent } from '@domain/schemas';
import { useTheme } from '@hooks/useTheme';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { eventLabel, outcomeLabel } from '@i18n/labels';
import { describeTimelineEvent } from '@i18n/report';
import type { Tone } from '@theme/colors';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';

const outcomeAppearance: Record<EventOutcome, { icon: LucideIcon; tone: Tone }> = {
  recorded: { icon: Check, tone: 'primary' },
  inferred: { icon: CalendarCheck, tone: 'info' },
  late: { icon: Clock, tone: 'warning' },
  missed: { icon: X, tone: 'danger' },
  detached: { icon: eventIcons.detach, tone: 'warning' },
  overdue: { icon: CircleQuestionMark, tone: 'warning' },
  upcoming: { icon: CircleDashed, tone: 'neutral' },
};

interface EventTimelineProps {
  events: PatchEvent[];
  today: LocalDate;
}

export function EventTimeline({ events, today }: EventTimelineProps) {
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  return (
    <View>
      {events.map((event, index) => {
        const outcome = getEventOutcome(event, today);
        const { icon, tone } = outcomeAppearance[outcome];
        const isLast = index === events.length - 1;
        return (
          <View key={event.id} accessible style={styles.event}>
            <View style={styles.rail}>
              <IconTile icon={icon} tone={tone} size={32} />
              {!isLast && <View style={[styles.connector, { backgroundColor: colors.outline }]} />}
            </View>
            <View style={[layout.fill, !isLast && styles.spacedContent]}>
              <View style={layout.tightRow}>
                <AppText variant="bodyStrong" style={layout.fill}>
                  {eventLabel[event.type]}
                </AppText>
                {outcome !== 'detached' && <Tag label={outcomeLabel[outcome]} tone={tone} />}
              </View>
              {describeTimelineEvent(event, formatter).map((line) => (
                <AppText key={line} variant="caption" color="textSecondary">
                  {line}
                </AppText>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs },
  spacedContent: { paddingBottom: spacing.lg },
});

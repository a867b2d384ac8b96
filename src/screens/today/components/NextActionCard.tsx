import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { eventIcons } from '@components/cycle/eventIcons';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { Tag } from '@components/ui/Tag';
import { getDueDate } from '@domain/events';
import type { TodaySummary } from '@domain/todaySummary';
import { useTheme } from '@hooks/useTheme';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { eventLabel } from '@i18n/labels';
import { todayText } from '@i18n/today';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import type { RecordKind } from '../useRecordFlow';
import { statusAppearance } from './statusAppearance';

interface NextActionCardProps {
  summary: TodaySummary;
  onRecord: (kind: RecordKind) => void;
}

/** Returns the record that is due, whose button is the primary one. */
function getDueKind({ patchState, nextEvent, today, status }: TodaySummary): RecordKind | null {
  if (patchState === 'detached' || status.reason === 'wearLimitExceeded') {
    return 'newPatch';
  }
  if (getDueDate(nextEvent) > today) {
    return null;
  }
  return nextEvent.type === 'remove' ? 'removal' : 'newPatch';
}

export function NextActionCard({ summary, onRecord }: NextActionCardProps) {
  const { formatWallTime } = useTimeFormatter();
  const { isTextLarge } = useTheme();
  const { patchState, nextEvent, today, status } = summary;
  const dueKind = getDueKind(summary);
  const dueTone = status.level === 'protected' ? 'warning' : statusAppearance[status.level].tone;
  const dueDate = getDueDate(nextEvent);
  const isUnscheduled = patchState === 'detached' || (dueKind !== null && dueDate > today);
  const eventType = patchState === 'detached' ? 'apply' : nextEvent.type;
  const labels = {
    newPatch: patchState === 'on' ? todayText.patchChanged : todayText.patchApplied,
    removal: todayText.patchRemoved,
  };
  const kinds: RecordKind[] = patchState === 'on' ? ['newPatch', 'removal'] : ['newPatch'];
  const otherKinds = kinds.filter((kind) => kind !== dueKind);

  return (
    <Card>
      <View style={isTextLarge ? layout.stackedRow : layout.row}>
        <IconTile icon={eventIcons[eventType]} size={44} />
        <View testID="next-action" accessible style={layout.growingText}>
          <AppText variant="heading">{`${eventLabel[eventType]} `}</AppText>
          <AppText color="textSecondary">
            {isUnscheduled ? todayText.now : formatWallTime(nextEvent.dueAt)}
          </AppText>
        </View>
        {!isUnscheduled && (
          <Tag
            isRounded
            label={todayText.formatDueTag(dueDate, today)}
            tone={dueKind ? dueTone : 'neutral'}
          />
        )}
      </View>
      {dueKind && (
        <Button
          label={labels[dueKind]}
          icon={Check}
          onPress={() => {
            onRecord(dueKind);
          }}
        />
      )}
      {otherKinds.length > 0 && (
        <View style={[layout.wrappingRow, dueKind && styles.underPrimary]}>
          {otherKinds.map((kind) => (
            <Button
              key={kind}
              label={labels[kind]}
              variant={dueKind ? 'text' : 'secondary'}
              isCompact
              onPress={() => {
                onRecord(kind);
              }}
              style={styles.otherButton}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  otherButton: { flexGrow: 1 },
  underPrimary: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});

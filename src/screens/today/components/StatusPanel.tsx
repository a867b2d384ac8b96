import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Glyph } from '@components/ui/Glyph';
import { IconButton } from '@components/ui/IconButton';
import type { ProtectionStatus } from '@domain/protectionStatus';
import type { TodaySummary } from '@domain/todaySummary';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useLockState } from '@hooks/useAppStore';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useTheme } from '@hooks/useTheme';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import type { GuideTopicId } from '@i18n/guide';
import { explainStatus, statusLabel, statusText } from '@i18n/status';
import { isContentAccessible } from '@store/lockController';
import { tones } from '@theme/colors';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';
import { statusAppearance } from './statusAppearance';

const guideTopicByReason: Partial<Record<ProtectionStatus['reason'], GuideTopicId>> = {
  changeLate: 'lateChange',
  changeOverdue: 'lateChange',
  wearLimitExceeded: 'lateChange',
  applyOverdue: 'lateFirstPatch',
  detached: 'detachment',
  backupInterrupted: 'detachment',
  detachmentLimitExceeded: 'detachment',
  detachmentTimeUnknown: 'detachment',
};

interface StatusPanelProps {
  summary: TodaySummary;
  /** Marks the status as today's while another day is selected. */
  isBrowsing: boolean;
}

export function StatusPanel({ summary, isBrowsing }: StatusPanelProps) {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const { level, reason } = summary.status;
  const { icon, tone } = statusAppearance[level];
  const { foreground, container } = tones[tone];
  // Nothing is spoken over the lock screen.
  const isVisible = useLockState(isContentAccessible);
  useAnnouncement(isVisible ? statusLabel[level] : null);

  function openGuide() {
    const topicId = guideTopicByReason[reason];
    if (topicId) {
      navigation.navigate('GuideTopic', { topicId });
    } else {
      navigation.navigate('Guide');
    }
  }

  return (
    <View style={layout.tightStack}>
      <View style={[styles.panel, { backgroundColor: colors[container] }]}>
        <View testID="protection-status" accessible style={styles.content}>
          <View style={[layout.tightRow, styles.titleRow]}>
            <Glyph icon={icon} color={foreground} />
            <AppText variant="heading" color={foreground} style={layout.fill}>
              {`${statusLabel[level]} ${isBrowsing ? statusText.rightNow : ''}`}
            </AppText>
          </View>
          <AppText>{explainStatus(summary, formatter)}</AppText>
        </View>
        <View style={styles.guideButton}>
          <IconButton
            icon={CircleQuestionMark}
            label={statusText.openGuide}
            onPress={openGuide}
            isTransparent
          />
        </View>
      </View>
      <AppText variant="caption" color="textTertiary" isCentered style={styles.disclaimer}>
        {statusText.disclaimer}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.control },
  content: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  titleRow: { paddingRight: spacing.xxl },
  guideButton: { position: 'absolute', top: 1, right: 2 },
  disclaimer: { fontSize: 12, lineHeight: 16 },
});

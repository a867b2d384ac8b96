import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import type { Averages, Mean, Statistics } from '@domain/statistics';
import { useTheme } from '@hooks/useTheme';
import { dayEntryText } from '@i18n/dayEntry';
import { phaseLabel } from '@i18n/labels';
import { statisticsText } from '@i18n/statistics';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';

interface AverageBarProps {
  label: string;
  mean: Mean | null;
  maximum: number;
  color: 'primary' | 'flow';
  formatMean: (mean: Mean) => string;
}

function AverageBar({ label, mean, maximum, color, formatMean }: AverageBarProps) {
  const { colors } = useTheme();
  const width = `${((mean?.value ?? 0) / maximum) * 100}%` as const;
  return (
    <View style={[layout.fill, styles.average]}>
      <AppText variant="caption" color="textSecondary">
        {mean ? `${label} · ${statisticsText.formatSampleSize(mean)}` : label}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
      </View>
      <AppText
        variant={mean ? 'captionStrong' : 'caption'}
        color={mean ? 'textPrimary' : 'textTertiary'}
      >
        {mean ? formatMean(mean) : statisticsText.nothingLogged}
      </AppText>
    </View>
  );
}

function AverageRow({ title, wellbeing, flow }: Averages & { title: string }) {
  const { colors } = useTheme();
  const isLogged = wellbeing !== null || flow !== null;
  return (
    <View accessible style={[styles.row, { borderColor: colors.outline }]}>
      <View style={layout.row}>
        <AppText variant="bodyStrong" style={layout.fill}>
          {title}
        </AppText>
        {!isLogged && (
          <AppText variant="caption" color="textTertiary">
            {statisticsText.nothingLogged}
          </AppText>
        )}
      </View>
      {isLogged && (
        <View style={styles.averages}>
          <AverageBar
            label={dayEntryText.wellbeing}
            mean={wellbeing}
            maximum={5}
            color="primary"
            formatMean={statisticsText.formatWellbeing}
          />
          <AverageBar
            label={dayEntryText.flow}
            mean={flow}
            maximum={4}
            color="flow"
            formatMean={statisticsText.formatFlow}
          />
        </View>
      )}
    </View>
  );
}

interface PhaseAveragesProps {
  statistics: Statistics;
}

export function PhaseAverages({ statistics: { byPhase, earlier } }: PhaseAveragesProps) {
  return (
    <Card title={statisticsText.phaseTitle}>
      {byPhase.map(({ phase, ...averages }) => (
        <AverageRow key={phase} title={phaseLabel[phase]} {...averages} />
      ))}
      {earlier && <AverageRow title={statisticsText.earlier} {...earlier} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
  averages: { flexDirection: 'row', gap: spacing.lg },
  average: { gap: spacing.xs },
  bar: { height: 6, borderRadius: radii.full },
});

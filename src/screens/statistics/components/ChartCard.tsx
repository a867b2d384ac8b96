import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { FlowDrop } from '@components/entry/FlowDrop';
import { WellbeingFace } from '@components/entry/WellbeingFace';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { CYCLE_DAY_COUNT, REMOVAL_DAY } from '@domain/limits';
import type { Mean, Statistics } from '@domain/statistics';
import { useLayoutSize } from '@hooks/useLayoutSize';
import { useTheme } from '@hooks/useTheme';
import { dayEntryText } from '@i18n/dayEntry';
import { statisticsText } from '@i18n/statistics';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';
import {
  createChartColumns,
  getPlotY,
  isPlotted,
  PLOT_HEIGHT,
  type ChartColumn,
} from './chartColumns';
import { FlowBars } from './FlowBars';
import { WellbeingLine } from './WellbeingLine';

const AXIS_ICON_SIZE = 18;
const TICK_LABEL_WIDTH = 48;
const LABELED_DAYS = [1, 8, 15, REMOVAL_DAY, CYCLE_DAY_COUNT];
const GRID_STEPS = [4, 2, 0];

interface Measure {
  title: string;
  Series: ComponentType<{ columns: ChartColumn[] }>;
  formatMean: (mean: Mean) => string;
  axisIcons: ReactNode[];
}

const measures: Record<'wellbeing' | 'flow', Measure> = {
  wellbeing: {
    title: dayEntryText.wellbeing,
    Series: WellbeingLine,
    formatMean: statisticsText.formatWellbeing,
    axisIcons: ([5, 3, 1] as const).map((level) => (
      <WellbeingFace key={level} level={level} size={AXIS_ICON_SIZE} color="textSecondary" />
    )),
  },
  flow: {
    title: dayEntryText.flow,
    Series: FlowBars,
    formatMean: statisticsText.formatFlow,
    axisIcons: (['heavy', 'light', 'none'] as const).map((level) => (
      <FlowDrop key={level} level={level} size={AXIS_ICON_SIZE} />
    )),
  },
};

interface ChartCardProps {
  statistics: Statistics;
  measure: keyof typeof measures;
}

export function ChartCard({ statistics, measure }: ChartCardProps) {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize({ width: 280, height: PLOT_HEIGHT });
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const { title, Series, formatMean, axisIcons } = measures[measure];
  const columns = createChartColumns(statistics, measure, width);
  const rankedColumns = columns
    .filter(isPlotted)
    .sort((first, second) => first.mean.value - second.mean.value);
  const [lowest] = rankedColumns;
  const highest = rankedColumns.at(-1);
  const selected =
    columns.find(({ label }) => label === selectedLabel) ??
    (lowest === highest ? lowest : undefined);
  const breakX = statistics.hasPatchFreeWeek
    ? columns.find(({ cycleDay }) => cycleDay === REMOVAL_DAY)?.x
    : undefined;

  const describeColumn = ({ label, mean }: ChartColumn) =>
    mean
      ? `${label}: ${formatMean(mean)}, from ${statisticsText.formatSampleSize(mean)}`
      : `${label}: ${statisticsText.nothingLogged}`;
  const dayCount = rankedColumns.reduce((sum, { mean }) => sum + mean.dayCount, 0);
  const summary =
    lowest && highest
      ? statisticsText.formatChartSummary(
          title,
          dayCount,
          describeColumn(lowest),
          describeColumn(highest),
        )
      : `${title}: ${statisticsText.nothingLogged}`;
  const notableColumn = measure === 'wellbeing' ? lowest : highest;
  const hint = notableColumn
    ? statisticsText.formatChartHint(measure, notableColumn.label)
    : statisticsText.nothingLogged;

  function selectColumn({ nativeEvent: { locationX } }: GestureResponderEvent) {
    const [nearest] = [...columns].sort(
      (first, second) => Math.abs(first.x - locationX) - Math.abs(second.x - locationX),
    );
    setSelectedLabel(nearest?.label ?? null);
  }

  return (
    <Card title={title} subtitle={selected ? describeColumn(selected) : hint}>
      <View style={styles.chart}>
        <View style={styles.axis}>{axisIcons}</View>
        <View
          accessible
          role="img"
          aria-label={summary}
          onLayout={handleLayout}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectColumn}
          onResponderMove={selectColumn}
          style={[layout.fill, styles.plot]}
        >
          <Svg width={width} height={PLOT_HEIGHT}>
            {breakX !== undefined && (
              <Rect
                transform={`translate(${breakX - 6} 0)`}
                width={width - breakX + 6}
                height={PLOT_HEIGHT}
                rx={radii.tag}
                fill={colors.surfaceVariant}
              />
            )}
            {GRID_STEPS.map((step) => (
              <Line
                key={step}
                x2={width}
                y1={getPlotY(step)}
                y2={getPlotY(step)}
                stroke={colors.outline}
              />
            ))}
            {selected && (
              <Line
                x1={selected.x}
                x2={selected.x}
                y2={PLOT_HEIGHT}
                stroke={colors.textTertiary}
                strokeDasharray="2 3"
              />
            )}
            <Series columns={columns} />
          </Svg>
          {columns
            .filter(({ cycleDay }) => cycleDay === null || LABELED_DAYS.includes(cycleDay))
            .map(({ cycleDay, label, x }) => (
              <AppText
                key={label}
                variant="caption"
                color="textTertiary"
                isCentered
                isConstrained
                style={[styles.tick, { left: x }]}
              >
                {cycleDay ?? label}
              </AppText>
            ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  axis: { height: PLOT_HEIGHT, justifyContent: 'space-between', paddingVertical: 1 },
  // Touches must land on the plot itself, so that locationX is measured from its left edge.
  plot: { minWidth: 0, height: PLOT_HEIGHT + 20, pointerEvents: 'box-only' },
  tick: {
    position: 'absolute',
    bottom: 0,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    fontSize: 12,
  },
});

import type { Mean, Statistics } from '@domain/statistics';
import { statisticsText } from '@i18n/statistics';

export const PLOT_HEIGHT = 116;
/** Keeps marks at the lowest and highest values inside the plot. */
const PLOT_INSET = 10;
/** The space that the "Earlier" column and its label take, in points. */
const EARLIER_WIDTH = 44;

export interface ChartColumn {
  /** Null for the entries from before the first cycle. */
  cycleDay: number | null;
  label: string;
  mean: Mean | null;
  x: number;
}

export type PlottedColumn = ChartColumn & { mean: Mean };

export function isPlotted(column: ChartColumn): column is PlottedColumn {
  return column.mean !== null;
}

export function createChartColumns(
  { byCycleDay, earlier }: Statistics,
  measure: 'wellbeing' | 'flow',
  width: number,
): ChartColumn[] {
  const left = earlier ? EARLIER_WIDTH : 0;
  const columnWidth = (width - left - PLOT_INSET) / byCycleDay.length;
  const dayColumns = byCycleDay.map((averages, index) => ({
    cycleDay: index + 1,
    label: statisticsText.formatColumn(index + 1),
    mean: averages[measure],
    x: left + PLOT_INSET / 2 + (index + 0.5) * columnWidth,
  }));
  const earlierColumn = earlier && {
    cycleDay: null,
    label: statisticsText.earlier,
    mean: earlier[measure],
    x: EARLIER_WIDTH / 2 - 3,
  };
  return earlierColumn ? [earlierColumn, ...dayColumns] : dayColumns;
}

/** Both measures span four steps: `step` is 0 at the bottom and 4 at the top. */
export function getPlotY(step: number): number {
  return PLOT_HEIGHT - PLOT_INSET - (step / 4) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

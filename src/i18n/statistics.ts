import { FLOW_LEVELS, WELLBEING_LEVELS } from '@domain/schemas';
import type { Mean } from '@domain/statistics';
import { formatCount } from './format';
import { flowLabel, wellbeingLabel } from './labels';

export const statisticsText = {
  range: 'Range',
  empty: 'Log wellbeing or flow to see statistics.',
  logToday: 'Log today',
  chartNote: 'Charts show the average for each cycle day. Touch one to see its value.',
  shadingNote: 'The patch-free week is shaded.',
  formatChartHint: (measure: 'wellbeing' | 'flow', column: string) =>
    `${measure === 'wellbeing' ? 'Lowest' : 'Heaviest'} on average: ${column}`,
  nothingLogged: 'Nothing logged',
  earlier: 'Earlier',
  phaseTitle: 'Averages per phase',
  formatSubtitle: (dayCount: number, cycleCount: number) =>
    `${formatCount(dayCount, 'day')} logged in ${formatCount(cycleCount, 'cycle')}`,
  formatColumn: (cycleDay: number) => `Day ${cycleDay}`,
  formatSampleSize: ({ dayCount }: Mean) => formatCount(dayCount, 'day'),
  formatWellbeing: ({ value }: Mean) =>
    `${wellbeingLabel[WELLBEING_LEVELS[Math.round(value) - 1] ?? 3]} (${value.toFixed(1)})`,
  formatFlow: ({ value }: Mean): string => {
    const level = FLOW_LEVELS[Math.round(value)] ?? 'none';
    return level === 'none' && value > 0 ? 'Mostly none' : flowLabel[level];
  },
  formatChartSummary: (title: string, dayCount: number, lowest: string, highest: string) =>
    lowest === highest
      ? `${title} chart, ${formatCount(dayCount, 'day')} logged. ${lowest}.`
      : `${title} chart, ${formatCount(dayCount, 'day')} logged. Lowest: ${lowest}. Highest: ${highest}.`,
};

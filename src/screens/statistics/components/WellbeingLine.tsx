import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '@hooks/useTheme';
import { getPlotY, isPlotted, type ChartColumn, type PlottedColumn } from './chartColumns';

/** Splits the columns into runs of consecutive cycle days, so that a missing day is a gap. */
function splitIntoRuns(columns: ChartColumn[]): PlottedColumn[][] {
  const runs: PlottedColumn[][] = [];
  for (const column of columns.filter(isPlotted)) {
    const currentRun = runs.at(-1);
    if (column.cycleDay !== null && currentRun?.at(-1)?.cycleDay === column.cycleDay - 1) {
      currentRun.push(column);
    } else {
      runs.push([column]);
    }
  }
  return runs;
}

export function WellbeingLine({ columns }: { columns: ChartColumn[] }) {
  const { colors } = useTheme();
  return (
    <>
      <Defs>
        <LinearGradient id="wellbeing-area" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {splitIntoRuns(columns).map((run) => {
        const points = run.map(({ x, mean }) => ({ x, y: getPlotY(mean.value - 1) }));
        const [{ x, y } = { x: 0, y: 0 }] = points;
        const line = `M ${points.map((point) => `${point.x} ${point.y}`).join(' L ')}`;
        return points.length === 1 ? (
          <Circle key={x} cx={x} cy={y} r={4.5} fill={colors.primary} />
        ) : (
          <G key={x}>
            <Path d={`${line} V ${getPlotY(0)} H ${x} Z`} fill="url(#wellbeing-area)" />
            <Path
              d={line}
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          </G>
        );
      })}
    </>
  );
}

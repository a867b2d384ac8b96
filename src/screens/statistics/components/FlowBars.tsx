import { Rect } from 'react-native-svg';
import { useTheme } from '@hooks/useTheme';
import { getPlotY, isPlotted, type ChartColumn } from './chartColumns';

const BAR_WIDTH = 6;
/** A logged "none" is a short grey bar, which tells it apart from a gap. */
const ZERO_HEIGHT = 3;

export function FlowBars({ columns }: { columns: ChartColumn[] }) {
  const { colors } = useTheme();
  return columns.filter(isPlotted).map(({ x, mean }) => {
    const height = getPlotY(0) - getPlotY(mean.value) + ZERO_HEIGHT;
    return (
      <Rect
        key={x}
        transform={`translate(${x - BAR_WIDTH / 2} ${getPlotY(mean.value) - ZERO_HEIGHT / 2})`}
        width={BAR_WIDTH}
        height={height}
        rx={Math.min(BAR_WIDTH, height) / 2}
        fill={mean.value === 0 ? colors.textTertiary : colors.flow}
        opacity={mean.value === 0 ? 0.45 : 1}
      />
    );
  });
}

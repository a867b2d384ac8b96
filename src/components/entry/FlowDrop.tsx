import Svg, { Path } from 'react-native-svg';
import type { Flow } from '@domain/schemas';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';

const DROP_PATH = 'M12 2.5 C12 2.5 5 10 5 14.6 A7 7 0 0 0 19 14.6 C19 10 12 2.5 12 2.5 Z';

const fillPaths: Record<Flow, string | null> = {
  none: null,
  spotting: 'M6.4 18.8 A7 7 0 0 0 17.6 18.8 Z',
  light: 'M5.1 15.6 A7 7 0 0 0 18.9 15.6 Z',
  medium: 'M6.2 11 Q5 13 5 14.6 A7 7 0 0 0 19 14.6 Q19 13 17.8 11 Z',
  heavy: DROP_PATH,
};

interface FlowDropProps {
  level: Flow;
  size: number;
  color?: ColorName;
}

export function FlowDrop({ level, size, color = 'flow' }: FlowDropProps) {
  const { colors } = useTheme();
  const fillPath = fillPaths[level];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none">
      {fillPath !== null && <Path d={fillPath} fill={colors[color]} />}
      <Path
        d={DROP_PATH}
        stroke={level === 'none' ? colors.textSecondary : colors[color]}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

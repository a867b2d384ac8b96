import Svg, { Circle, Path } from 'react-native-svg';
import type { Wellbeing } from '@domain/schemas';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';

const mouthPaths: Record<Wellbeing, string> = {
  1: 'M8 17 Q12 10.6 16 17 Z',
  2: 'M8.4 16.2 Q12 12.8 15.6 16.2',
  3: 'M8.6 15.2 H15.4',
  4: 'M8.2 14 Q12 17.8 15.8 14',
  5: 'M7.6 13.4 Q12 21 16.4 13.4 Z',
};

interface WellbeingFaceProps {
  level: Wellbeing;
  size: number;
  color?: ColorName;
}

export function WellbeingFace({ level, size, color = 'primary' }: WellbeingFaceProps) {
  const stroke = useTheme().colors[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Circle cx={12} cy={12} r={10.4} stroke={stroke} strokeWidth={1.6} />
      <Circle cx={8.8} cy={9.6} r={1.15} fill={stroke} />
      <Circle cx={15.2} cy={9.6} r={1.15} fill={stroke} />
      <Path
        d={mouthPaths[level]}
        stroke={stroke}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

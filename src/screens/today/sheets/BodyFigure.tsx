import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@hooks/useTheme';

export const FIGURE_WIDTH = 156;
const FIGURE_HEIGHT = 256;

/** The right half of the outline, from the neck to the inner thigh. The left half mirrors it. */
const HALF_OUTLINE = [
  'M8 38 C8 46 8 50 12 53 C20 58 32 59 41 62 C52 66 56 77 58 90',
  'C60 106 63 122 65 138 C68 152 71 170 72 188 C75 194 76 202 74 208 C72 214 66 213 65 206',
  'C64 201 63 196 63 190 C59 174 53 158 51 143 C48 130 43 114 39 99',
  'C38 112 31 126 31 141 C31 156 46 170 48 192 C49 214 44 236 41 258',
  'L8 258 C6 242 4 226 2 212 Q1 210 0 210',
].join(' ');

const HALF_DETAILS = {
  front: 'M5 63 Q16 60 28 64 M6 101 C10 113 27 114 33 102 M32 181 Q16 191 4 206',
  back: 'M10 100 Q22 110 29 96 M0 203 C6 216 26 218 38 208',
};
const CENTER_DETAILS = { front: 'M0 149 V152', back: 'M0 64 V150 M0 178 V203' };

interface BodyFigureProps {
  side: 'front' | 'back';
}

export function BodyFigure({ side }: BodyFigureProps) {
  const { colors } = useTheme();
  const line = {
    stroke: colors.textTertiary,
    strokeWidth: 1.2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const left = -FIGURE_WIDTH / 2;
  return (
    <Svg
      aria-hidden
      width={FIGURE_WIDTH}
      height={FIGURE_HEIGHT}
      viewBox={`${left} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={`fade-${side}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.surface} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      {[1, -1].map((scaleX) => (
        <G key={scaleX} transform={`scale(${scaleX} 1)`}>
          <Path d={`${HALF_OUTLINE} L-0.5 210 L-0.5 38 Z`} fill={colors.surfaceVariant} />
          <Path d={HALF_OUTLINE} fill="none" {...line} />
          <Path d={HALF_DETAILS[side]} fill="none" opacity={0.5} {...line} />
        </G>
      ))}
      <Path d={CENTER_DETAILS[side]} opacity={0.5} {...line} />
      <Ellipse cy={23} rx={16} ry={20} fill={colors.surfaceVariant} {...line} />
      <Rect
        transform={`translate(${left} ${FIGURE_HEIGHT - 36})`}
        width={FIGURE_WIDTH}
        height={37}
        fill={`url(#fade-${side})`}
      />
    </Svg>
  );
}

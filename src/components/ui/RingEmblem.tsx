import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@hooks/useTheme';
import { tones, type Tone } from '@theme/colors';
import { layout } from '@theme/layout';
import { createArcPath } from './arcGeometry';
import { Glyph } from './Glyph';

const ARC_OPACITIES = [1, 0.55, 0.3, 0.14];

interface RingEmblemProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** The app's illustration: an icon inside four arcs. */
export function RingEmblem({ icon, tone = 'primary', size = 104 }: RingEmblemProps) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  return (
    <View aria-hidden style={[layout.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={33} fill={colors[container]} />
        {ARC_OPACITIES.map((opacity, index) => (
          <Path
            key={opacity}
            d={createArcPath(45, index * 90 + 8, index * 90 + 82)}
            stroke={colors[foreground]}
            strokeOpacity={opacity}
            strokeWidth={7}
            strokeLinecap="round"
            fill="none"
          />
        ))}
      </Svg>
      <Glyph icon={icon} color={foreground} size={size * 0.3} />
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { tones, type Tone } from '@theme/colors';
import { layout } from '@theme/layout';
import { radii } from '@theme/metrics';
import { Glyph } from './Glyph';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        layout.centered,
        { width: size, height: size, backgroundColor: colors[container] },
      ]}
    >
      <Glyph icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile },
});

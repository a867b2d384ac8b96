import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { sizes } from '@theme/metrics';

interface GlyphProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon in a theme colour. */
export function Glyph({ icon: Icon, color = 'textSecondary', size = sizes.icon }: GlyphProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.glyph}>
      <Icon color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radii, sizes } from '@theme/metrics';
import { Glyph } from './Glyph';
import { ScalingPressable } from './ScalingPressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isTransparent?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled, isTransparent }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <ScalingPressable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        layout.centered,
        !isTransparent && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <Glyph icon={icon} size={20} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.full },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { ScalingPressable } from './ScalingPressable';

const variants = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  danger: { background: 'danger', foreground: 'surface' },
  secondary: { background: 'surfaceVariant', foreground: 'textPrimary' },
  text: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** The spoken name, where `label` alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = variant === 'text',
  isDisabled,
  spokenLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];
  return (
    <ScalingPressable
      aria-label={spokenLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Glyph icon={icon} color={foreground} size={20} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Glyph icon={trailingIcon} color={foreground} size={20} />}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});

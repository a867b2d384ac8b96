import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { ColorName, Tone } from '@theme/colors';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { ScalingPressable, type ScalingPressableProps } from './ScalingPressable';

export interface ListRowProps extends Pick<
  ScalingPressableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  /** The current value, or what the row does. */
  detail?: string;
  detailColor?: ColorName;
  detailLineCount?: number;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  detailColor = 'textSecondary',
  detailLineCount,
  icon,
  tone,
  trailing,
  onPress,
  ...pressableProps
}: ListRowProps) {
  const { isTextLarge } = useTheme();
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={layout.growingText}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={detailColor} numberOfLines={detailLineCount}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Glyph icon={ChevronRight} size={20} />)}
    </>
  );
  return onPress ? (
    <ScalingPressable onPress={onPress} style={[layout.row, styles.row]} {...pressableProps}>
      {content}
    </ScalingPressable>
  ) : (
    <View style={[isTextLarge ? layout.stackedRow : layout.row, styles.row]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.md },
  title: { fontSize: 16 },
});

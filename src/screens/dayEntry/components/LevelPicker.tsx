import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { ScalingPressable } from '@components/ui/ScalingPressable';
import { useTheme } from '@hooks/useTheme';
import { tones, type Tone } from '@theme/colors';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';

interface LevelPickerProps<Level extends string | number> {
  title: string;
  levels: readonly Level[];
  levelLabels: Record<Level, string>;
  tone: Tone;
  shape: 'circle' | 'tile';
  value: Level | null;
  renderIcon: (level: Level, isSelected: boolean) => ReactNode;
  /** Receives null when the selected level is pressed again. */
  onChange: (level: Level | null) => void;
}

export function LevelPicker<Level extends string | number>({
  title,
  levels,
  levelLabels,
  tone,
  shape,
  value,
  renderIcon,
  onChange,
}: LevelPickerProps<Level>) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.levels}>
        {levels.map((level) => {
          const isSelected = level === value;
          const shapeColors = isSelected
            ? { backgroundColor: colors[container], borderColor: colors[foreground] }
            : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };
          return (
            <ScalingPressable
              key={level}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onChange(isSelected ? null : level);
              }}
              style={styles.level}
            >
              <View style={[styles.shape, styles[shape], layout.centered, shapeColors]}>
                {renderIcon(level, isSelected)}
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? foreground : 'textSecondary'}
                isCentered
                isConstrained
                style={styles.label}
              >
                {levelLabels[level]}
              </AppText>
            </ScalingPressable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  level: { flex: 1, alignItems: 'center', gap: 6 },
  shape: { width: 54, height: 54, borderWidth: 2 },
  circle: { borderRadius: radii.full },
  tile: { borderRadius: radii.control },
  label: { fontSize: 12 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radii, sizes } from '@theme/metrics';
import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';

interface SegmentedControlProps<Value extends string | number> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  valueLabels,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {values.map((segmentValue) => {
        const isSelected = segmentValue === value;
        return (
          <ScalingPressable
            key={segmentValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              onChange(segmentValue);
            }}
            style={[
              styles.segment,
              layout.centered,
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              isConstrained
              isCentered
            >
              {valueLabels[segmentValue]}
            </AppText>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.control },
  segment: { flex: 1, minHeight: sizes.touchTarget, borderRadius: radii.control - 3 },
});

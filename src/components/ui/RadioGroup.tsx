import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { ScalingPressable } from './ScalingPressable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  illustration?: ReactNode;
}

interface RadioCardProps extends Omit<RadioOption<never>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

function RadioCard({ label, detail, illustration, isSelected, onPress }: RadioCardProps) {
  const { colors } = useTheme();
  const cardColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  const indicatorColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.textTertiary };
  return (
    <ScalingPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, cardColors]}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant={isSelected ? 'heading' : 'option'}>{label}</AppText>
          {detail !== undefined && <AppText color="textSecondary">{detail}</AppText>}
        </View>
        <View style={[styles.indicator, layout.centered, indicatorColors]}>
          {isSelected && <Glyph icon={Check} color="onPrimary" size={15} />}
        </View>
      </View>
      {illustration}
    </ScalingPressable>
  );
}

interface RadioGroupProps<Value> {
  label: string;
  options: RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.tightStack}>
      {options.map(({ value: optionValue, ...option }) => (
        <RadioCard
          key={optionValue}
          {...option}
          isSelected={optionValue === value}
          onPress={() => {
            onChange(optionValue);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.option,
    borderWidth: 1,
  },
  // The padding gives way to the wider border, so that the content does not move.
  selectedCard: { paddingHorizontal: spacing.lg - 1, paddingVertical: 13, borderWidth: 2 },
  indicator: { width: 22, height: 22, borderWidth: 1.5, borderRadius: radii.full },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { ScalingPressable } from '@components/ui/ScalingPressable';
import { CYCLE_DAY_COUNT, WEEK_DAY_COUNT } from '@domain/limits';
import { useTheme } from '@hooks/useTheme';
import { adjustText } from '@i18n/record';
import { todayText } from '@i18n/today';
import { layout } from '@theme/layout';
import { radii, sizes } from '@theme/metrics';

export const CYCLE_DAYS = Array.from({ length: CYCLE_DAY_COUNT }, (_, index) => index + 1);

interface CycleDayGridProps {
  value: number;
  disabledDays: number[];
  onChange: (cycleDay: number) => void;
}

export function CycleDayGrid({ value, disabledDays, onChange }: CycleDayGridProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={adjustText.message} style={styles.grid}>
      {CYCLE_DAYS.map((cycleDay) => {
        const isSelected = cycleDay === value;
        return (
          <ScalingPressable
            key={cycleDay}
            role="radio"
            aria-label={todayText.formatCycleDay(cycleDay)}
            aria-checked={isSelected}
            disabled={disabledDays.includes(cycleDay)}
            onPress={() => {
              onChange(cycleDay);
            }}
            style={styles.cell}
          >
            <View
              style={[
                styles.tile,
                layout.centered,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
              ]}
            >
              <AppText
                variant={isSelected ? 'heading' : 'body'}
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                isConstrained
              >
                {cycleDay}
              </AppText>
            </View>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  // Rounding down keeps seven cells on one row despite floating-point error.
  cell: {
    width: `${Math.floor(10000 / WEEK_DAY_COUNT) / 100}%`,
    height: sizes.touchTarget + 2,
    padding: 2,
  },
  tile: { flex: 1, borderRadius: radii.tile },
});

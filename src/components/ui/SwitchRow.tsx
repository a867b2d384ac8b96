import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '@hooks/useAnimatedNumber';
import { useTheme } from '@hooks/useTheme';
import { radii } from '@theme/metrics';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const scale = translateX.interpolate({ inputRange: [0, THUMB_TRAVEL], outputRange: [0.75, 1] });
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.textTertiary };
  const thumbColor = isOn ? colors.onPrimary : colors.textTertiary;
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, trackColors]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: thumbColor,
                transform: [{ translateX }, { scale }],
              },
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 1.5, borderWidth: 1.5, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});

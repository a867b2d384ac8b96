import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAnimatedNumber } from '@hooks/useAnimatedNumber';
import { durations } from '@theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

export interface ScalingPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It shrinks and dims while pressed. */
export function ScalingPressable({
  role = 'button',
  style,
  ...pressableProps
}: ScalingPressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useAnimatedNumber(isPressed ? PRESSED_SCALE : 1, { duration: durations.press });
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => {
        setIsPressed(true);
      }}
      onPressOut={() => {
        setIsPressed(false);
      }}
      style={[
        style,
        { transform: [{ scale }] },
        isPressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
});

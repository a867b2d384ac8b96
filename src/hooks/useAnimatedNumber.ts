import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { durations } from '@theme/metrics';
import { useTheme } from './useTheme';

interface AnimationOptions {
  initialValue?: number;
  duration?: number;
  /** False for a property that is neither opacity nor a transform. */
  useNativeDriver?: boolean;
}

/** Returns a value that moves to `targetValue`, at once when motion is reduced. */
export function useAnimatedNumber(
  targetValue: number,
  {
    initialValue = targetValue,
    duration = durations.transition,
    useNativeDriver = true,
  }: AnimationOptions = {},
): Animated.Value {
  const { isMotionReduced } = useTheme();
  const startValue = isMotionReduced ? targetValue : initialValue;
  const [value] = useState(() => new Animated.Value(startValue));
  const previousTarget = useRef(startValue);
  useEffect(() => {
    if (previousTarget.current === targetValue) {
      return;
    }
    previousTarget.current = targetValue;
    if (isMotionReduced) {
      value.setValue(targetValue);
    } else {
      const easing = Easing.out(Easing.cubic);
      Animated.timing(value, { toValue: targetValue, duration, easing, useNativeDriver }).start();
    }
  }, [value, targetValue, duration, useNativeDriver, isMotionReduced]);
  return value;
}

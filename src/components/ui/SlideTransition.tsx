import { useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimatedNumber } from '@hooks/useAnimatedNumber';

const SLIDE_DISTANCE = 28;

interface SlideProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Slide({ direction, style, children }: SlideProps & { direction: number }) {
  const opacity = useAnimatedNumber(1, { initialValue: direction === 0 ? 1 : 0 });
  const translateX = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [direction * SLIDE_DISTANCE, 0],
  });
  return (
    <Animated.View style={[style, { opacity, transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

interface SlideTransitionProps extends SlideProps {
  /** Content slides in from the right when this value increases, and from the left otherwise. */
  position: string | number;
}

export function SlideTransition({ position, ...slideProps }: SlideTransitionProps) {
  const [current, setCurrent] = useState({ position, direction: 0 });
  if (current.position !== position) {
    setCurrent({ position, direction: position > current.position ? 1 : -1 });
  }
  return <Slide key={current.position} direction={current.direction} {...slideProps} />;
}

import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 40;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (step: 1 | -1) => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Recognises horizontal swipes and leaves vertical drags to the enclosing scroll view. */
export function SwipeArea({ onSwipe, testID, style, children }: SwipeAreaProps) {
  const gesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID={testID} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useTheme } from './useTheme';

/** Returns the ref of a scroll view that returns to its top whenever `resetKey` changes. */
export function useScrollReset(resetKey: string | undefined): RefObject<ScrollView | null> {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [resetKey, isMotionReduced]);
  return scrollRef;
}

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is `initialSize` until its `onLayout` handler has run. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports a width of zero.
    if (layout.width > 0 && (layout.width !== size.width || layout.height !== size.height)) {
      setSize({ width: layout.width, height: layout.height });
    }
  };
  return [size, handleLayout];
}

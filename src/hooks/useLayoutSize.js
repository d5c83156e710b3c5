import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Returns a view's { width, height }, which is the window's until its first layout, and its onLayout handler. */
export function useLayoutSize() {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });

  function measureLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return [size, measureLayout];
}

import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@lib/util/geometry';

const EMPTY_SIZE: Size = { width: 0, height: 0 };

/** Returns a view's size, which is zero before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(EMPTY_SIZE);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden pane reports a zero size. Keeping the previous size saves a render when it is shown again.
    if (width > 0) {
      setSize((previous) => (previous.width === width && previous.height === height ? previous : { width, height }));
    }
  }, []);
  return [size, handleLayout];
}

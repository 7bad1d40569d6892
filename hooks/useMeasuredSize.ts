import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/deviceLayout';

const EMPTY_SIZE: Size = { width: 0, height: 0 };

/** Returns a view's last non-empty size and its `onLayout` handler. A hidden view measures zero. */
export function useMeasuredSize(initialSize = EMPTY_SIZE): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((current) => (current.width === width && current.height === height ? current : { width, height }));
  }, []);
  return [size, handleLayout];
}

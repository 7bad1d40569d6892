import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '@/domain/deviceLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

/** A decorative drawing over its whole parent. Native SVG does not resize a percentage shape, so it gets points. */
export function FilledSvg({ renderShapes }: { renderShapes: (size: Size) => ReactNode }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size.width > 0 && <Svg {...size}>{renderShapes(size)}</Svg>}
    </View>
  );
}

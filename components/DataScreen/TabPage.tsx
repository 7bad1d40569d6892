import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Deferred } from '@/components/ui/Deferred';

interface TabPageProps {
  index: number;
  /** The pager's scroll position, in pages. */
  position: SharedValue<number>;
  width: number;
  isSelected: boolean;
  children: ReactNode;
}

export function TabPage({ index, position, width, isSelected, children }: TabPageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return (
    <Animated.View role="tabpanel" aria-hidden={!isSelected} style={[StyleSheet.absoluteFill, offsetStyle]}>
      <Deferred>{children}</Deferred>
    </Animated.View>
  );
}

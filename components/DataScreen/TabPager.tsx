import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TabPage } from '@/components/DataScreen/TabPage';
import { DATA_TABS, type TabSelection } from '@/components/DataScreen/tabs';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { durations } from '@/theme/motion';

const LAST_INDEX = DATA_TABS.length - 1;
const SWIPE_START_DISTANCE = 16;
/** A release selects the tab that the drag would reach if it kept its velocity for this long. */
const MOMENTUM_SECONDS = 0.25;
/** The fraction of the width from which a tapped tab slides in. */
const SLIDE_IN_OFFSET = 0.12;
const SLIDE_CONFIG = { duration: durations.fade, easing: Easing.out(Easing.cubic) };

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The content of the selected tab, which follows a horizontal swipe. Its neighbours are mounted only during a swipe. */
export function TabPager({ selectedIndex, onSelect }: TabSelection): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize(useDeviceLayout());
  const [isSwiping, setIsSwiping] = useState(false);
  const position = useSharedValue(selectedIndex);
  const minIndex = Math.max(selectedIndex - 1, 0);
  const maxIndex = Math.min(selectedIndex + 1, LAST_INDEX);

  useLayoutEffect(() => {
    if (isSwiping) return;
    position.set(clamp(position.get(), selectedIndex - SLIDE_IN_OFFSET, selectedIndex + SLIDE_IN_OFFSET));
    position.set(withTiming(selectedIndex, SLIDE_CONFIG));
  }, [isSwiping, position, selectedIndex]);

  const swipeGesture = Gesture.Pan()
    .withTestId('tab-swipe')
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      position.set(clamp(selectedIndex - translationX / width, minIndex, maxIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedPosition = selectedIndex - (translationX + velocityX * MOMENTUM_SECONDS) / width;
      const targetIndex = clamp(Math.round(projectedPosition), minIndex, maxIndex);
      scheduleOnRN(onSelect, targetIndex);
      position.set(
        withTiming(targetIndex, SLIDE_CONFIG, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} onLayout={handleLayout} style={styles.pager}>
        {DATA_TABS.map(
          ({ name, Content }, index) =>
            Math.abs(index - selectedIndex) <= (isSwiping ? 1 : 0) && (
              <TabPage key={name} index={index} position={position} width={width} isSelected={index === selectedIndex}>
                <Content />
              </TabPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});

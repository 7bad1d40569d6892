import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { durations } from '@/theme/motion';

export interface SheetPanelProps {
  title: string;
  isTitleHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 70;

/** The panel of a `BottomSheet`. When the device is split it stays on the second half, clear of the fold. */
export function SheetPanel({ title, isTitleHidden = false, onClose, children }: SheetPanelProps): ReactElement {
  const { regions, isSideBySide } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.fade }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, { duration: durations.fade }));
    });

  const margins = {
    marginLeft: regions?.second.x ?? 0,
    marginTop: Math.max(regions?.second.y ?? 0, insets.top + spacing.md),
  };
  const padding = {
    paddingLeft: spacing.edge + (isSideBySide ? 0 : insets.left),
    paddingRight: spacing.edge + insets.right,
    paddingBottom: spacing.edge + insets.bottom,
  };

  return (
    <Animated.View style={[styles.sheet, margins, offsetStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          {!isTitleHidden && (
            <AppText variant="title" role="heading" align="center">
              {title}
            </AppText>
          )}
        </View>
      </GestureDetector>
      <ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.edge, paddingVertical: spacing.sm + 2 },
  handle: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  content: { gap: spacing.sm + 2, paddingTop: spacing.xs },
});

import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { durations, fadeConfig } from '@/theme/motion';

interface LidFlip {
  /** False while the lid is at rest and covers the device. */
  isInteriorVisible: boolean;
  lidStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  prepareToOpen: () => void;
  openLid: () => void;
}

/** In perspective, the lid's free edge has left the window by this angle. */
const OPEN_ANGLE = 90;
const RELEASE_TO_OPEN_PROGRESS = 0.3;
const RELEASE_TO_OPEN_VELOCITY = 500;
const FLIP_CONFIG = { ...fadeConfig, duration: durations.lidFlip, easing: Easing.inOut(Easing.quad) };

function openDex(): void {
  router.navigate('/dex');
}

/** Swings the lid about its right edge, by tap or drag, and opens the Dex when the swing completes. */
export function useLidFlip(): LidFlip {
  const { width } = useDeviceLayout();
  const isMotionReduced = useReducedMotion();
  const [isInteriorVisible, setIsInteriorVisible] = useState(false);
  const progress = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      function handleClosed(): void {
        setIsInteriorVisible(false);
        // The Dex mounts in the background, so that it replaces the interior without an empty frame.
        router.prefetch('/dex');
      }
      if (progress.get() === 0) {
        handleClosed();
        return;
      }
      progress.set(
        withTiming(0, FLIP_CONFIG, (isFinished) => {
          if (isFinished) scheduleOnRN(handleClosed);
        }),
      );
    }, [progress]),
  );

  function prepareToOpen(): void {
    setIsInteriorVisible(true);
  }

  function openLid(): void {
    prepareToOpen();
    progress.set(
      withTiming(1, FLIP_CONFIG, (isFinished) => {
        if (isFinished) scheduleOnRN(openDex);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .withTestId('lid-drag')
    .activeOffsetX(12)
    .onStart(() => {
      scheduleOnRN(prepareToOpen);
    })
    .onUpdate(({ translationX }) => {
      progress.set(Math.min(Math.max(translationX / width, 0), 1));
    })
    .onEnd(({ velocityX }) => {
      if (progress.get() > RELEASE_TO_OPEN_PROGRESS || velocityX > RELEASE_TO_OPEN_VELOCITY) scheduleOnRN(openLid);
      else progress.set(withTiming(0, FLIP_CONFIG));
    });

  const lidStyle = useAnimatedStyle<ViewStyle>(() =>
    isMotionReduced
      ? { opacity: 1 - progress.get() }
      : { transform: [{ perspective: width * 4 }, { rotateY: `${progress.get() * OPEN_ANGLE}deg` }] },
  );

  return { isInteriorVisible, lidStyle, dragGesture, prepareToOpen, openLid };
}

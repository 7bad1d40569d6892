import { router, useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';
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
  /** The unpowered device under the lid is mounted only from the first touch, which keeps it out of start-up. */
  isInteriorMounted: boolean;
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
  const [isInteriorMounted, setIsInteriorMounted] = useState(false);
  const progress = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      if (progress.get() > 0) {
        setIsInteriorMounted(true);
        progress.set(
          withTiming(0, FLIP_CONFIG, (isFinished) => {
            if (isFinished) scheduleOnRN(setIsInteriorMounted, false);
          }),
        );
      }
      return () => setIsInteriorMounted(false);
    }, [progress]),
  );

  function prepareToOpen(): void {
    startTransition(() => setIsInteriorMounted(true));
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

  return { isInteriorMounted, lidStyle, dragGesture, prepareToOpen, openLid };
}

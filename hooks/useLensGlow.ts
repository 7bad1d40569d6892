import { useEffect } from 'react';
import { useReducedMotion, useSharedValue, withSequence, withTiming, type SharedValue } from 'react-native-reanimated';

import { useNarrator } from '@/hooks/useSpeech';
import { durations, fadeConfig } from '@/theme/motion';

const ATTACK_MS = 40;
const SPEAKING_GLOW = 0.25;
const STEADY_GLOW = 0.7;

/** Follows the narrator from 0 (unlit) to 1 without rendering. With reduced motion it is steady while speaking. */
export function useLensGlow(): SharedValue<number> {
  const narrator = useNarrator();
  const isMotionReduced = useReducedMotion();
  const glow = useSharedValue(0);

  useEffect(() => {
    let previousPulseCount = narrator.getState().pulseCount;
    return narrator.subscribe(() => {
      const { isSpeaking, pulseCount } = narrator.getState();
      if (!isSpeaking) {
        glow.set(withTiming(0, fadeConfig));
      } else if (isMotionReduced) {
        glow.set(withTiming(STEADY_GLOW, fadeConfig));
      } else if (pulseCount !== previousPulseCount) {
        glow.set(
          withSequence(
            withTiming(1, { duration: ATTACK_MS }),
            withTiming(SPEAKING_GLOW, { duration: durations.lensGlow }),
          ),
        );
      }
      previousPulseCount = pulseCount;
    });
  }, [glow, isMotionReduced, narrator]);

  return glow;
}

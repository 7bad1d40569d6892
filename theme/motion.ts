import { ReduceMotion } from 'react-native-reanimated';

export const durations = { lidFlip: 450, powerOn: 360, lensGlow: 160, fade: 220, statStagger: 70 } as const;

/** Reanimated completes a spring or timing at once under reduced motion. */
export const springConfig = { damping: 14, stiffness: 220, mass: 0.7 } as const;

/** For opacity only: fades also run under reduced motion. */
export const fadeConfig = { duration: durations.fade, reduceMotion: ReduceMotion.Never } as const;

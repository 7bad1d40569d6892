import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HOLD_RING_WIDTH_RATIO, HoldRing } from '@/components/ScanScreen/HoldRing';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { keyColors, lensColors, shadows } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface LensFrameProps {
  holdStartTimeMs: number | null;
  /** Clipped to the round glass. */
  children: ReactNode;
}

const MAX_DIAMETER = 520;
const RIM_WIDTH_RATIO = 0.042;

/** The large lens: a silver rim and the hold ring around the glass, fitted to the space available. */
export function LensFrame({ holdStartTimeMs, children }: LensFrameProps): ReactElement {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const diameter = Math.min(width, height, MAX_DIAMETER);
  const ringDiameter = diameter * (1 - 2 * RIM_WIDTH_RATIO);
  // The glass reaches under the ring, which hides its edge.
  const glassDiameter = ringDiameter * (1 - HOLD_RING_WIDTH_RATIO);

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[styles.lens, { width: diameter, height: diameter }]}>
        <LinearGradient
          colors={[lensColors.ringTop, lensColors.ringBottom]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={styles.rim}
        />
        <View style={[styles.glass, { width: glassDiameter, height: glassDiameter }]}>
          {children}
          <View style={styles.vignette} />
        </View>
        <HoldRing diameter={ringDiameter} holdStartTimeMs={holdStartTimeMs} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  lens: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
  rim: { ...StyleSheet.absoluteFill, borderRadius: radii.pill },
  glass: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: keyColors.dark.edge },
  vignette: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, boxShadow: shadows.vignette },
});

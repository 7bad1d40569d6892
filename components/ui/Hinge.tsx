import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCasePalette } from '@/hooks/useSettings';

interface HingeProps {
  isVertical: boolean;
  thickness: number;
}

/** The barrel between the two halves. It stretches along its parent's cross axis. */
export function Hinge({ isVertical, thickness }: HingeProps): ReactElement {
  const { light, dark, seam } = useCasePalette();
  const jointStyle = [isVertical ? styles.horizontalJoint : styles.verticalJoint, { backgroundColor: seam }];
  return (
    <LinearGradient
      colors={[seam, dark, light, dark, seam]}
      locations={[0, 0.14, 0.4, 0.78, 1]}
      start={{ x: 0, y: 0 }}
      end={isVertical ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={isVertical ? { width: thickness } : [styles.row, { height: thickness }]}
    >
      <View style={styles.end} />
      <View style={jointStyle} />
      <View style={styles.middle} />
      <View style={jointStyle} />
      <View style={styles.end} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  end: { flex: 1 },
  middle: { flex: 7 },
  horizontalJoint: { height: 2 },
  verticalJoint: { width: 2 },
});

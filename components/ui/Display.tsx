import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useCasePalette } from '@/hooks/useSettings';
import { displayColors, shadows } from '@/theme/colors';
import { radii } from '@/theme/metrics';

/** The green display, recessed into the case. */
export function Display({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { seam } = useCasePalette();
  return (
    <View style={[styles.frame, { borderColor: seam }, style]} {...viewProps}>
      <LinearGradient colors={[displayColors.top, displayColors.bottom]} style={styles.glass} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 2,
    borderRadius: radii.display + 2,
    backgroundColor: displayColors.top,
    boxShadow: shadows.bottomEdge,
  },
  glass: { ...StyleSheet.absoluteFill, borderRadius: radii.display },
});

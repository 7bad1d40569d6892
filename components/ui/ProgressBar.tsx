import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCasePalette } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

const BAR_HEIGHT = 8;

/** Decorative: the count beside it carries the value. It turns green when `fraction` reaches 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const { accent } = useCasePalette();
  const backgroundColor = fraction >= 1 ? colors.successBright : accent;
  return (
    <View style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

interface ColumnPairProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of cards in a `SheetScrollView`: stacked in portrait, otherwise on either side of the hinge. */
export function ColumnPair({ first, second }: ColumnPairProps): ReactElement {
  const { isSideBySide, regions } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const columns = isSideBySide ? regions : null;
  return (
    <View style={columns ? [styles.row, { gap: columns.hinge.width }] : styles.column}>
      <View style={[styles.column, columns && { width: columns.first.width - insets.left - spacing.edge }]}>
        {first}
      </View>
      <View style={[styles.column, columns && styles.remainingWidth]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  remainingWidth: { flex: 1 },
});

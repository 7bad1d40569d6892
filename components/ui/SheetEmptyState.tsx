import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

/** An `EmptyState` that fills a `SheetScreen`. On a foldable it takes the second half, so its action is off the fold. */
export function SheetEmptyState(emptyStateProps: ComponentProps<typeof EmptyState>): ReactElement {
  const { isFolded, isSideBySide, regions } = useDeviceLayout();
  const insets = useSafeAreaInsets();

  function getAreaStyle(): ViewStyle {
    if (!isFolded || !regions) return styles.fullHeight;
    if (isSideBySide) return { ...styles.fullHeight, marginLeft: regions.second.x - insets.left };
    return { marginTop: 'auto', minHeight: regions.second.height - insets.bottom - 2 * spacing.edge };
  }

  return (
    <SheetScrollView>
      <View style={getAreaStyle()}>
        <EmptyState {...emptyStateProps} />
      </View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
});

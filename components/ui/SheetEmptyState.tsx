import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

type SheetEmptyStateProps = Omit<ComponentProps<typeof EmptyState>, 'picture'> & { picture: IconName };

/** An `EmptyState` that fills a `SheetScreen`. On a foldable the picture takes one half, and the text the other. */
export function SheetEmptyState({ picture, ...textProps }: SheetEmptyStateProps): ReactElement {
  const { isFolded, isSideBySide, regions } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  // The keyboard covers the second half of a horizontal fold.
  if (!isFolded || !regions || (isKeyboardVisible && !isSideBySide)) {
    return (
      <SheetScrollView>
        <EmptyState picture={picture} {...textProps} />
      </SheetScrollView>
    );
  }
  const secondHalfSize = isSideBySide
    ? { width: regions.second.width - insets.right - spacing.edge }
    : { minHeight: regions.second.height - insets.bottom - spacing.edge };

  return (
    <SheetScrollView>
      <View style={[styles.halves, isSideBySide && styles.row]}>
        <View style={[styles.firstHalf, !isSideBySide && styles.aboveFold]}>
          <IconDisc name={picture} size={isSideBySide ? 184 : 132} />
        </View>
        <View style={secondHalfSize}>
          <View style={isSideBySide && styles.halves}>
            <EmptyState {...textProps} />
          </View>
        </View>
      </View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  halves: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  firstHalf: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  aboveFold: { justifyContent: 'flex-end', paddingBottom: spacing.xxl },
});

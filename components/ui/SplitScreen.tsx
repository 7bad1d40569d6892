import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaseSurface } from '@/components/ui/CaseSurface';
import { Hinge } from '@/components/ui/Hinge';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

interface SplitScreenProps {
  first: ReactNode;
  second: ReactNode;
  /** Draws the hinge on a portrait phone too. */
  hasPortraitHinge?: boolean;
  /** On a portrait phone `second` keeps its content's height and `first` takes the rest, unless this is set. */
  portraitSecondStyle?: ViewStyle;
}

const PORTRAIT_HINGE_THICKNESS = 12;
const HINGE_CLEARANCE = 10;

/**
 * The frame of every device screen: two halves on the case, inside the safe area, split at the fold if there is one.
 * The element tree is the same in every layout, so rotating or folding keeps the state of both halves.
 */
export function SplitScreen({
  first,
  second,
  hasPortraitHinge = false,
  portraitSecondStyle,
}: SplitScreenProps): ReactElement {
  const { isSideBySide, regions } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const outerPadding = {
    paddingTop: Math.max(insets.top, HINGE_CLEARANCE),
    paddingBottom: Math.max(insets.bottom + spacing.xs, HINGE_CLEARANCE),
    paddingLeft: insets.left + spacing.edge,
    paddingRight: insets.right + spacing.edge,
  };
  const hasHinge = regions !== null || hasPortraitHinge;
  const innerPadding = hasHinge ? HINGE_CLEARANCE : spacing.xs;
  const firstPadding = isSideBySide ? { paddingRight: spacing.edge } : { paddingBottom: innerPadding };
  const secondPadding = isSideBySide ? { paddingLeft: spacing.edge } : { paddingTop: innerPadding };
  const firstSize = regions ? { width: regions.first.width, height: regions.first.height } : styles.remainingSpace;
  const hingeThickness = regions?.hinge[isSideBySide ? 'width' : 'height'] ?? PORTRAIT_HINGE_THICKNESS;

  return (
    <CaseSurface style={isSideBySide && styles.row}>
      <View style={[styles.half, outerPadding, firstPadding, firstSize]}>{first}</View>
      {hasHinge && <Hinge isVertical={isSideBySide} thickness={hingeThickness} />}
      <View style={[styles.half, outerPadding, secondPadding, regions ? styles.remainingSpace : portraitSecondStyle]}>
        {second}
      </View>
    </CaseSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { gap: spacing.sm },
  remainingSpace: { flex: 1 },
});

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme/metrics';

/**
 * The number of columns of at least `minCellWidth`, enlarged with the text, that fit a sheet. Across a vertical fold it
 * is even, so that a gutter lies on the fold.
 */
export function useGridColumnCount(minCellWidth: number): number {
  const { width, isFolded, isSideBySide } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const cellWidth = minCellWidth * useFontScale();
  const columnCount = Math.max(1, Math.floor((width - insets.left - insets.right - spacing.edge) / cellWidth));
  return isFolded && isSideBySide ? Math.max(2, columnCount - (columnCount % 2)) : columnCount;
}

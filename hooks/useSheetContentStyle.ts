import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

/** Padding for a sheet's scrolling content, clear of the home bar. `cellMargin` is what each cell adds itself. */
export function useSheetContentStyle(cellMargin = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const padding = spacing.edge - cellMargin;
  return { paddingHorizontal: padding, paddingTop: padding, paddingBottom: padding + bottom };
}

/** The same for a grid. Beside an off-centre vertical fold it pads the wider side, so the middle gutter is on the fold. */
export function useGridContentStyle(cellMargin: number): ViewStyle {
  const contentStyle = useSheetContentStyle(cellMargin);
  const { isFolded, isSideBySide, regions } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  if (!isFolded || !isSideBySide || !regions) return contentStyle;
  const padding = spacing.edge - cellMargin;
  const leftExcess = regions.first.width - insets.left - (regions.second.width - insets.right);
  return {
    ...contentStyle,
    paddingLeft: padding + Math.max(leftExcess, 0),
    paddingRight: padding + Math.max(-leftExcess, 0),
  };
}

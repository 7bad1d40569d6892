import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

/** Padding for a sheet's scrolling content, clear of the home bar. `cellMargin` is what each cell adds itself. */
export function useSheetContentStyle(cellMargin = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const padding = spacing.edge - cellMargin;
  return { paddingHorizontal: padding, paddingTop: padding, paddingBottom: padding + bottom };
}

import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';

/** The factor by which `AppText` enlarges text, for widths that must follow it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

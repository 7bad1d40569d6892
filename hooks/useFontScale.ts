import { createContext, use } from 'react';

import { MAX_FONT_SCALE } from '@/theme/typography';

export const FontScaleContext = createContext(1);

/** The factor by which `AppText` enlarges text, for sizes that must follow it. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
  return Math.min(use(FontScaleContext), maxFontScale);
}

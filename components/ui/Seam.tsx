import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useCasePalette } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';

/** A groove in the case along the SVG path `pathData`. Render it inside an `Svg`. */
export function Seam({ pathData }: { pathData: string }): ReactElement {
  const { seam } = useCasePalette();
  return (
    <>
      <Path d={pathData} transform="translate(0 2)" stroke={colors.highlight} strokeWidth={2} fill="none" />
      <Path d={pathData} stroke={seam} strokeWidth={2.5} strokeLinejoin="round" fill="none" />
    </>
  );
}

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors } from '@/theme/colors';
import type { IconName } from '@/types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = colors.textPrimary }: IconProps): ReactElement {
  // Android throws on a font size of 0, which a parent that is not yet measured can pass.
  return <MaterialCommunityIcons name={name} size={Math.max(size, 1)} color={color} aria-hidden />;
}

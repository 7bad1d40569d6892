import { colors } from '@/theme/colors';

interface MultiplierStyle {
  text: string;
  color: string;
  fillColor: string;
}

const NEUTRAL_STYLE: MultiplierStyle = { text: '1×', color: colors.textSecondary, fillColor: colors.background };
const STYLES_BY_MULTIPLIER: Partial<Record<number, MultiplierStyle>> = {
  4: { text: '4×', color: colors.textInverse, fillColor: colors.danger },
  2: { text: '2×', color: colors.danger, fillColor: colors.dangerSurface },
  0.5: { text: '½×', color: colors.success, fillColor: colors.successSurface },
  0.25: { text: '¼×', color: colors.textInverse, fillColor: colors.success },
  0: { text: '0×', color: colors.textInverse, fillColor: colors.textPrimary },
};

export function getMultiplierStyle(multiplier: number): MultiplierStyle {
  return STYLES_BY_MULTIPLIER[multiplier] ?? NEUTRAL_STYLE;
}

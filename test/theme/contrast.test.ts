import { casePalettes } from '@/theme/casePalettes';
import { colors, displayColors, keyColors } from '@/theme/colors';
import { typeStyles } from '@/theme/typeStyles';

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const COLOR_PAIRS = [
  ...Object.entries(casePalettes).flatMap(([name, { text, base, dark, accent, accentSurface }]) => [
    [`text on the ${name} case`, text, base],
    [`text on the shaded ${name} case`, text, dark],
    [`the ${name} accent`, accent, accentSurface],
  ]),
  ...Object.entries(keyColors).flatMap(([name, { label, top, bottom }]) => [
    [`the top of a ${name} key`, label, top],
    [`the bottom of a ${name} key`, label, bottom],
  ]),
  ...Object.entries(typeStyles).map(([name, { color }]) => [`a ${name} chip`, colors.textPrimary, color]),
  ['unspoken words', displayColors.unspoken, displayColors.bottom],
  ['secondary text', colors.textSecondary, colors.background],
];

it.each(COLOR_PAIRS)('gives %s a contrast of at least 4.5', (_description, foreground, background) => {
  const [darker, lighter] = [getLuminance(foreground), getLuminance(background)].sort((left, right) => left - right);

  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});

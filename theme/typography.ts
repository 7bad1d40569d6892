import { StyleSheet } from 'react-native';

/** One family per weight: Android does not select a bundled weight from `fontWeight`. */
export const fontFamilies = {
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  mono: 'SpaceMono_700Bold',
  pixel: 'Silkscreen_400Regular',
  pixelBold: 'Silkscreen_700Bold',
} as const;

/** The largest system font scale that fixed-size parts such as keys and chips follow. */
export const MAX_FONT_SCALE = 1.3;

export const textVariants = StyleSheet.create({
  headline: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fontFamilies.extraBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  smallLabel: { fontFamily: fontFamilies.extraBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  largeNumber: { fontFamily: fontFamilies.mono, fontSize: 22, lineHeight: 28 },
  number: { fontFamily: fontFamilies.mono, fontSize: 15, lineHeight: 20 },
  smallNumber: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18 },
  displayCaption: { fontFamily: fontFamilies.pixel, fontSize: 12, lineHeight: 16 },
  wordmark: { fontFamily: fontFamilies.pixelBold, fontSize: 26, lineHeight: 34 },
});

export type TextVariant = keyof typeof textVariants;

import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextProps, type TextStyle } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { colors } from '@/theme/colors';
import { textVariants, type TextVariant } from '@/theme/typography';

interface AppTextProps extends Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Overrides `MAX_FONT_SCALE`. */
  maxFontScale?: number;
}

/**
 * The scale is applied here because Android limits a scaled font size but not its line height. Text that shrinks to
 * fit gets no line height, since iOS can round its frame to just under one line and then finds no size that fits.
 */
function getScaledStyle(style: StyleProp<TextStyle>, scale: number, isFitted: boolean): TextStyle {
  const { fontSize = 0, lineHeight = 0, ...otherStyle } = StyleSheet.flatten(style);
  return { ...otherStyle, fontSize: fontSize * scale, [isFitted ? 'minHeight' : 'lineHeight']: lineHeight * scale };
}

export function AppText({
  variant = 'body',
  color = colors.textPrimary,
  align,
  maxFontScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const scale = useFontScale(maxFontScale);
  const isFitted = textProps.adjustsFontSizeToFit ?? false;
  const baseStyle = [textVariants[variant], { color, textAlign: align }, style];
  return (
    <Text
      allowFontScaling={false}
      style={scale === 1 && !isFitted ? baseStyle : getScaledStyle(baseStyle, scale, isFitted)}
      {...textProps}
    />
  );
}

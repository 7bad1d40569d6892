import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable, type HapticPressableProps } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { keyColors, shadows, type KeyTone } from '@/theme/colors';
import { KEY_EDGE_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import type { IconName } from '@/types/icon';

interface KeyProps extends Omit<HapticPressableProps, 'children' | 'pressedStyle'> {
  tone?: KeyTone;
  text?: string;
  textVariant?: TextVariant;
  icon?: IconName;
  iconSize?: number;
  /** Puts the icon above the text. */
  isStacked?: boolean;
  /** Overrides corner radii, as on the two halves of a rocker. */
  cornerStyle?: ViewStyle;
}

/** A raised key that sinks by its edge when pressed. Size it through `style`. */
export function Key({
  tone = 'light',
  text,
  textVariant = 'heading',
  icon,
  isStacked = false,
  iconSize = isStacked ? 20 : 24,
  cornerStyle,
  style,
  ...pressableProps
}: KeyProps): ReactElement {
  const { top, bottom, edge, label } = keyColors[tone];
  return (
    <HapticPressable
      style={[styles.key, pressableProps.disabled && styles.disabled, style]}
      pressedStyle={null}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge }, cornerStyle]} />
          <LinearGradient
            colors={[top, bottom]}
            style={[styles.face, isStacked && styles.stackedFace, cornerStyle, pressed && styles.pressedFace]}
          >
            <View style={[styles.gloss, cornerStyle]} />
            {icon && <Icon name={icon} size={iconSize} color={label} />}
            {text !== undefined && (
              <AppText variant={textVariant} color={label} align="center" numberOfLines={2} style={styles.text}>
                {text}
              </AppText>
            )}
          </LinearGradient>
        </>
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  key: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingBottom: KEY_EDGE_HEIGHT },
  disabled: { opacity: 0.55 },
  edge: { ...StyleSheet.absoluteFill, top: KEY_EDGE_HEIGHT, borderRadius: radii.key },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.key,
  },
  stackedFace: { flexDirection: 'column', gap: 0 },
  pressedFace: { transform: [{ translateY: KEY_EDGE_HEIGHT }] },
  gloss: { ...StyleSheet.absoluteFill, borderRadius: radii.key, boxShadow: shadows.topEdge },
  text: { flexShrink: 1 },
});

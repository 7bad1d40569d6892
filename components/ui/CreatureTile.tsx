import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable, type HapticPressableProps } from '@/components/ui/HapticPressable';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { getCreatureTint } from '@/theme/typeStyles';
import type { Creature } from '@/types/creature';

interface CreatureTileProps extends Omit<HapticPressableProps, 'children'> {
  creature: Creature;
  numberText?: string;
  /** The sprite, and any badge over it. */
  children: ReactNode;
}

/** A grid cell on the creature's type tint, with its number above and its name below. */
export function CreatureTile({
  creature,
  numberText,
  children,
  style,
  ...pressableProps
}: CreatureTileProps): ReactElement {
  const language = useLanguage();
  return (
    <HapticPressable style={[styles.tile, { backgroundColor: getCreatureTint(creature) }, style]} {...pressableProps}>
      {numberText !== undefined && (
        <AppText variant="smallNumber" color={colors.textMuted} style={styles.number}>
          {numberText}
        </AppText>
      )}
      {children}
      <AppText variant="smallLabel" align="center" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
        {creature.names[language]}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.card - 2,
  },
  number: { alignSelf: 'flex-start', paddingLeft: spacing.xs + 2 },
});

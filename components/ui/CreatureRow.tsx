import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Sprite } from '@/components/ui/Sprite';
import { TypeChip } from '@/components/ui/TypeChip';
import { formatEntryNumber } from '@/domain/entryNumber';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { getCreatureTint } from '@/theme/typeStyles';
import type { Creature } from '@/types/creature';

interface CreatureRowProps {
  creature: Creature;
  onPress: (creatureId: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** A list row with the sprite, name, number and types. */
export function CreatureRow({ creature, onPress, style }: CreatureRowProps): ReactElement {
  const name = creature.names[useLanguage()];
  return (
    <HapticPressable accessibilityLabel={name} onPress={() => onPress(creature.id)} style={[styles.row, style]}>
      <View style={[styles.spriteFrame, { backgroundColor: getCreatureTint(creature) }]}>
        <Sprite creatureId={creature.id} size={48} />
      </View>
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={1}>
          {name}
        </AppText>
        <View style={styles.types}>
          {creature.types.map((type) => (
            <TypeChip key={type} type={type} />
          ))}
        </View>
      </View>
      <AppText variant="smallNumber" color={colors.textSecondary} style={styles.number}>
        {formatEntryNumber(creature.id)}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spriteFrame: { padding: spacing.xs, borderRadius: radii.display },
  details: { flex: 1, gap: 2 },
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  number: { alignSelf: 'flex-start', paddingTop: spacing.xs, paddingRight: spacing.xs },
});

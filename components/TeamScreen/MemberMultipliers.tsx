import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sprite } from '@/components/ui/Sprite';
import { getDamageMultiplier } from '@/domain/matchups';
import { useLanguage } from '@/hooks/useSettings';
import { radii, spacing } from '@/theme/metrics';
import { getMultiplierStyle } from '@/theme/multiplierStyles';
import type { Creature, CreatureType } from '@/types/creature';

interface MemberMultipliersProps {
  attackingType: CreatureType;
  members: Creature[];
}

export function MemberMultipliers({ attackingType, members }: MemberMultipliersProps): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.members}>
      {members.map(({ id, names, types }, index) => {
        const { text, color, fillColor } = getMultiplierStyle(getDamageMultiplier(attackingType, types));
        return (
          <View
            key={index}
            accessible
            role="img"
            accessibilityLabel={`${names[language]}, ${text}`}
            style={styles.member}
          >
            <Sprite creatureId={id} size={38} />
            <View style={[styles.multiplier, { backgroundColor: fillColor }]}>
              <AppText variant="label" color={color} align="center">
                {text}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  members: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.sm + 2 },
  member: { flex: 1, maxWidth: 64, alignItems: 'center', gap: spacing.xs },
  multiplier: { alignSelf: 'stretch', paddingVertical: 2, borderRadius: radii.pill },
});

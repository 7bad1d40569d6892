import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberTile } from '@/components/TeamScreen/MemberTile';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import type { Team } from '@/types/collection';

interface TeamSlotsProps {
  team: Team;
  onEdit: (slot: number) => void;
  onRemove: (slot: number) => void;
}

export function TeamSlots({ team, onEdit, onRemove }: TeamSlotsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {team.map((creatureId, index) => {
        const slot = index + 1;
        return (
          <View key={slot} style={styles.slot}>
            {creatureId === null ? (
              <HapticPressable
                accessibilityLabel={t('collection.team.addLabel', { slot })}
                onPress={() => onEdit(slot)}
                style={styles.emptyTile}
              >
                <Icon name="plus-circle" size={32} color={colors.textSecondary} />
                <AppText variant="smallLabel" color={colors.textSecondary}>
                  {t('collection.team.add')}
                </AppText>
              </HapticPressable>
            ) : (
              <MemberTile
                slot={slot}
                creatureId={creatureId}
                onReplace={() => onEdit(slot)}
                onRemove={() => onRemove(slot)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: { flexBasis: '30%', flexGrow: 1, minHeight: 112 },
  emptyTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card - 2,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { CreatureTile } from '@/components/ui/CreatureTile';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Sprite } from '@/components/ui/Sprite';
import { useOpenEntryOnLongPress } from '@/hooks/useOpenEntryOnLongPress';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

interface MemberTileProps {
  slot: number;
  creatureId: number;
  onReplace: () => void;
  onRemove: () => void;
}

export function MemberTile({ slot, creatureId, onReplace, onRemove }: MemberTileProps): ReactElement {
  const { t } = useTranslation();
  const longPressProps = useOpenEntryOnLongPress(creatureId);
  const creature = getCreature(creatureId);
  const labelValues = { slot, name: creature.names[useLanguage()] };
  return (
    <>
      <CreatureTile
        creature={creature}
        accessibilityLabel={t('collection.team.replaceLabel', labelValues)}
        onPress={onReplace}
        style={styles.tile}
        {...longPressProps}
      >
        <Sprite creatureId={creatureId} size={74} />
      </CreatureTile>
      <HapticPressable
        accessibilityLabel={t('collection.team.removeLabel', labelValues)}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={14} color={colors.textMuted} />
        </View>
      </HapticPressable>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-end' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeDisc: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.surface },
});

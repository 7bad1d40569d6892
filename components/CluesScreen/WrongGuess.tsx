import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { Icon } from '@/components/ui/Icon';
import { Sprite } from '@/components/ui/Sprite';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

/** A crossed-out picture, which a child who cannot read also understands. */
export function WrongGuess({ creatureId }: { creatureId: number }): ReactElement {
  const { t } = useTranslation();
  const name = getCreature(creatureId).names[useLanguage()];
  return (
    <View accessible role="img" accessibilityLabel={t('games.wrongGuess', { name })} style={styles.tile}>
      <Sprite creatureId={creatureId} size={28} />
      <View style={styles.cross}>
        <Icon name="close-thick" size={11} color={colors.textInverse} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: 2,
    borderWidth: 1.5,
    borderColor: colors.danger,
    borderRadius: radii.key - 2,
    backgroundColor: colors.dangerSurface,
  },
  cross: {
    position: 'absolute',
    top: -7,
    right: -4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});

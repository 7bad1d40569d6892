import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { Card } from '@/components/ui/Card';
import { CreatureRow } from '@/components/ui/CreatureRow';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useOpenEntry } from '@/hooks/useNavigationActions';
import { useLanguage } from '@/hooks/useSettings';
import { removeFavourite } from '@/redux/collection/thunks';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

export function FavouriteRow({ creatureId }: { creatureId: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const openEntry = useOpenEntry();
  const creature = getCreature(creatureId);
  return (
    <Card style={styles.card}>
      <CreatureRow creature={creature} onPress={openEntry} style={styles.entry} />
      <IconButton
        icon="heart"
        color={colors.favourite}
        accessibilityLabel={t('collection.favourites.removeLabel', { name: creature.names[language] })}
        onPress={() => void dispatch(removeFavourite(creatureId))}
        style={styles.heart}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: spacing.xs, padding: 0 },
  entry: { flexGrow: 1, padding: spacing.sm + 2 },
  heart: { position: 'absolute', right: spacing.sm, bottom: 2 },
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreatureTile } from '@/components/ui/CreatureTile';
import { SheetGrid } from '@/components/ui/SheetGrid';
import { Sprite } from '@/components/ui/Sprite';
import { formatEntryNumber } from '@/domain/entryNumber';
import { useGridColumnCount } from '@/hooks/useGridColumnCount';
import { useOpenEntry } from '@/hooks/useNavigationActions';
import { useLanguage } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';
import type { Creature } from '@/types/creature';

const MIN_TILE_WIDTH = 108;
const SPRITE_SIZE = 72;

export const BrowseGrid = memo(function BrowseGrid({ creatures }: { creatures: Creature[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openEntry = useOpenEntry();
  const columnCount = useGridColumnCount(MIN_TILE_WIDTH);

  return (
    <SheetGrid
      isFiltered
      data={creatures}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <CreatureTile
          creature={item}
          numberText={formatEntryNumber(item.id)}
          accessibilityLabel={t('dex.entryLabel', { number: item.id, name: item.names[language] })}
          onPress={() => openEntry(item.id)}
          style={styles.tile}
        >
          <Sprite creatureId={item.id} size={SPRITE_SIZE} />
        </CreatureTile>
      )}
    />
  );
});

const styles = StyleSheet.create({
  tile: { margin: spacing.xs },
});

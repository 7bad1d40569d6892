import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteRow } from '@/components/FavouritesScreen/FavouriteRow';
import { PlusGate } from '@/components/PlusScreen/PlusGate';
import { CreaturePicker } from '@/components/ui/CreaturePicker';
import { IconButton } from '@/components/ui/IconButton';
import { SheetEmptyState } from '@/components/ui/SheetEmptyState';
import { SheetGrid } from '@/components/ui/SheetGrid';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { selectFavouriteIds } from '@/redux/collection/slice';
import { addFavourite } from '@/redux/collection/thunks';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isSideBySide } = useDeviceLayout();
  const favouriteIds = useAppSelector(selectFavouriteIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasFavourites = favouriteIds.length > 0;
  const addText = t('collection.favourites.add');

  function handleSelect(creatureId: number): void {
    setIsPickerOpen(false);
    void dispatch(addFavourite(creatureId));
  }

  const addButton = <IconButton icon="plus" accessibilityLabel={addText} onPress={() => setIsPickerOpen(true)} />;

  return (
    <PlusGate feature="favourites" title={t('menu.favourites')}>
      <SheetScreen title={t('menu.favourites')} actions={hasFavourites && addButton}>
        {hasFavourites ? (
          <SheetGrid
            data={favouriteIds}
            numColumns={isSideBySide ? 2 : 1}
            renderItem={({ item }) => <FavouriteRow creatureId={item} />}
          />
        ) : (
          <SheetEmptyState
            picture="heart"
            title={t('collection.favourites.emptyTitle')}
            message={t('collection.favourites.emptyMessage')}
            action={{ text: addText, onPress: () => setIsPickerOpen(true) }}
          />
        )}
      </SheetScreen>
      {isPickerOpen && (
        <CreaturePicker title={addText} onSelect={handleSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </PlusGate>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatchGrid } from '@/components/DexGridScreen/CatchGrid';
import { DexProgress } from '@/components/DexGridScreen/DexProgress';
import { MarkAllButton } from '@/components/DexGridScreen/MarkAllButton';
import { NoEntries } from '@/components/DexGridScreen/NoEntries';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SearchSheetScreen } from '@/components/ui/SearchSheetScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CATCH_FILTERS } from '@/domain/dexEntries';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { NO_CRITERIA, useDexEntries } from '@/hooks/useDexEntries';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLanguage } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';
import type { RegionalDex } from '@/types/creature';

/** In a shorter window, the keyboard and the controls together leave no room for search results. */
const MIN_HEIGHT_FOR_KEYBOARD_AND_CONTROLS = 720;

/** Does not subscribe to catches: each cell and the progress do, so a toggle renders only those two. */
export function DexChecklist({ dex }: { dex: RegionalDex }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { criteria, entries, changeCriteria } = useDexEntries(dex);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { height } = useDeviceLayout();
  const hasControls = !useIsKeyboardVisible() || height >= MIN_HEIGHT_FOR_KEYBOARD_AND_CONTROLS;

  function handleSearchToggle(): void {
    if (criteria.query !== '') changeCriteria({ query: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  const actions = (
    <>
      <MarkAllButton dex={dex} entries={entries} />
      <IconButton
        icon={isSearchOpen ? 'close' : 'magnify'}
        accessibilityLabel={t(isSearchOpen ? 'collection.grid.closeSearch' : 'search.title')}
        onPress={handleSearchToggle}
      />
    </>
  );
  const field = (
    <SearchField
      autoFocus
      label={t('search.placeholder')}
      value={criteria.query}
      onChangeText={(query) => changeCriteria({ query })}
    />
  );
  const filters = (
    <SegmentedControl
      accessibilityLabel={t('collection.grid.filter')}
      segments={CATCH_FILTERS.map((value) => ({ value, label: t(`collection.grid.filters.${value}`) }))}
      selectedValue={criteria.filter}
      onSelect={(filter) => changeCriteria({ filter })}
    />
  );

  return (
    <SearchSheetScreen title={dex.name[language]} actions={actions} searchField={isSearchOpen ? field : null}>
      <View style={styles.controls}>
        {hasControls && <ColumnPair first={<DexProgress dex={dex} />} second={filters} />}
      </View>
      {entries.length > 0 ? (
        <CatchGrid dexId={dex.id} entries={entries} />
      ) : (
        <NoEntries criteria={criteria} onShowAll={() => changeCriteria(NO_CRITERIA)} />
      )}
    </SearchSheetScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.edge, paddingTop: spacing.md, paddingBottom: spacing.xs },
});

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filterCreatures, NO_FILTERS, type BrowseFilters } from '@/catalog/browse';
import { BrowseGrid } from '@/components/BrowseScreen/BrowseGrid';
import { FilterBar } from '@/components/BrowseScreen/FilterBar';
import { SearchField } from '@/components/ui/SearchField';
import { SearchSheetScreen } from '@/components/ui/SearchSheetScreen';
import { SheetEmptyState } from '@/components/ui/SheetEmptyState';

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const creatures = useMemo(() => filterCreatures(filters), [filters]);

  function handleFiltersChange(changes: Partial<BrowseFilters>): void {
    setFilters({ ...filters, ...changes });
  }

  const field = (
    <SearchField
      label={t('search.placeholder')}
      value={filters.query}
      onChangeText={(query) => handleFiltersChange({ query })}
    />
  );

  return (
    <SearchSheetScreen title={t('menu.browse')} searchField={field}>
      <FilterBar filters={filters} resultCount={creatures.length} onChange={handleFiltersChange} />
      {creatures.length > 0 ? (
        <BrowseGrid creatures={creatures} />
      ) : (
        <SheetEmptyState
          picture="magnify-close"
          title={t('search.noMatchTitle')}
          message={t('browse.emptyMessage')}
          action={{ text: t('browse.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
        />
      )}
    </SearchSheetScreen>
  );
}

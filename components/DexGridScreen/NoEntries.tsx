import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetEmptyState } from '@/components/ui/SheetEmptyState';
import type { DexCriteria } from '@/domain/dexEntries';

const PICTURES = { search: 'magnify-close', missing: 'party-popper', caught: 'gesture-tap' } as const;

interface NoEntriesProps {
  criteria: DexCriteria;
  onShowAll: () => void;
}

export function NoEntries({ criteria: { filter, query }, onShowAll }: NoEntriesProps): ReactElement {
  const { t } = useTranslation();
  const cause = filter === 'all' || query.trim() !== '' ? 'search' : filter;
  return (
    <SheetEmptyState
      picture={PICTURES[cause]}
      title={t(`collection.grid.empty.${cause}.title`)}
      message={t(`collection.grid.empty.${cause}.message`)}
      action={{ text: t('collection.grid.showAll'), onPress: onShowAll }}
    />
  );
}

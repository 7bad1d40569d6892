import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cardStyles } from '@/components/ui/Card';
import { CreatureRow } from '@/components/ui/CreatureRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useGridContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';
import type { Creature } from '@/types/creature';

interface SearchResultsProps {
  /** Null before anything is typed. */
  results: Creature[] | null;
  onSelect: (creatureId: number) => void;
}

export const SearchResults = memo(function SearchResults({ results, onSelect }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { isSideBySide } = useDeviceLayout();
  const contentStyle = useGridContentStyle(spacing.xs);

  if (results === null || results.length === 0) {
    return (
      <SheetScrollView>
        {results === null ? (
          <EmptyState picture="magnify" title={t('search.promptTitle')} message={t('search.promptMessage')} />
        ) : (
          <EmptyState picture="magnify-close" title={t('search.noMatchTitle')} message={t('search.noMatchMessage')} />
        )}
      </SheetScrollView>
    );
  }
  return (
    <FlashList
      data={results}
      numColumns={isSideBySide ? 2 : 1}
      renderItem={({ item }) => (
        <CreatureRow creature={item} onPress={onSelect} style={[cardStyles.card, styles.row]} />
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  );
});

const styles = StyleSheet.create({
  row: { margin: spacing.xs, padding: spacing.sm },
});

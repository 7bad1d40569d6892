import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/Card';
import { CreatureRow } from '@/components/ui/CreatureRow';
import { SheetEmptyState } from '@/components/ui/SheetEmptyState';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useGridContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';
import type { Creature } from '@/types/creature';

interface SearchResultsProps {
  /** Null before anything is typed. */
  results: Creature[] | null;
  onSelect: (creatureId: number) => void;
}

/** About as many rows as fit above a phone's keyboard. */
const INITIAL_ROW_COUNT = 6;
const ROWS_PER_BATCH = 3;

export const SearchResults = memo(function SearchResults({ results, onSelect }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { isSideBySide } = useDeviceLayout();
  const contentStyle = useGridContentStyle(spacing.xs);

  if (results === null || results.length === 0) {
    return results === null ? (
      <SheetEmptyState picture="magnify" title={t('search.promptTitle')} message={t('search.promptMessage')} />
    ) : (
      <SheetEmptyState picture="magnify-close" title={t('search.noMatchTitle')} message={t('search.noMatchMessage')} />
    );
  }
  const columnCount = isSideBySide ? 2 : 1;
  const rowStyle = [cardStyles.card, styles.row];
  return (
    // FlashList lays out a whole screen of rows synchronously; FlatList spreads them between keystrokes.
    <FlatList
      key={columnCount}
      data={results}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%` }}>
          <CreatureRow creature={item} onPress={onSelect} style={rowStyle} />
        </View>
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
});

const styles = StyleSheet.create({
  row: { margin: spacing.xs, padding: spacing.sm },
});

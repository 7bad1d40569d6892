import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CatchCell } from '@/components/DexGridScreen/CatchCell';
import { AppText } from '@/components/ui/AppText';
import { SheetGrid } from '@/components/ui/SheetGrid';
import { useGridColumnCount } from '@/hooks/useGridColumnCount';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { RegionalDexEntry } from '@/types/creature';
import { createFrameQueue } from '@/utils/frameQueue';

const MIN_CELL_WIDTH = 92;
const CELL_UPDATES_PER_FRAME = 4;

export function CatchGrid({ dexId, entries }: { dexId: number; entries: readonly RegionalDexEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [enqueueUpdate] = useState(() => createFrameQueue(CELL_UPDATES_PER_FRAME));
  const hint = (
    <AppText variant="caption" color={colors.textSecondary} align="center" style={styles.hint}>
      {t('collection.grid.hint')}
    </AppText>
  );
  return (
    <SheetGrid
      isFiltered
      data={entries}
      numColumns={useGridColumnCount(MIN_CELL_WIDTH)}
      ListHeaderComponent={hint}
      renderItem={({ item }) => <CatchCell dexId={dexId} entry={item} enqueueUpdate={enqueueUpdate} />}
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginVertical: spacing.xs },
});

import type { ReactElement } from 'react';

import { IncrementalList, type IncrementalListProps } from '@/components/ui/IncrementalList';
import { useGridContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';

interface SheetGridProps<Item> extends IncrementalListProps<Item> {
  /** The margin that each cell sets on itself. */
  cellMargin?: number;
}

/** A virtualised list or grid that fills a `SheetScreen`. A filtered one has its filter bar in place of top padding. */
export function SheetGrid<Item>({ cellMargin = spacing.xs, ...listProps }: SheetGridProps<Item>): ReactElement {
  const contentStyle = useGridContentStyle(cellMargin);
  return (
    <IncrementalList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listProps.isFiltered ? { ...contentStyle, paddingTop: 0 } : contentStyle}
      {...listProps}
    />
  );
}

import { useRef, type ReactElement } from 'react';

import { IncrementalList, type IncrementalListProps, type IncrementalListRef } from '@/components/ui/IncrementalList';
import { useGridContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';

interface SheetGridProps<Item> extends IncrementalListProps<Item> {
  /** The margin that each cell sets on itself. */
  cellMargin?: number;
}

/** A virtualised list or grid that fills a `SheetScreen`. A filtered one has its filter bar in place of top padding. */
export function SheetGrid<Item>({ cellMargin = spacing.xs, ...listProps }: SheetGridProps<Item>): ReactElement {
  const contentStyle = useGridContentStyle(cellMargin);
  const listRef = useRef<IncrementalListRef>(null);
  return (
    // With another column count the same scroll offset shows other items, so a new list starts at the same item.
    <IncrementalList
      key={listProps.numColumns}
      ref={listRef}
      getInitialIndex={() => listRef.current?.getFirstVisibleIndex() ?? 0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listProps.isFiltered ? { ...contentStyle, paddingTop: 0 } : contentStyle}
      {...listProps}
    />
  );
}

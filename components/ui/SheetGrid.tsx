import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { useGridContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';

interface SheetGridProps<Item> extends FlashListProps<Item> {
  /** The margin that each cell sets on itself. */
  cellMargin?: number;
  /** For a grid under a filter bar: it has no top padding, and returns to the top when `data` changes. */
  isFiltered?: boolean;
}

/** A virtualised list or grid that fills a `SheetScreen`. */
export function SheetGrid<Item>({
  cellMargin = spacing.xs,
  isFiltered = false,
  ...listProps
}: SheetGridProps<Item>): ReactElement {
  const contentStyle = useGridContentStyle(cellMargin);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    if (isFiltered) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFiltered, listProps.data]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={isFiltered ? { ...contentStyle, paddingTop: 0 } : contentStyle}
      {...listProps}
    />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';

import { useIncrementalData } from '@/hooks/useIncrementalData';

export type IncrementalListRef = Pick<FlashListRef<unknown>, 'getFirstVisibleIndex'>;

export interface IncrementalListProps<Item> extends FlashListProps<Item> {
  /** Its length must not change in a transition: FlashList applies it while rendering, and cannot undo that. */
  data: readonly Item[];
  /** Each new `data` is a new set of results, which is shown from the top. */
  isFiltered?: boolean;
  /** Returns the index to start at, and is called once. A list that starts scrolled mounts all visible cells at once. */
  getInitialIndex?: () => number;
  ref?: Ref<IncrementalListRef>;
}

const DRAW_DISTANCE = 250;
const MIN_BATCH_SIZE = 2;
const MAX_BATCH_SIZE = 4;

/** A FlashList that mounts a few cells per frame, where a plain one would mount all visible cells in one task. */
export function IncrementalList<Item>({
  data,
  isFiltered = false,
  numColumns = 1,
  getInitialIndex,
  ref,
  ...listProps
}: IncrementalListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({ getFirstVisibleIndex: () => listRef.current?.getFirstVisibleIndex() ?? 0 }));
  const [initialIndex] = useState(() => Math.min(getInitialIndex?.() ?? 0, data.length - 1));

  function isRenderWindowFull(): boolean {
    const list = listRef.current;
    // At the top of the list, FlashList draws both of its buffers below the viewport.
    return (
      list !== null && list.getChildContainerDimensions().height >= list.getWindowSize().height + 2 * DRAW_DISTANCE
    );
  }

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const mountedData = useIncrementalData(data, {
    batchSize: Math.min(Math.max(numColumns, MIN_BATCH_SIZE), MAX_BATCH_SIZE),
    isInitiallyComplete: initialIndex > 0,
    isSaturated: isRenderWindowFull,
    onRestart: isFiltered ? scrollToTop : undefined,
  });

  return (
    <FlashList
      ref={listRef}
      data={mountedData}
      numColumns={numColumns}
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      {...listProps}
    />
  );
}

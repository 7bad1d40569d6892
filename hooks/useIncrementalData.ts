import { useEffect, useEffectEvent, useState } from 'react';

interface IncrementalDataOptions {
  batchSize: number;
  /** Returns all of the initial `data` from the first render. */
  isInitiallyComplete?: boolean;
  /** Called before each batch. When it returns true, all remaining items are added at once. */
  isSaturated?: () => boolean;
  /** If set, new `data` starts again from its first batch on the next frame, and this is called first. */
  onRestart?: () => void;
}

/** The first batch is one item, because its frame also evaluates the cell's module and runs the first layout. */
function getNextLimit(limit: number, batchSize: number): number {
  return limit === 0 ? 1 : (Math.floor(limit / batchSize) + 1) * batchSize;
}

/** Returns a prefix of `data` that starts empty and grows by `batchSize` items per frame, until it is `data` itself. */
export function useIncrementalData<Item>(
  data: readonly Item[],
  { batchSize, isInitiallyComplete = false, isSaturated, onRestart }: IncrementalDataOptions,
): readonly Item[] {
  const [progress, setProgress] = useState({ items: data, limit: isInitiallyComplete ? Infinity : 0 });
  const { limit } = progress;
  const items = onRestart ? progress.items : data;
  const isComplete = items === data && limit === Infinity;

  const addBatch = useEffectEvent(() => {
    if (items !== data) {
      onRestart?.();
      setProgress({ items: data, limit: batchSize });
    } else {
      const nextLimit = getNextLimit(limit, batchSize);
      setProgress({ items, limit: nextLimit >= items.length || isSaturated?.() ? Infinity : nextLimit });
    }
  });

  useEffect(() => {
    if (isComplete) return;
    const frameId = requestAnimationFrame(() => addBatch());
    return () => cancelAnimationFrame(frameId);
  }, [isComplete, progress]);

  return limit >= items.length ? items : items.slice(0, limit);
}

import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { DexDevice } from '@/components/DexScreen/DexDevice';
import { EntryNarration } from '@/components/DexScreen/EntryNarration';

/** The lid preloads this screen, so it powers on when it first gets focus and not when it mounts. */
export function DexScreen({ hasBackKey }: { hasBackKey: boolean }): ReactElement {
  const isFocused = useIsFocused();
  const [hasHadFocus, setHasHadFocus] = useState(isFocused);
  if (isFocused && !hasHadFocus) setHasHadFocus(true);
  const isPowered = useDeferredValue(hasHadFocus);
  return (
    <>
      <DexDevice isPowered={isPowered} hasBackKey={hasBackKey} />
      {isPowered && <EntryNarration />}
    </>
  );
}

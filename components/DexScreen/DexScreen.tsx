import type { ReactElement } from 'react';

import { DexDevice } from '@/components/DexScreen/DexDevice';
import { EntryNarration } from '@/components/DexScreen/EntryNarration';

export function DexScreen({ hasBackKey }: { hasBackKey: boolean }): ReactElement {
  return (
    <>
      <DexDevice isPowered hasBackKey={hasBackKey} />
      <EntryNarration />
    </>
  );
}

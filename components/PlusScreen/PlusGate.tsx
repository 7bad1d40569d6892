import type { ReactElement, ReactNode } from 'react';

import { UnlockPanel } from '@/components/PlusScreen/UnlockPanel';
import { UnlockPrompt, type PlusFeature } from '@/components/PlusScreen/UnlockPrompt';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useHasPlus } from '@/hooks/usePlus';

interface PlusGateProps {
  feature: PlusFeature;
  /** The title of the locked screen. Omit it to lock a panel inside another screen. */
  title?: string;
  children: ReactNode;
}

/** Renders paid content, or the unlock prompt in its position. */
export function PlusGate({ feature, title, children }: PlusGateProps): ReactElement {
  if (useHasPlus()) return <>{children}</>;
  if (title === undefined) return <UnlockPanel feature={feature} />;
  return (
    <SheetScreen title={title}>
      <UnlockPrompt feature={feature} />
    </SheetScreen>
  );
}

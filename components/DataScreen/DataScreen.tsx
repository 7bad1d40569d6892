import { useState, type ReactElement } from 'react';

import { FoldedLayout } from '@/components/DataScreen/FoldedLayout';
import { PhoneLayout } from '@/components/DataScreen/PhoneLayout';
import { getAdjacentId } from '@/domain/entryNumber';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useCurrentCreature } from '@/hooks/useSettings';
import { entrySelected } from '@/redux/dex/slice';

export function DataScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const creature = useCurrentCreature();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const Layout = useDeviceLayout().isFolded ? FoldedLayout : PhoneLayout;

  function handleStep(step: 1 | -1): void {
    dispatch(entrySelected(getAdjacentId(creature.id, step)));
  }

  return <Layout creature={creature} onStep={handleStep} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />;
}

import { createContext, useMemo } from 'react';

import { getDeviceLayout, type DeviceLayout, type Size } from '@/domain/deviceLayout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { selectFold } from '@/redux/fold/slice';

/** The measured size of the root view. Window dimensions can be stale after unfolding. */
export const RootSizeContext = createContext<Size | null>(null);

export function useDeviceLayout(): DeviceLayout {
  const size = useRequiredContext(RootSizeContext, 'RootSizeContext');
  const fold = useAppSelector(selectFold);
  return useMemo(() => getDeviceLayout(size, fold), [size, fold]);
}

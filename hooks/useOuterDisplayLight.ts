import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Lights the outer display of a dual-screen phone while `isLit`. */
export function useOuterDisplayLight(isLit: boolean): void {
  const { foldSensor } = useServices();
  useEffect(() => {
    if (!isLit) return;
    foldSensor.setOuterDisplayLit(true);
    return () => foldSensor.setOuterDisplayLit(false);
  }, [foldSensor, isLit]);
}

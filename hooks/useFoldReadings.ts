import { useLayoutEffect } from 'react';

import { applyFoldReading } from '@/redux/fold/slice';
import type { AppStore } from '@/redux/store';
import type { Services } from '@/services/services';

/** Feeds the fold slice from the sensor, for every screen including the error screens. */
export function useFoldReadings(store: AppStore, foldSensor: Services['foldSensor']): void {
  useLayoutEffect(() => {
    store.dispatch(applyFoldReading(foldSensor.getReading()));
    return foldSensor.subscribe((reading) => store.dispatch(applyFoldReading(reading)));
  }, [foldSensor, store]);
}

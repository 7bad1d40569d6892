import type { ReactElement } from 'react';

import { CreatureLocations } from '@/components/DataScreen/CreatureLocations';
import { PlusGate } from '@/components/PlusScreen/PlusGate';

export function LocationsTab(): ReactElement {
  return (
    <PlusGate feature="encounters">
      <CreatureLocations />
    </PlusGate>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DataScreen } from '@/components/DataScreen/DataScreen';
import { useEntryParameter } from '@/hooks/useEntryParameter';

export default function DataRoute(): ReactElement {
  useEntryParameter(useLocalSearchParams().id);
  return <DataScreen />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DexGridScreen } from '@/components/DexGridScreen/DexGridScreen';

export default function DexGridRoute(): ReactElement {
  const { dexId } = useLocalSearchParams<{ dexId: string }>();
  return <DexGridScreen dexId={Number(dexId)} />;
}

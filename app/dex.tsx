import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DexScreen } from '@/components/DexScreen/DexScreen';
import { useEntryParameter } from '@/hooks/useEntryParameter';

export default function DexRoute(): ReactElement {
  const { id, from } = useLocalSearchParams();
  useEntryParameter(id);
  return <DexScreen hasBackKey={from === 'list'} />;
}

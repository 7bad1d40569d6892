import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectCaughtCount } from '@/redux/collection/selectors';
import type { RegionalDex } from '@/types/creature';

interface DexProgress {
  fraction: number;
  /** As in "97/151". */
  text: string;
  accessibilityLabel: string;
}

export function useDexProgress(dex: RegionalDex): DexProgress {
  const { t } = useTranslation();
  const amount = useAppSelector((state) => selectCaughtCount(state, dex.id));
  const total = dex.entries.length;
  return {
    fraction: amount / total,
    text: `${amount}/${total}`,
    accessibilityLabel: t('collection.tracker.progress', { amount, total }),
  };
}

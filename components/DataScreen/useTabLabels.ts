import { useTranslation } from 'react-i18next';

import { DATA_TABS } from '@/components/DataScreen/tabs';
import { useLockedLabel } from '@/hooks/useLockedLabel';
import { useHasPlus } from '@/hooks/usePlus';
import type { IconName } from '@/types/icon';

interface TabLabel {
  text: string;
  accessibilityLabel: string;
  icon: IconName;
  isLocked: boolean;
}

export function useTabLabels(): TabLabel[] {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const getLockedLabel = useLockedLabel();
  return DATA_TABS.map(({ name, icon, needsPlus = false }) => {
    const text = t(`data.tabs.${name}`);
    const isLocked = needsPlus && !hasPlus;
    return { text, accessibilityLabel: getLockedLabel(text, isLocked), icon: isLocked ? 'lock' : icon, isLocked };
  });
}

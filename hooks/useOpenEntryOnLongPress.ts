import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { useOpenEntry } from '@/hooks/useNavigationActions';

type LongPressProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  onLongPress: () => void;
};

/** Returns pressable props that open the entry on a long press, or from a screen reader's actions. */
export function useOpenEntryOnLongPress(creatureId: number): LongPressProps {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const handleOpen = (): void => openEntry(creatureId);
  return {
    onLongPress: handleOpen,
    accessibilityActions: [{ name: 'openEntry', label: t('collection.grid.openEntry') }],
    onAccessibilityAction: handleOpen,
  };
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { MenuSheet } from '@/components/DexScreen/MenuSheet';
import { Key } from '@/components/ui/Key';

export function MenuKey({ style }: { style: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Key tone="dark" icon="menu" accessibilityLabel={t('menu.title')} onPress={() => setIsOpen(true)} style={style} />
      {isOpen && <MenuSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

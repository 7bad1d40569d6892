import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlockPrompt } from '@/components/PlusScreen/UnlockPrompt';
import { SheetScreen } from '@/components/ui/SheetScreen';

export function PlusScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetScreen title={t('plus.title')}>
      <UnlockPrompt feature="tracker" />
    </SheetScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditSection } from '@/components/CreditsScreen/CreditSection';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { VersionLabel } from '@/components/ui/VersionLabel';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetScreen title={t('credits.title')}>
      <SheetScrollView>
        <ColumnPair
          first={
            <>
              <CreditSection icon="heart" topic="disclaimer" />
              <CreditSection icon="shield-lock" topic="privacy" />
              <CreditSection icon="database" topic="data" />
            </>
          }
          second={
            <>
              <CreditSection icon="pencil" topic="text" />
              <CreditSection icon="camera-iris" topic="model" />
              <CreditSection icon="format-font" topic="art" />
              <VersionLabel />
            </>
          }
        />
      </SheetScrollView>
    </SheetScreen>
  );
}

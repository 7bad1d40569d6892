import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/SettingsScreen/AccountCard';
import { CaseColorCard } from '@/components/SettingsScreen/CaseColorCard';
import { LocaleCard } from '@/components/SettingsScreen/LocaleCard';
import { VoiceCard } from '@/components/SettingsScreen/VoiceCard';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { VersionLabel } from '@/components/ui/VersionLabel';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetScreen title={t('menu.settings')}>
      <SheetScrollView>
        <ColumnPair
          first={
            <>
              <LocaleCard />
              <VoiceCard />
            </>
          }
          second={
            <>
              <CaseColorCard />
              <AccountCard />
              <VersionLabel />
            </>
          }
        />
      </SheetScrollView>
    </SheetScreen>
  );
}

import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { CasePaletteContext, LanguageContext } from '@/hooks/useSettings';
import { i18nByLanguage } from '@/i18n/setup';
import { selectActiveCaseColor } from '@/redux/settings/selectors';
import { selectLanguage } from '@/redux/settings/slice';
import { casePalettes } from '@/theme/casePalettes';

/**
 * Provides the language and the case colour. Each re-renders every mounted screen, so a change is deferred.
 * Mounting this before the settings have loaded would show the defaults for a frame.
 */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useDeferredValue(useAppSelector(selectLanguage));
  const palette = casePalettes[useDeferredValue(useAppSelector(selectActiveCaseColor))];
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18nByLanguage[language]}>
        <CasePaletteContext value={palette}>
          <StatusBar style={palette.statusBarStyle} />
          {children}
        </CasePaletteContext>
      </I18nextProvider>
    </LanguageContext>
  );
}

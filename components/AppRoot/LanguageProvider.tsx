import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { LanguageContext } from '@/hooks/useSettings';
import { i18nByLanguage } from '@/i18n/setup';
import { selectLanguage } from '@/redux/settings/slice';

/** A new language re-renders all text on every mounted screen, so it is applied in one interruptible render. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useDeferredValue(useAppSelector(selectLanguage));
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18nByLanguage[language]}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

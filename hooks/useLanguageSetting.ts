import { useLayoutEffect } from 'react';
import { getI18n } from 'react-i18next';

import { selectLanguage } from '@/redux/settings/slice';
import type { AppStore } from '@/redux/store';

/** Keeps i18next's default instance, which translates toasts and the error screens, on the language setting. */
export function useLanguageSetting(store: AppStore): void {
  useLayoutEffect(() => {
    function applyLanguage(): void {
      const language = selectLanguage(store.getState());
      if (getI18n().language !== language) void getI18n().changeLanguage(language);
    }
    applyLanguage();
    return store.subscribe(applyLanguage);
  }, [store]);
}

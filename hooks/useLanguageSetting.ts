import { useLayoutEffect } from 'react';
import { getI18n } from 'react-i18next';

import { selectLanguage } from '@/redux/settings/slice';
import type { AppStore } from '@/redux/store';

/** Keeps i18next on the language setting. It changes during the dispatch, so no render mixes two languages. */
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

import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { it } from 'date-fns/locale/it';

import type { Language } from '@/types/creature';

export const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, it };

/** Formats the ISO `timestamp` in the device's time zone, as in "3 Mar 2026". */
export function formatLocalizedDate(timestamp: string, language: Language): string {
  return format(new Date(timestamp), 'PP', { locale: DATE_LOCALES[language] });
}

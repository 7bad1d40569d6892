import { createContext, use } from 'react';

import { getCreature } from '@/catalog/creatures';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { selectCurrentCreatureId } from '@/redux/settings/slice';
import { casePalettes, type CasePalette } from '@/theme/casePalettes';
import type { Creature, Language } from '@/types/creature';
import { FREE_CASE_COLOR } from '@/types/settings';

export const LanguageContext = createContext<Language | null>(null);

/** The default applies while settings load and on the error screens, where it matches the splash screen. */
export const CasePaletteContext = createContext(casePalettes[FREE_CASE_COLOR]);

export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}

export function useCasePalette(): CasePalette {
  return use(CasePaletteContext);
}

export function useCurrentCreature(): Creature {
  return getCreature(useAppSelector(selectCurrentCreatureId));
}

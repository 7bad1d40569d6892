import { createContext } from 'react';

import { getCreature } from '@/catalog/creatures';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { selectActiveCaseColor } from '@/redux/settings/selectors';
import { selectCurrentCreatureId } from '@/redux/settings/slice';
import { casePalettes, type CasePalette } from '@/theme/casePalettes';
import type { Creature, Language } from '@/types/creature';

export const LanguageContext = createContext<Language | null>(null);

export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}

export function useCasePalette(): CasePalette {
  return casePalettes[useAppSelector(selectActiveCaseColor)];
}

export function useCurrentCreature(): Creature {
  return getCreature(useAppSelector(selectCurrentCreatureId));
}

import { getCreature } from '@/catalog/creatures';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveCaseColor } from '@/redux/settings/selectors';
import { selectCurrentCreatureId, selectLanguage } from '@/redux/settings/slice';
import { casePalettes, type CasePalette } from '@/theme/casePalettes';
import type { Creature, Language } from '@/types/creature';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}

export function useCasePalette(): CasePalette {
  return casePalettes[useAppSelector(selectActiveCaseColor)];
}

export function useCurrentCreature(): Creature {
  return getCreature(useAppSelector(selectCurrentCreatureId));
}

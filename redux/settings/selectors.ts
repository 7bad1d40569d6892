import { selectHasPlus } from '@/redux/entitlement/slice';
import type { RootState } from '@/redux/store';
import { FREE_CASE_COLOR, FREE_VOICE, type CaseColor, type Voice } from '@/types/settings';

// Without Plus the free choice applies, and the stored choice is kept for when the purchase is restored.

export function selectActiveCaseColor(state: RootState): CaseColor {
  return selectHasPlus(state) ? state.settings.caseColor : FREE_CASE_COLOR;
}

export function selectActiveVoice(state: RootState): Voice {
  return selectHasPlus(state) ? state.settings.voice : FREE_VOICE;
}

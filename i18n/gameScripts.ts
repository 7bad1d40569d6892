import { getFixedT } from 'i18next';

import { getCreature } from '@/catalog/creatures';
import { getEntryText } from '@/catalog/entryText';
import { getTypeName } from '@/catalog/names';
import { maskFamilyNames } from '@/domain/clueMask';
import type { ClueKind } from '@/domain/clueRound';
import { getSpokenHeight, getSpokenText, getSpokenWeight } from '@/i18n/spokenText';
import type { Language } from '@/types/creature';
import type { Verdict } from '@/types/game';
import type { UnitSystem } from '@/types/settings';

export function getSpokenName(creatureId: number, language: Language): string {
  return getSpokenText(getCreature(creatureId).names[language], language);
}

export function getRevealUtterance(creatureId: number, verdict: Verdict, language: Language): string {
  const t = getFixedT(language);
  const verdictSentence = t(`games.verdicts.${verdict}`).replace(/[^!]$/, '$&.');
  return `${verdictSentence} ${t('games.answer', { name: getSpokenName(creatureId, language) })}`;
}

export function getMaskedEntryText(creatureId: number, language: Language): string {
  return maskFamilyNames(getEntryText(creatureId, language), creatureId);
}

/** Returns the value of a clue for the speech engine and for screen readers. */
export function getSpokenClue(creatureId: number, kind: ClueKind, units: UnitSystem, language: Language): string {
  const { heightDm, weightHg, types } = getCreature(creatureId);
  switch (kind) {
    case 'entry':
      return getSpokenText(getMaskedEntryText(creatureId, language), language);
    case 'height':
      return getSpokenHeight(heightDm, units, language);
    case 'weight':
      return getSpokenWeight(weightHg, units, language);
    case 'type':
      return types.map((type) => getTypeName(type, language)).join(', ');
  }
}

/**
 * The entry clue is two utterances, which puts its text at `DESCRIPTION_UTTERANCE_INDEX` when it is read first.
 * Every other clue is one.
 */
export function getClueUtterances(creatureId: number, kind: ClueKind, units: UnitSystem, language: Language): string[] {
  const title = getFixedT(language)(`games.clueKinds.${kind}`);
  const value = getSpokenClue(creatureId, kind, units, language);
  return kind === 'entry' ? [`${title}.`, value] : [`${title}: ${value}.`];
}

import type { TFunction } from 'i18next';

import { getCreature } from '@/catalog/creatures';
import { getRegionName, getTypeName } from '@/catalog/names';
import { formatNumber } from '@/domain/units';
import type { Language } from '@/types/creature';
import type { EvolutionMethod } from '@/types/evolution';

/** A phrase, or the falsy value of a condition that the method does not have. */
type OptionalPhrase = string | false | 0 | undefined;

function listPhrases(phrases: OptionalPhrase[]): string[] {
  return phrases.filter((phrase) => typeof phrase === 'string');
}

function describeTrigger(method: EvolutionMethod, language: Language, t: TFunction): string {
  const { trigger, minLevel } = method;
  if (trigger === 'level-up' && minLevel) return t('data.evolutionMethods.reachLevel', { level: minLevel });
  return t(`data.evolutionMethods.triggers.${trigger}`, {
    level: minLevel,
    item: method.item?.[language],
    move: method.usedMove?.[language],
    times: method.moveCount,
    damage: method.damageTaken,
  });
}

function describeConditions(method: EvolutionMethod, language: Language, t: TFunction): string[] {
  const { spin, heldItem, tradeCreatureId, knownMove, knownMoveType, stepCount, attackVersusDefense } = method;
  const { partyCreatureId, partyType, location, region, timeOfDay, natures } = method;
  const getName = (creatureId: number): string => getCreature(creatureId).names[language];
  return listPhrases([
    spin &&
      t(`data.evolutionMethods.spinDuration.${spin.comparison}`, {
        direction: t(`data.evolutionMethods.spinDirection.${spin.direction}`),
        seconds: spin.seconds,
      }),
    heldItem && t('data.evolutionMethods.heldItem', { item: heldItem[language] }),
    tradeCreatureId && t('data.evolutionMethods.tradeCreature', { name: getName(tradeCreatureId) }),
    method.needsFriendship && t('data.evolutionMethods.friendship'),
    method.needsAffection && t('data.evolutionMethods.affection'),
    method.needsBeauty && t('data.evolutionMethods.beauty'),
    knownMove && t('data.evolutionMethods.knownMove', { move: knownMove[language] }),
    knownMoveType && t('data.evolutionMethods.knownMoveType', { type: getTypeName(knownMoveType, language) }),
    stepCount && t('data.evolutionMethods.steps', { steps: formatNumber(stepCount, language) }),
    attackVersusDefense && t(`data.evolutionMethods.attackVersusDefense.${attackVersusDefense}`),
    partyCreatureId && t('data.evolutionMethods.partyCreature', { name: getName(partyCreatureId) }),
    partyType && t('data.evolutionMethods.partyType', { type: getTypeName(partyType, language) }),
    method.needsRain && t('data.evolutionMethods.rain'),
    method.needsUpsideDown && t('data.evolutionMethods.upsideDown'),
    method.needsMultiplayer && t('data.evolutionMethods.multiplayer'),
    location && t('data.evolutionMethods.location', { location: location[language] }),
    method.needsSpecialRock && t('data.evolutionMethods.specialRock'),
    region && t('data.evolutionMethods.region', { region: getRegionName(region, language) }),
    timeOfDay && t(`data.evolutionMethods.timeOfDay.${timeOfDay}`),
    natures && t('data.evolutionMethods.natures', { natures: natures.map((nature) => nature[language]).join(', ') }),
  ]);
}

function describeNotes(method: EvolutionMethod, language: Language, t: TFunction): string[] {
  const { requiredForm, gender, chancePercent, resultingForm } = method;
  return listPhrases([
    requiredForm && t('data.evolutionMethods.requiredForm', { form: requiredForm[language] }),
    gender && t(`data.evolutionMethods.gender.${gender}`),
    chancePercent && t('data.evolutionMethods.chance', { percent: chancePercent }),
    resultingForm && t('data.evolutionMethods.resultingForm', { form: resultingForm[language] }),
  ]);
}

/** Composes the trigger, conditions and notes of `method`, as in "Reach level 35 at night (Galarian Form only)". */
export function describeEvolutionMethod(method: EvolutionMethod, language: Language, t: TFunction): string {
  const conditions = describeConditions(method, language, t).join(', ');
  const notes = describeNotes(method, language, t).join('; ');
  return [describeTrigger(method, language, t), conditions, notes && `(${notes})`].filter(Boolean).join(' ');
}

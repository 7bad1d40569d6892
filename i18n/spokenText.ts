import { getFixedT } from 'i18next';

import { NAME_MASK } from '@/domain/clueMask';
import { convertWeight, formatNumber, getFeetAndInches } from '@/domain/units';
import type { Language } from '@/types/creature';
import type { UnitSystem } from '@/types/settings';

/** Replaces the symbols and abbreviations that speech engines skip or misread. No pattern spans a space. */
export function getSpokenText(text: string, language: Language): string {
  const t = getFixedT(language);
  return text
    .replaceAll(NAME_MASK, t('games.maskedName'))
    .replaceAll('♀', () => ` ${t('speech.female')}`)
    .replaceAll('♂', () => ` ${t('speech.male')}`)
    .replaceAll('−', () => `${t('speech.minus')} `)
    .replace(/\bMr\./g, () => t('speech.mister'))
    .replace(/\bJr\./g, () => t('speech.junior'))
    .replace(/º(?=[CF])/g, '°')
    .replaceAll('Porygon2', 'Porygon 2')
    .replaceAll('—', ', ')
    .replaceAll('’', "'");
}

export function splitWords(text: string): string[] {
  return text.split(' ');
}

/** For each displayed word of `text`, returns its offset in `getSpokenText(text, language)`. */
export function getSpokenWordOffsets(text: string, language: Language): number[] {
  let nextOffset = 0;
  return splitWords(text).map((word) => {
    const offset = nextOffset;
    nextOffset += getSpokenText(word, language).length + 1;
    return offset;
  });
}

type SpokenUnit = 'metres' | 'kilograms' | 'feet' | 'inches' | 'pounds';

function getSpokenAmount(count: number, unit: SpokenUnit, language: Language): string {
  const amount = formatNumber(count, language, Number.isInteger(count) ? 0 : 1);
  return getFixedT(language)(`speech.${unit}`, { count, amount });
}

export function getSpokenHeight(heightDm: number, units: UnitSystem, language: Language): string {
  if (units === 'metric') return getSpokenAmount(heightDm / 10, 'metres', language);
  const { feet, inches } = getFeetAndInches(heightDm);
  const parts = [
    feet > 0 && getSpokenAmount(feet, 'feet', language),
    inches > 0 && getSpokenAmount(inches, 'inches', language),
  ];
  return parts.filter(Boolean).join(' ');
}

export function getSpokenWeight(weightHg: number, units: UnitSystem, language: Language): string {
  return getSpokenAmount(convertWeight(weightHg, units), units === 'metric' ? 'kilograms' : 'pounds', language);
}

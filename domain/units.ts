import type { Language } from '@/types/creature';
import type { UnitSystem } from '@/types/settings';

const INCHES_PER_DM = 3.937;
const POUNDS_PER_HG = 0.2205;
const INCHES_PER_FOOT = 12;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats `value` with the separators of `language` and exactly `fractionDigitCount` decimals. */
export function formatNumber(value: number, language: Language, fractionDigitCount = 0): string {
  const cacheKey = `${language}:${fractionDigitCount}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

export function getFeetAndInches(heightDm: number): { feet: number; inches: number } {
  const totalInches = Math.round(heightDm * INCHES_PER_DM);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Returns kilograms or pounds, rounded to one decimal. */
export function convertWeight(weightHg: number, units: UnitSystem): number {
  return units === 'metric' ? weightHg / 10 : Math.round(weightHg * POUNDS_PER_HG * 10) / 10;
}

export function formatHeight(heightDm: number, units: UnitSystem, language: Language): string {
  if (units === 'metric') return `${formatNumber(heightDm / 10, language, 1)} m`;
  const { feet, inches } = getFeetAndInches(heightDm);
  return `${feet}′${inches}″`;
}

export function formatWeight(weightHg: number, units: UnitSystem, language: Language): string {
  return `${formatNumber(convertWeight(weightHg, units), language, 1)} ${units === 'metric' ? 'kg' : 'lb'}`;
}

import type { Language } from '@/types/creature';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const VOICES = ['classic', 'clear', 'robot'] as const;
export type Voice = (typeof VOICES)[number];

export const CASE_COLORS = ['red', 'blue', 'green', 'yellow', 'purple', 'pink', 'black', 'silver'] as const;
export type CaseColor = (typeof CASE_COLORS)[number];

export const FREE_VOICE: Voice = 'classic';
export const FREE_CASE_COLOR: CaseColor = 'red';

export interface Settings {
  lang: Language;
  units: UnitSystem;
  voice: Voice;
  caseColor: CaseColor;
  syncOn: boolean;
  readAloud: boolean;
  /** The entry that the Dex and the data screen show. */
  lastSeenId: number;
}

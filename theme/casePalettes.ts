import { colors } from '@/theme/colors';
import type { CaseColor } from '@/types/settings';

export interface CasePalette {
  light: string;
  base: string;
  dark: string;
  seam: string;
  /** Text and icons on the case. */
  text: string;
  statusBarStyle: 'light' | 'dark';
  /** Icons, text and bars on white cards: at least 4.5:1 on `surface` and on `accentSurface`. */
  accent: string;
  accentSurface: string;
}

const LIGHT_TEXT = { text: colors.textInverse, statusBarStyle: 'light' } as const;
const DARK_TEXT = { text: colors.textPrimary, statusBarStyle: 'dark' } as const;

export const casePalettes: Record<CaseColor, CasePalette> = {
  red: {
    light: '#F0414B',
    base: '#DC1F33',
    dark: '#B0152C',
    seam: '#6E0B1E',
    accent: '#C4182F',
    accentSurface: '#FFE8EA',
    ...LIGHT_TEXT,
  },
  blue: {
    light: '#3F86F0',
    base: '#1F66D6',
    dark: '#174CA8',
    seam: '#0C2C68',
    accent: '#1A5BC2',
    accentSurface: '#E3EEFF',
    ...LIGHT_TEXT,
  },
  green: {
    light: '#25A05F',
    base: '#17834A',
    dark: '#106439',
    seam: '#083A21',
    accent: '#13713F',
    accentSurface: '#DDF5E7',
    ...LIGHT_TEXT,
  },
  yellow: {
    light: '#FFD447',
    base: '#F2B90F',
    dark: '#D99C00',
    seam: '#7D5800',
    accent: '#855E00',
    accentSurface: '#FFF3CC',
    ...DARK_TEXT,
  },
  purple: {
    light: '#965FE8',
    base: '#7A3FD1',
    dark: '#5C2AA8',
    seam: '#351566',
    accent: '#6E36C2',
    accentSurface: '#EFE6FF',
    ...LIGHT_TEXT,
  },
  pink: {
    light: '#E84E9A',
    base: '#D12C7E',
    dark: '#A81F63',
    seam: '#66103A',
    accent: '#B8226C',
    accentSurface: '#FFE5F2',
    ...LIGHT_TEXT,
  },
  black: {
    light: '#454C5C',
    base: '#2A2F3A',
    dark: '#191C24',
    seam: '#07080C',
    accent: '#2A2F3A',
    accentSurface: '#E6E8EF',
    ...LIGHT_TEXT,
  },
  silver: {
    light: '#F1F3F8',
    base: '#D9DDE6',
    dark: '#B4BAC9',
    seam: '#6A7286',
    accent: '#4C5468',
    accentSurface: '#E9ECF3',
    ...DARK_TEXT,
  },
};

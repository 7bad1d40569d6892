export const colors = {
  background: '#F4F5F9',
  surface: '#FFFFFF',
  border: '#E6E8EF',
  borderStrong: '#B9BFCE',
  textPrimary: '#1B2030',
  textSecondary: '#5D6578',
  /** Secondary text on `border` or on a type tint, where `textSecondary` is under 4.5:1. */
  textMuted: '#40475A',
  textInverse: '#FFFFFF',
  success: '#137A48',
  successBright: '#2FB67C',
  successSurface: '#D5F5E1',
  danger: '#9A0F25',
  dangerSurface: '#FFD9DC',
  favourite: '#DC1F33',
  silhouette: '#000000',
  scrim: 'rgba(16, 19, 30, 0.66)',
  highlight: 'rgba(255, 255, 255, 0.28)',
  shade: 'rgba(0, 0, 0, 0.22)',
  transparent: 'transparent',
} as const;

export const displayColors = {
  top: '#0C241D',
  bottom: '#143529',
  text: '#D2F9DC',
  unspoken: '#8FC4A1',
  accent: '#8DF0A8',
  /** Unlit segments and empty bars; never text that must be read. */
  unlit: '#2A4C3D',
} as const;

export const keyColors = {
  digit: { top: '#7CD0FF', bottom: '#45B0F7', edge: '#14599B', label: '#0B2A4D' },
  primary: { top: '#FFE067', bottom: '#FFC51F', edge: '#A87500', label: '#3A2900' },
  dark: { top: '#414857', bottom: '#2A2F3A', edge: '#0E1016', label: '#FFFFFF' },
  light: { top: '#FFFFFF', bottom: '#E4E8F0', edge: '#949CB0', label: '#1B2030' },
  success: { top: '#A9F5BE', bottom: '#62D98A', edge: '#137A48', label: '#0C241D' },
  danger: { top: '#FFE3E5', bottom: '#FFB8BE', edge: '#6E0B1E', label: '#7A0A1C' },
} as const;

export type KeyTone = keyof typeof keyColors;

export const lensColors = {
  light: '#5FD0FF',
  base: '#1C8FEA',
  dark: '#0B4DA2',
  core: '#E3FAFF',
  ringTop: '#FFFFFF',
  ringBottom: '#C5CAD8',
} as const;

export const trophyColors = { rays: '#FFD957', backdrop: '#FFEBA6', glow: '#FFFBEA', surface: '#FFF6D6' } as const;

export const indicatorColors = ['#FF5A66', '#FFD23C', '#45D674'] as const;

export const bezelColors = { top: '#FFFFFF', bottom: '#DCE0EA', grille: '#7C849A' } as const;

export const gameColors = { silhouetteRays: '#5CB9FF', hiddenEntry: '#8F96FA', record: '#FFD23C' } as const;

export const shadows = {
  card: '0 2px 8px rgba(27, 32, 48, 0.07)',
  sheet: '0 -1px 4px rgba(16, 19, 30, 0.16)',
  raised: '0 3px 6px rgba(0, 0, 0, 0.3)',
  floating: '0 8px 24px rgba(16, 19, 30, 0.3)',
  recessed: 'inset 0 3px 8px rgba(0, 0, 0, 0.5)',
  vignette: 'inset 0 6px 36px rgba(0, 0, 0, 0.45)',
  topEdge: 'inset 0 1.5px 0 rgba(255, 255, 255, 0.5)',
  bottomEdge: '0 1.5px 0 rgba(255, 255, 255, 0.25)',
} as const;

/** Mixes `hexColor` (`#RRGGBB`) with white; `strength` 1 keeps the colour and 0 gives white. */
export function getTint(hexColor: string, strength: number): string {
  const channels = [1, 3, 5].map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgb(${channels.map((channel) => Math.round(255 - (255 - channel) * strength)).join(', ')})`;
}

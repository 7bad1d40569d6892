export const TRANSPARENT_KEY = '.';

export const SILHOUETTE_COLORS = { outline: '#A9B0C2', fill: '#D0D5E0' } as const;

/** Colour ramps, each from highlight to shade. The light source is at the top left. */
export const BADGE_PALETTE: Readonly<Record<string, string>> = {
  '#': '#2A2140',
  w: '#FFFFFF',
  // Gold
  '1': '#FFF3A8',
  y: '#FFCB2F',
  Y: '#DB9210',
};

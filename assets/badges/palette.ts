export const TRANSPARENT_KEY = '.';

export const SILHOUETTE_COLORS = { outline: '#A9B0C2', fill: '#D0D5E0' } as const;

/** Each colour has three keys: highlight, base and shade. Drawings are lit from the top left. */
export const BADGE_PALETTE: Readonly<Record<string, string>> = {
  // Outline and specular highlight
  '#': '#2A2140',
  w: '#FFFFFF',
  // Gold
  '1': '#FFF3A8',
  y: '#FFCB2F',
  Y: '#DB9210',
  // Red
  '2': '#FF8F8A',
  r: '#EE3A45',
  R: '#AD1730',
  // Blue
  '3': '#B5E9FF',
  b: '#45A9F5',
  B: '#1F62C9',
  // Green
  '4': '#B4F07C',
  g: '#4CC255',
  G: '#1E8449',
  // Purple
  '5': '#D6B3FF',
  p: '#9A5CE8',
  P: '#6234B0',
  // Silver
  '6': '#F1F4FB',
  s: '#C2CADC',
  S: '#8792B0',
  // Orange
  '7': '#FFC178',
  o: '#FF8A2B',
  O: '#D1551A',
  // Brown
  '8': '#E8B679',
  n: '#B87840',
  N: '#7D4A2B',
  // Pink
  '9': '#FFCDE2',
  m: '#FF7FB2',
  M: '#D13F86',
  // Teal
  '0': '#A6F5E4',
  t: '#2CC9B5',
  T: '#12868C',
  // Slate
  x: '#7C83A8',
  k: '#52567C',
  K: '#3A3859',
  // Cream
  e: '#FFFBEE',
  c: '#FBE8C0',
  C: '#DDBC88',
};

export const spacing = { xs: 4, sm: 8, md: 12, edge: 14, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { key: 11, display: 12, card: 18, bezel: 20, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The height of a key's side, and the distance that it sinks when pressed. */
export const KEY_EDGE_HEIGHT = 4;

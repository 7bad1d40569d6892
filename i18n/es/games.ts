import type { games as english } from '@/i18n/en/games';

export const games: typeof english = {};

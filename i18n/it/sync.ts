import type { sync as english } from '@/i18n/en/sync';

export const sync: typeof english = {};

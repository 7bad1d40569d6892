import type { collection as english } from '@/i18n/en/collection';

export const collection: typeof english = {};

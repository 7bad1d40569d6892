import { CREATURE_COUNT } from '@/catalog/schema';

export const CREATURE_IDS: readonly number[] = Array.from({ length: CREATURE_COUNT }, (_, index) => index + 1);

import * as v from 'valibot';

import { isCreatureId } from '@/catalog/creatures';
import { RECENT_ID_COUNT } from '@/domain/randomDraw';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const creatureIdSchema = v.custom<number>(isCreatureId);

export const recentIdsSchema = v.pipe(v.array(creatureIdSchema), v.maxLength(RECENT_ID_COUNT));

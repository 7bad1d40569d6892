import * as v from 'valibot';

import { MAX_CLUE_COUNT, MAX_CLUE_SCORE } from '@/domain/clueRound';
import { cluesRestored, selectClues } from '@/redux/clues/slice';
import { countSchema, creatureIdSchema, recentIdsSchema } from '@/redux/persistence/gameSchemas';
import { definePersistedValue } from '@/redux/persistence/persistedValue';
import { VERDICTS } from '@/types/game';

const roundSchema = v.object({
  creatureId: creatureIdSchema,
  clueCount: v.pipe(countSchema, v.maxValue(MAX_CLUE_COUNT)),
  wrongGuessIds: v.pipe(v.array(creatureIdSchema), v.maxLength(MAX_CLUE_COUNT)),
  verdict: v.nullable(v.picklist(VERDICTS)),
});

export const persistedClues = definePersistedValue({
  key: 'clues.v1',
  fieldSchemas: {
    clueBestScore: v.pipe(countSchema, v.maxValue(MAX_CLUE_SCORE)),
    recentIds: recentIdsSchema,
    round: v.nullable(roundSchema),
  },
  select: selectClues,
  restore: cluesRestored,
  // Reverting would hide clues that were already shown.
  shouldRevertOnFailure: false,
});

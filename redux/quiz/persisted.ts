import * as v from 'valibot';

import { hasSprite } from '@/catalog/sprites';
import { CHOICE_COUNT } from '@/domain/quiz';
import { isPlayableRegion, QUIZ_REGIONS } from '@/domain/quizPools';
import { countSchema, creatureIdSchema, recentIdsSchema } from '@/redux/persistence/gameSchemas';
import { definePersistedValue } from '@/redux/persistence/persistedValue';
import { quizRestored, selectQuiz } from '@/redux/quiz/slice';

const questionSchema = v.pipe(
  v.object({
    creatureId: v.pipe(creatureIdSchema, v.check(hasSprite)),
    choiceIds: v.pipe(v.array(creatureIdSchema), v.length(CHOICE_COUNT)),
    selectedId: v.nullable(creatureIdSchema),
  }),
  v.check(({ creatureId, choiceIds }) => choiceIds.includes(creatureId) && new Set(choiceIds).size === CHOICE_COUNT),
);

export const persistedQuiz = definePersistedValue({
  key: 'quiz.v1',
  fieldSchemas: {
    currentStreak: countSchema,
    bestStreak: countSchema,
    previousBestStreak: countSchema,
    // `all` is always playable, and checking it would load every sprite reference at startup.
    region: v.pipe(
      v.picklist(QUIZ_REGIONS),
      v.check((region) => region === 'all' || isPlayableRegion(region)),
    ),
    recentIds: recentIdsSchema,
    question: v.nullable(questionSchema),
  },
  select: selectQuiz,
  restore: quizRestored,
  // Reverting would reopen a question whose answer was already shown.
  shouldRevertOnFailure: false,
});

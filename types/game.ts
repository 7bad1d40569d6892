/** How a quiz question or a clue round ended. `record` is a correct answer that exceeds the earlier best. */
export const VERDICTS = ['correct', 'record', 'wrong', 'gaveUp'] as const;
export type Verdict = (typeof VERDICTS)[number];

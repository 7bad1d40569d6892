import { getAllCreatures } from '@/catalog/creatures';
import { getEntryText } from '@/catalog/entryText';
import { LANGUAGES } from '@/types/creature';

import { DISPLAY_TEXT_PATTERN } from './displayText';

describe.each(LANGUAGES)('entry text in "%s"', (language) => {
  const texts = getAllCreatures().map(({ id }) => getEntryText(id, language));

  it('exists for all 1,025 creatures, with no control character', () => {
    expect(texts.filter((text) => DISPLAY_TEXT_PATTERN.test(text))).toHaveLength(1025);
  });

  it('is never shared by two creatures', () => {
    expect(new Set(texts).size).toBe(texts.length);
  });
});

it('throws a RangeError for an invalid id', () => {
  expect(() => getEntryText(1026, 'en')).toThrow(RangeError);
});

import { getAllCreatures } from '@/catalog/creatures';
import { getEntryText } from '@/catalog/entryText';
import { getEntryUtterances } from '@/i18n/entryScript';
import { getSpokenHeight, getSpokenText, getSpokenWeight, getSpokenWordOffsets, splitWords } from '@/i18n/spokenText';
import { LANGUAGES } from '@/types/creature';

it.each([
  ['Nidoran♀', 'en', 'Nidoran female'],
  ['Nidoran♂', 'it', 'Nidoran maschio'],
  ['Mr. Mime', 'en', 'Mister Mime'],
  ['−50 ºC', 'es', 'menos 50 °C'],
])('speaks "%s" in %s as "%s"', (text, language, expected) => {
  expect(getSpokenText(text, language)).toBe(expected);
});

it.each([
  [7, 'imperial', 'en', '2 feet 4 inches'],
  [6, 'imperial', 'en', '2 feet'],
  [1, 'imperial', 'en', '4 inches'],
  [10, 'metric', 'it', 'un metro'],
  [17, 'metric', 'es', '1,7 metros'],
])('speaks %i dm in %s units in %s as "%s"', (heightDm, units, language, expected) => {
  expect(getSpokenHeight(heightDm, units, language)).toBe(expected);
});

it('speaks a weight with its unit', () => {
  expect(getSpokenWeight(69, 'imperial', 'en')).toBe('15.2 pounds');
});

describe.each(LANGUAGES)('all 1,025 entries in %s', (language) => {
  it('have a spoken form with no control character or unspeakable symbol', () => {
    const utterances = getAllCreatures().flatMap(({ id }) => getEntryUtterances(id, language));

    expect(utterances).toHaveLength(2050);
    expect(utterances.filter((text) => !/\p{L}/u.test(text) || /[\p{C}♀♂−]|undefined/u.test(text))).toEqual([]);
  });

  it('map each displayed word to its position in the spoken form', () => {
    const mismatches = getAllCreatures().filter(({ id }) => {
      const text = getEntryText(id, language);
      const spokenText = getSpokenText(text, language);
      const offsets = getSpokenWordOffsets(text, language);
      return splitWords(text).some(
        (word, index) => !spokenText.startsWith(getSpokenText(word, language), offsets[index]),
      );
    });

    expect(mismatches).toEqual([]);
  });
});

import { cleanGameText } from '@/scripts/assets/cleanText';
import { type GameText, removeSharedTexts, selectNewestTexts } from '@/scripts/assets/gameText';

function createGameText(id: string, releaseOrder: number, text: string): GameText {
  return { id, releaseOrder, text: { en: text, es: text, it: text } };
}

describe('cleanGameText', () => {
  it.each([
    ['a line break', 'one\ntwo', 'one two'],
    ['a form feed', 'one\ftwo', 'one two'],
    ['a soft hyphen', 'light\u00ad\nning', 'lightning'],
    ['a break after a hyphen', 'red-\nhot', 'red-hot'],
    ['legacy capitals', 'A POKéMON.', 'A Pokémon.'],
  ])('removes %s', (_, text, expectedText) => {
    expect(cleanGameText(text)).toBe(expectedText);
  });
});

describe('selectNewestTexts', () => {
  it('selects the newest text', () => {
    expect(selectNewestTexts([createGameText('1', 2, 'new'), createGameText('1', 1, 'old')])['1']?.en).toBe('new');
  });

  it('skips a text that lacks a language', () => {
    const englishText = { id: '1', releaseOrder: 2, text: { en: 'new' } };
    expect(selectNewestTexts([englishText, createGameText('1', 1, 'old')])['1']?.en).toBe('old');
  });
});

describe('removeSharedTexts', () => {
  it('removes a text that two creatures share', () => {
    expect(removeSharedTexts([createGameText('1', 1, 'same'), createGameText('2', 1, 'same')])).toEqual([]);
  });

  it('keeps a text that one creature has in two games', () => {
    expect(removeSharedTexts([createGameText('1', 1, 'same'), createGameText('1', 2, 'same')])).toHaveLength(2);
  });
});

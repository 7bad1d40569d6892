import { en } from '@/i18n/en';
import { es } from '@/i18n/es';
import { it as italian } from '@/i18n/it';

function flattenStrings(value, path = '') {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenStrings(child, `${path}.${key}`));
}

function getPlaceholdersByKey(translation) {
  return Object.fromEntries(
    flattenStrings(translation).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
}

describe.each([
  ['Spanish', es],
  ['Italian', italian],
])('%s', (_name, translation) => {
  it('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(translation)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no blank string', () => {
    expect(flattenStrings(translation).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

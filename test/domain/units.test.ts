import { formatHeight, formatWeight } from '@/domain/units';

it.each([
  [7, 'imperial', 'en', '2′4″'],
  [6, 'imperial', 'en', '2′0″'],
  [200, 'imperial', 'en', '65′7″'],
  [7, 'metric', 'en', '0.7 m'],
  [20, 'metric', 'it', '2,0 m'],
])('formats %i dm in %s units in %s as %s', (heightDm, units, language, expected) => {
  expect(formatHeight(heightDm, units, language)).toBe(expected);
});

it.each([
  [69, 'imperial', 'en', '15.2 lb'],
  [9999, 'imperial', 'en', '2,204.8 lb'],
  [905, 'metric', 'es', '90,5 kg'],
])('formats %i hg in %s units in %s as %s', (weightHg, units, language, expected) => {
  expect(formatWeight(weightHg, units, language)).toBe(expected);
});

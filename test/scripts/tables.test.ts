import { readTable, readTranslations } from '@/scripts/data/tables';

import { createTemporaryDirectory } from './temporaryDirectory';

const csvDirectory = createTemporaryDirectory({
  'names.csv': 'id,local_language_id,name\n1,9,"Two,\nlines"\n1,7,España\n1,14,México\n',
});

it('reads a quoted field that has a comma and a line break', () => {
  expect(readTable(csvDirectory, 'names', ['name'])[0]?.name).toBe('Two,\nlines');
});

it('names a required column that is absent', () => {
  expect(() => readTable(csvDirectory, 'names', ['genus'])).toThrow('no column "genus"');
});

it('takes Spanish from language 7, not from es-419', () => {
  expect(readTranslations(csvDirectory, 'names', 'id', 'name')['1']?.es).toBe('España');
});

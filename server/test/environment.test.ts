import { expect, test } from 'vitest';
import { parseEnvironment } from '../src/environment.ts';

const DATABASE_URL = 'postgres://user:password@127.0.0.1/database';

test('defaults to port 3000, also when PORT is empty', () => {
  expect(parseEnvironment({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

test.for([
  ['DATABASE_URL', 'mysql://127.0.0.1/database'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUSTED_PROXIES', 'proxy.example'],
  ['APPLE_APP_ID', 'app.chatterdex'],
])('names %s when its value is %s', ([name, value]) => {
  expect(() => parseEnvironment({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

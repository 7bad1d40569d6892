import { expect } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../src/http/rateLimits.ts';
import { test } from './support/fixtures.ts';
import { NO_RECORDS, ONE_OF_EACH } from './support/records.ts';
import { UNLIMITED, type TestServer } from './support/testServer.ts';

const ONE_SIGN_IN = { ...UNLIMITED, signInsPerAddress: 1 };

/** Signs in once per X-Forwarded-For value and returns the statuses. */
async function signInThroughProxy(server: TestServer, headerValues: string[]): Promise<number[]> {
  const statuses = [];
  for (const value of headerValues) {
    const response = await server.requestSession(
      { store: 'apple', receipt: 'dev-proxy' },
      { 'X-Forwarded-For': value },
    );
    statuses.push(response.status);
  }
  return statuses;
}

test('returns 429 with Retry-After above the account limit', async ({ startInstance }) => {
  const device = await (await startInstance({ rateLimits: { ...UNLIMITED, syncsPerAccount: 0 } })).signIn();
  const response = await device.requestPull();
  expect(response.status).toBe(429);
  expect(response.headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
});

test('stores nothing from a rate-limited push', async ({ startInstance, device }) => {
  const limitedServer = await startInstance({ rateLimits: { ...UNLIMITED, syncsPerAccount: 0 } });
  expect((await limitedServer.useToken(device.token).requestPush(ONE_OF_EACH)).status).toBe(429);
  expect(await device.pull()).toMatchObject(NO_RECORDS);
});

test('counts each account separately', async ({ startInstance }) => {
  const server = await startInstance({ rateLimits: { ...UNLIMITED, syncsPerAccount: 1 } });
  const [first, second] = [await server.signIn(), await server.signIn()];
  const responses = [await first.requestPull(), await first.requestPull(), await second.requestPull()];
  expect(responses.map(({ status }) => status)).toEqual([200, 429, 200]);
});

test('limits requests with an invalid token by address', async ({ startInstance }) => {
  const { requestPull } = (await startInstance({ rateLimits: { ...UNLIMITED, syncsPerAddress: 1 } })).useToken(
    'unknown',
  );
  expect([(await requestPull()).status, (await requestPull()).status]).toEqual([401, 429]);
});

test('counts each client behind a proxy separately', async ({ startInstance }) => {
  const server = await startInstance({ rateLimits: ONE_SIGN_IN });
  expect(await signInThroughProxy(server, ['203.0.113.1', '203.0.113.2', '203.0.113.1'])).toEqual([200, 200, 429]);
});

test('ignores addresses that the client put before its own', async ({ startInstance }) => {
  const server = await startInstance({ rateLimits: ONE_SIGN_IN });
  const headerValues = ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'];
  expect(await signInThroughProxy(server, headerValues)).toEqual([200, 429]);
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async ({ startInstance }) => {
  const server = await startInstance({ rateLimits: ONE_SIGN_IN, variables: { TRUSTED_PROXIES: '192.0.2.1' } });
  expect(await signInThroughProxy(server, ['203.0.113.1', '203.0.113.2'])).toEqual([200, 429]);
});

test('counts an IPv6 /64 network as one client', async ({ startInstance }) => {
  const server = await startInstance({ rateLimits: ONE_SIGN_IN });
  expect(await signInThroughProxy(server, ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'])).toEqual([200, 429, 200]);
});

test('by default, lets three devices upload a full account and sync 20 more times each', async ({ startInstance }) => {
  const server = await startInstance({ rateLimits: DEFAULT_RATE_LIMITS });
  const statuses = new Set<number>();
  for (const device of await Promise.all([1, 2, 3].map(() => server.signIn('dev-busy')))) {
    for (let count = 0; count < 9 + 20; count++) statuses.add((await device.requestPush(ONE_OF_EACH)).status);
    for (let count = 0; count < 1 + 20; count++) statuses.add((await device.requestPull()).status);
  }
  expect(statuses).toEqual(new Set([204, 200]));
});

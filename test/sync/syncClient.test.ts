import { create } from 'axios';
import * as SecureStore from 'expo-secure-store';

import { createSyncClient } from '@/axios/syncClient';
import { getDevServerUrl } from '@/dev/sync/devSyncApi';
import { createSecureTokenStore } from '@/services/tokenStore';
import { ALL_RECORDS, CATCH, EARLIER } from '@/test/sync/support/records';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

function createClientAnswering(status, data, baseURL = 'memory://sync') {
  return createSyncClient(create({ baseURL, adapter: async (config) => ({ status, data, headers: {}, config }) }));
}

describe('sync client', () => {
  const REFUSED = { failure: 'refused' };

  it("does not take a captive portal's 200 for an accepted push", async () => {
    await expect(createClientAnswering(200, '<html>').pushRecords('token', ALL_RECORDS)).rejects.toMatchObject(REFUSED);
  });

  it.each([400, 413, 429, 500, 503])('reports status %i as a refusal', async (status) => {
    await expect(createClientAnswering(status, {}).pushRecords('token', ALL_RECORDS)).rejects.toMatchObject(REFUSED);
  });

  it.each([
    ['is not JSON', '<html>'],
    ['lacks a list', { cursor: EARLIER, isFullSnapshot: true }],
    [
      'names an unknown dex',
      { ...ALL_RECORDS, catches: [{ ...CATCH, dexId: 38 }], cursor: EARLIER, isFullSnapshot: true },
    ],
  ])('refuses a pull that %s', async (_defect, data) => {
    await expect(createClientAnswering(200, data).pullRecords('token', null)).rejects.toMatchObject(REFUSED);
  });

  it('reports a build without a server address as a refusal', async () => {
    await expect(createClientAnswering(204, '', '').pushRecords('token', ALL_RECORDS)).rejects.toMatchObject(REFUSED);
  });
});

describe('secure token store', () => {
  it('reads the session that it wrote', async () => {
    const session = { token: 'token', accountId: 'account' };
    await createSecureTokenStore().writeSession(session);
    SecureStore.getItemAsync.mockResolvedValue(SecureStore.setItemAsync.mock.lastCall[1]);
    expect(await createSecureTokenStore().readSession()).toEqual(session);
  });

  it.each([
    ['missing', () => Promise.resolve(null)],
    ['malformed', () => Promise.resolve('{')],
    ['undecryptable', () => Promise.reject(new Error('Could not decrypt'))],
  ])('reads a %s entry as no session', async (_defect, getItem) => {
    SecureStore.getItemAsync.mockImplementation(getItem);
    expect(await createSecureTokenStore().readSession()).toBeNull();
  });
});

it('finds the development server on the machine that serves the bundle', () => {
  expect(getDevServerUrl()).toBe('http://192.0.2.7:3000');
});

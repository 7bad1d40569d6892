/**
 * @jest-environment node
 */
import { randomUUID } from 'node:crypto';

import { createSyncClient } from '@/axios/syncClient';
import { BACKENDS } from '@/test/sync/support/backends';
import {
  ALL_RECORDS,
  CATCH,
  DAY_MS,
  EARLIER,
  FAVOURITE,
  LATER,
  NO_RECORDS,
  TEAM_SLOT,
  TROPHY,
} from '@/test/sync/support/records';

const LATER_DELETION = { updatedAt: LATER, deleted: true };

describe.each(BACKENDS)('$name', ({ startBackend }) => {
  let backend;
  let client;
  let account;

  async function signIn(receipt = `dev-${randomUUID()}`) {
    const { token, accountId } = await client.createSession({ store: 'apple', receipt });
    const headers = { Authorization: `Bearer ${token}` };
    return {
      receipt,
      accountId,
      push: (records) => client.pushRecords(token, { ...NO_RECORDS, ...records }),
      pull: (since = null) => client.pullRecords(token, since),
      getStatus: async (config) =>
        (await backend.http.request({ url: '/sync', headers, validateStatus: null, ...config })).status,
    };
  }

  beforeAll(async () => {
    backend = await startBackend();
    client = createSyncClient(backend.http);
    // Stops the client's timeout from firing on a busy machine.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  });
  beforeEach(async () => {
    account = await signIn();
  });
  afterAll(() => {
    jest.useRealTimers();
    return backend?.stop();
  });

  it('gives the same receipt the same account', async () => {
    expect((await signIn(account.receipt)).accountId).toBe(account.accountId);
  });

  it('rejects a forged receipt', async () => {
    await expect(signIn('forged')).rejects.toMatchObject({ failure: 'unauthorized' });
  });

  it('rejects an unknown token', async () => {
    await expect(client.pullRecords('unknown', null)).rejects.toMatchObject({ failure: 'unauthorized' });
  });

  it('returns everything as a full snapshot on the first pull', async () => {
    await account.push(ALL_RECORDS);
    expect(await account.pull()).toEqual({ ...ALL_RECORDS, cursor: expect.any(String), isFullSnapshot: true });
  });

  it('keeps accounts apart', async () => {
    await account.push(ALL_RECORDS);
    expect(await (await signIn()).pull()).toMatchObject(NO_RECORDS);
  });

  it('returns only the records stored after the cursor', async () => {
    await account.push({ catches: [CATCH] });
    const { cursor } = await account.pull();
    await account.push({ catches: [CATCH], favourites: [FAVOURITE] });
    expect(await account.pull(cursor)).toMatchObject({ ...NO_RECORDS, favourites: [FAVOURITE], isFullSnapshot: false });
  });

  it.each([
    ['a later edit wins', [CATCH, { ...CATCH, ...LATER_DELETION }], 1],
    ['an earlier edit loses', [{ ...CATCH, ...LATER_DELETION }, CATCH], 0],
    ['a tie keeps the stored record', [CATCH, { ...CATCH, deleted: true }], 0],
  ])('merges so that %s', async (_rule, versions, winnerIndex) => {
    for (const version of versions) await account.push({ catches: [version] });
    expect((await account.pull()).catches).toEqual([versions[winnerIndex]]);
  });

  it('keeps the earliest trophy', async () => {
    for (const earnedAt of [LATER, EARLIER, LATER]) await account.push({ trophies: [{ ...TROPHY, earnedAt }] });
    expect((await account.pull()).trophies).toEqual([TROPHY]);
  });

  it('keeps a tombstone for 29 days', async () => {
    const favourites = [{ ...FAVOURITE, ...LATER_DELETION }];
    await account.push({ favourites });
    await backend.advanceClock(29 * DAY_MS);
    expect((await account.pull()).favourites).toEqual(favourites);
  });

  it('responds to a cursor older than a purged tombstone with a full snapshot', async () => {
    await account.push(ALL_RECORDS);
    const { cursor } = await account.pull();
    await account.push({ catches: [{ ...CATCH, ...LATER_DELETION }] });
    await backend.advanceClock(31 * DAY_MS);
    expect(await account.pull(cursor)).toMatchObject({ ...ALL_RECORDS, catches: [], isFullSnapshot: true });
  });

  it('never purges an emptied team slot', async () => {
    const teamSlots = [{ ...TEAM_SLOT, ...LATER_DELETION, creatureId: null }];
    await account.push({ teamSlots });
    await backend.advanceClock(31 * DAY_MS);
    expect((await account.pull()).teamSlots).toEqual(teamSlots);
  });

  it.each([
    [400, 'an id out of range', [CATCH, { ...CATCH, creatureId: 1026 }]],
    [413, 'more than 10,000 records', Array(10_001).fill(CATCH)],
  ])('returns %i and stores nothing for %s', async (status, _description, catches) => {
    expect(await account.getStatus({ method: 'POST', data: { ...ALL_RECORDS, catches } })).toBe(status);
    expect(await account.pull()).toMatchObject(NO_RECORDS);
  });

  it('returns 400 for a cursor that is not a timestamp', async () => {
    expect(await account.getStatus({ params: { since: 'yesterday' } })).toBe(400);
  });

  it('ends the session after a database restore', async () => {
    await backend.resetAccounts();
    await expect(account.pull()).rejects.toMatchObject({ failure: 'unauthorized' });
  });

  it('changes the account id after a database restore', async () => {
    await backend.resetAccounts();
    expect((await signIn(account.receipt)).accountId).not.toBe(account.accountId);
  });
});

import { expect } from 'vitest';
import { MAX_BODY_BYTES, MAX_RECORD_COUNT } from '../src/http/sizeLimits.ts';
import { test } from './support/fixtures.ts';
import { NO_RECORDS, ONE_OF_EACH, createCatches } from './support/records.ts';

test.for([
  ['catches', 'dexId', 0],
  ['catches', 'dexId', 38],
  ['catches', 'creatureId', 1026],
  ['catches', 'creatureId', 1.5],
  ['catches', 'creatureId', '25'],
  ['catches', 'deleted', undefined],
  ['catches', 'updatedAt', 'yesterday'],
  ['catches', 'updatedAt', '2027-02-30T00:00:00.000Z'],
  ['catches', 'updatedAt', '0000-01-01T00:00:00.000Z'],
  ['catches', 'updatedAt', '2027-01-01T00:00:00.0001Z'],
  ['favourites', 'creatureId', 0],
  ['teamSlots', 'slot', 7],
  ['teamSlots', 'creatureId', 1026],
  ['trophies', 'dexId', 38],
] as const)(
  'returns 400, names the field and stores nothing for %s.%s = %s',
  async ([kind, field, value], { device }) => {
    const snapshotBefore = await device.pull();
    const [validRecord] = ONE_OF_EACH[kind];
    const response = await device.requestPush({
      ...ONE_OF_EACH,
      [kind]: [validRecord, { ...validRecord, [field]: value }],
    });
    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain(`${kind}[1].${field}: `);
    expect(await device.pull()).toEqual(snapshotBefore);
  },
);

test.for(['', '{"catches":', 'null', '[]', '{}'])('returns 400 for the body "%s"', async (body, { device }) => {
  expect((await device.requestPush(body)).status).toBe(400);
});

test('returns 400 for an unknown kind of record instead of discarding it', async ({ device }) => {
  const response = await device.requestPush({ ...NO_RECORDS, badges: [{}] });
  expect(await response.json()).toMatchObject({ message: expect.stringContaining('badges') });
});

test('returns 400 and names `since` when it is not a timestamp', async ({ device }) => {
  const response = await device.requestPull("2027' OR true");
  expect(response.status).toBe(400);
  expect((await response.json()).message).toMatch(/^since: /);
});

test.for([
  ['store', { store: 'other', receipt: 'dev-first' }],
  ['receipt', { store: 'apple', receipt: '' }],
] as const)('returns 400 and names an invalid %s', async ([field, body], { server }) => {
  const response = await server.requestSession(body);
  expect(response.status).toBe(400);
  expect((await response.json()).message).toContain(`${field}: `);
});

test('accepts exactly the maximum number of records', async ({ device }) => {
  await device.push({ catches: createCatches(MAX_RECORD_COUNT) });
  expect((await device.pull()).catches).toHaveLength(MAX_RECORD_COUNT);
});

test('returns 413 and stores nothing when all kinds together exceed the record limit', async ({ device }) => {
  const response = await device.requestPush({ ...ONE_OF_EACH, catches: createCatches(MAX_RECORD_COUNT - 2) });
  expect(response.status).toBe(413);
  expect(await device.pull()).toMatchObject(NO_RECORDS);
});

const oversizedBody = JSON.stringify(ONE_OF_EACH).padEnd(MAX_BODY_BYTES + 1);

test('returns 413 and stores nothing for an oversized body', async ({ device }) => {
  expect((await device.requestPush(oversizedBody)).status).toBe(413);
  expect(await device.pull()).toMatchObject(NO_RECORDS);
});

test('returns 413 for an oversized body without Content-Length', async ({ server, device }) => {
  const response = await fetch(`${server.baseUrl}/sync`, {
    method: 'POST',
    headers: { ...device.headers, 'Content-Type': 'application/json' },
    body: new Blob([oversizedBody]).stream(),
    duplex: 'half',
  });
  expect(response.status).toBe(413);
});

test('returns 413 for an oversized sign-in', async ({ server }) => {
  expect((await server.requestSession(oversizedBody)).status).toBe(413);
});

test('closes the connection after an oversized body, whose rest it does not read', async ({ device }) => {
  expect((await device.requestPush(oversizedBody)).headers.get('Connection')).toBe('close');
});

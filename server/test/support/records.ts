import type { SyncRecords } from '../../src/sync/records.ts';

type RecordOf<Kind extends keyof SyncRecords> = SyncRecords[Kind][number];

export const EARLIER = '2027-01-01T10:00:00.001Z';
export const LATER = '2027-01-01T10:00:00.002Z';
export const NO_RECORDS: SyncRecords = { catches: [], favourites: [], teamSlots: [], trophies: [] };

export function createCatch(overrides: Partial<RecordOf<'catches'>> = {}): RecordOf<'catches'> {
  return { dexId: 1, creatureId: 25, caughtAt: EARLIER, updatedAt: EARLIER, deleted: false, ...overrides };
}

export function createFavourite(overrides: Partial<RecordOf<'favourites'>> = {}): RecordOf<'favourites'> {
  return { creatureId: 25, addedAt: EARLIER, updatedAt: EARLIER, deleted: false, ...overrides };
}

export function createTeamSlot(overrides: Partial<RecordOf<'teamSlots'>> = {}): RecordOf<'teamSlots'> {
  return { slot: 1, creatureId: 25, updatedAt: EARLIER, deleted: false, ...overrides };
}

/** Returns `count` catches with distinct keys. */
export function createCatches(count: number): SyncRecords['catches'] {
  return Array.from({ length: count }, (_, index) =>
    createCatch({ dexId: (index % 37) + 1, creatureId: Math.floor(index / 37) + 1 }),
  );
}

export const ONE_OF_EACH: SyncRecords = {
  catches: [createCatch()],
  favourites: [createFavourite()],
  teamSlots: [createTeamSlot()],
  trophies: [{ dexId: 1, earnedAt: EARLIER }],
};

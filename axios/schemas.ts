import * as v from 'valibot';

import type { components } from '@/axios/generated';
import { isCreatureId } from '@/catalog/creatures';
import { findDex } from '@/catalog/dexes';
import { TEAM_SIZE } from '@/domain/collection';

export type Session = components['schemas']['Session'];
export type SessionRequest = components['schemas']['SessionRequest'];
export type SyncRecords = components['schemas']['SyncRecords'];
export type PullResponse = components['schemas']['PullResponse'];

const timestamp = v.pipe(v.string(), v.isoTimestamp());
const creatureId = v.custom<number>(isCreatureId);
const dexId = v.pipe(
  v.number(),
  v.check((id) => findDex(id) !== undefined),
);
const slot = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(TEAM_SIZE));
const editFields = { updatedAt: timestamp, deleted: v.boolean() };

export const sessionSchema = v.object({ token: v.string(), accountId: v.string() }) satisfies v.GenericSchema<Session>;

export const syncRecordsSchema = v.object({
  catches: v.array(v.object({ dexId, creatureId, caughtAt: timestamp, ...editFields })),
  favourites: v.array(v.object({ creatureId, addedAt: timestamp, ...editFields })),
  teamSlots: v.array(v.object({ slot, creatureId: v.nullable(creatureId), ...editFields })),
  trophies: v.array(v.object({ dexId, earnedAt: timestamp })),
}) satisfies v.GenericSchema<SyncRecords>;

export const pullResponseSchema = v.object({
  ...syncRecordsSchema.entries,
  cursor: timestamp,
  isFullSnapshot: v.boolean(),
}) satisfies v.GenericSchema<PullResponse>;

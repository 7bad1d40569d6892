import { z } from '@hono/zod-openapi';

const CREATURE_COUNT = 1025;
const DEX_COUNT = 37;
const TEAM_SIZE = 6;

/** Finer precision than milliseconds is refused, because storing it would change the value. */
export const timestampSchema = z.iso
  .datetime()
  .max('1970-01-01T00:00:00.000Z'.length, 'Precision must not exceed milliseconds')
  .refine((timestamp) => timestamp >= '1970', 'Year must be 1970 or later');

const creatureId = z.int().min(1).max(CREATURE_COUNT);
const dexId = z.int().min(1).max(DEX_COUNT);
const editFields = { updatedAt: timestampSchema, deleted: z.boolean() };

// The objects are strict: ignoring an unknown field would acknowledge data that was not stored.
const catchSchema = z.strictObject({ dexId, creatureId, caughtAt: timestampSchema, ...editFields }).openapi('Catch');
const favouriteSchema = z.strictObject({ creatureId, addedAt: timestampSchema, ...editFields }).openapi('Favourite');
const teamSlotSchema = z
  .strictObject({ slot: z.int().min(1).max(TEAM_SIZE), creatureId: creatureId.nullable(), ...editFields })
  .openapi('TeamSlot');
const trophySchema = z.strictObject({ dexId, earnedAt: timestampSchema }).openapi('Trophy');

const recordLists = {
  catches: z.array(catchSchema),
  favourites: z.array(favouriteSchema),
  teamSlots: z.array(teamSlotSchema),
  trophies: z.array(trophySchema),
};

export const syncRecordsSchema = z.strictObject(recordLists).openapi('SyncRecords');

export const pullResponseSchema = z
  .object({
    ...recordLists,
    cursor: timestampSchema.openapi({ description: 'The `since` of the next pull.' }),
    isFullSnapshot: z.boolean().openapi({ description: 'Whether the response holds every record of the account.' }),
  })
  .openapi('PullResponse');

export type SyncRecords = z.infer<typeof syncRecordsSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

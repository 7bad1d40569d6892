import { catches, favourites, teamSlots, trophies } from '../db/schema.ts';

const LATEST_EDIT_WINS = { versionField: 'updatedAt', winner: 'latest' } as const;

/**
 * How each kind of record is stored and merged. `columns` maps the protocol's fields to the table's columns, and
 * `keyFields` identify a record within an account.
 */
export const recordTables = {
  catches: {
    table: catches,
    columns: {
      dexId: catches.dexId,
      creatureId: catches.creatureId,
      caughtAt: catches.caughtAt,
      updatedAt: catches.updatedAt,
      deleted: catches.deleted,
    },
    keyFields: ['dexId', 'creatureId'],
    ...LATEST_EDIT_WINS,
  },
  favourites: {
    table: favourites,
    columns: {
      creatureId: favourites.creatureId,
      addedAt: favourites.addedAt,
      updatedAt: favourites.updatedAt,
      deleted: favourites.deleted,
    },
    keyFields: ['creatureId'],
    ...LATEST_EDIT_WINS,
  },
  teamSlots: {
    table: teamSlots,
    columns: {
      slot: teamSlots.slot,
      creatureId: teamSlots.creatureId,
      updatedAt: teamSlots.updatedAt,
      deleted: teamSlots.deleted,
    },
    keyFields: ['slot'],
    ...LATEST_EDIT_WINS,
  },
  trophies: {
    table: trophies,
    columns: { dexId: trophies.dexId, earnedAt: trophies.earnedAt },
    keyFields: ['dexId'],
    versionField: 'earnedAt',
    winner: 'earliest',
  },
} as const;

export type RecordKind = keyof typeof recordTables;
export type RecordTable = (typeof recordTables)[RecordKind];

export const RECORD_KINDS = Object.keys(recordTables) as RecordKind[];

import type { SyncRecords } from '@/axios/schemas';

export type RecordKind = keyof SyncRecords;

interface SyncTable {
  /** Identify a record. */
  keyFields: readonly string[];
  valueFields: readonly string[];
  /** Decides which of two versions of a record wins. It is one of `valueFields`. */
  versionField: 'updatedAt' | 'earnedAt';
  winner: 'latest' | 'earliest';
}

function defineEditableTable(keyFields: string[], valueField: string): SyncTable {
  return { keyFields, valueFields: [valueField, 'updatedAt', 'deleted'], versionField: 'updatedAt', winner: 'latest' };
}

/**
 * Tables and columns have the protocol's names. Trophies are pushed first, so that another device never sees a complete
 * dex without its trophy.
 */
export const SYNC_TABLES: Record<RecordKind, SyncTable> = {
  trophies: { keyFields: ['dexId'], valueFields: ['earnedAt'], versionField: 'earnedAt', winner: 'earliest' },
  teamSlots: defineEditableTable(['slot'], 'creatureId'),
  favourites: defineEditableTable(['creatureId'], 'addedAt'),
  catches: defineEditableTable(['dexId', 'creatureId'], 'caughtAt'),
};

export const RECORD_KINDS = Object.keys(SYNC_TABLES) as RecordKind[];

export function countRecords(records: SyncRecords): number {
  return RECORD_KINDS.reduce((total, kind) => total + records[kind].length, 0);
}

export function getFields(kind: RecordKind): string[] {
  return [...SYNC_TABLES[kind].keyFields, ...SYNC_TABLES[kind].valueFields];
}

/** Returns a SELECT of `fields` from one parameter, a JSON array of records, so any number takes one statement. */
export function buildJsonSelect(fields: readonly string[]): string {
  return `SELECT ${fields.map((field) => `value ->> '${field}' AS ${field}`).join(', ')} FROM json_each(?)`;
}

import type { PullResponse, SyncRecords } from '@/axios/schemas';
import { RECORD_KINDS, SYNC_TABLES, type RecordKind } from '@/db/syncTables';

const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const PURGED_KINDS: RecordKind[] = ['catches', 'favourites'];

type RecordFields = Record<string, unknown>;

interface StoredRecord {
  kind: RecordKind;
  record: RecordFields;
  storedAt: number;
}

export interface MemoryAccount {
  push(records: SyncRecords, now: number): void;
  pull(since: number | null): PullResponse;
  purgeTombstones(now: number): void;
}

function isWinningVersion(kind: RecordKind, record: RecordFields, other: RecordFields): boolean {
  const { versionField, winner } = SYNC_TABLES[kind];
  const differenceMs = Date.parse(String(record[versionField])) - Date.parse(String(other[versionField]));
  return winner === 'latest' ? differenceMs > 0 : differenceMs < 0;
}

/** The records and cursor of one account of the in-memory server. */
export function createMemoryAccount(createdAt: number): MemoryAccount {
  const recordsByKey = new Map<string, StoredRecord>();
  let cursor = createdAt;
  let purgedThrough = -Infinity;

  function mergeRecord(kind: RecordKind, record: RecordFields): void {
    const key = [kind, ...SYNC_TABLES[kind].keyFields.map((field) => String(record[field]))].join('/');
    const stored = recordsByKey.get(key);
    if (!stored || isWinningVersion(kind, record, stored.record)) {
      recordsByKey.set(key, { kind, record, storedAt: cursor });
    }
  }

  return {
    push(records, now) {
      cursor = Math.max(now, cursor + 1);
      for (const kind of RECORD_KINDS) records[kind].forEach((record) => mergeRecord(kind, record));
    },
    pull(since) {
      const isFullSnapshot = since === null || purgedThrough > since;
      const records: Record<RecordKind, RecordFields[]> = { catches: [], favourites: [], teamSlots: [], trophies: [] };
      for (const { kind, record, storedAt } of recordsByKey.values()) {
        if (isFullSnapshot || storedAt > since) records[kind].push(record);
      }
      return { ...(records as SyncRecords), cursor: new Date(cursor).toISOString(), isFullSnapshot };
    },
    purgeTombstones(now) {
      for (const [key, { kind, record, storedAt }] of recordsByKey) {
        if (!PURGED_KINDS.includes(kind) || !record.deleted || storedAt >= now - TOMBSTONE_RETENTION_MS) continue;
        recordsByKey.delete(key);
        purgedThrough = Math.max(purgedThrough, storedAt);
      }
    },
  };
}

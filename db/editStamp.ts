/**
 * The assignments of an upsert that mark a row as edited on this device. `updatedAt` becomes
 * max(now, previous + 1 ms), so an edit wins over the value it replaces even if the clock went back.
 * Timestamps are stored in `Date.toISOString` format, which sorts as text.
 */
export const EDIT_STAMP_SQL = `
  updatedAt = max(excluded.updatedAt, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds')),
  deleted = excluded.deleted,
  isPending = 1`;

import type { SqlDatabase } from '@/services/sqlDatabase';

/** The migration at index N takes the schema from version N to N + 1. Append only: devices have run the others. */
const MIGRATIONS = [
  `CREATE TABLE catches (
     dexId INTEGER NOT NULL,
     creatureId INTEGER NOT NULL,
     caughtAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     isPending INTEGER NOT NULL,
     PRIMARY KEY (dexId, creatureId)
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE favourites (
     creatureId INTEGER PRIMARY KEY,
     addedAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     isPending INTEGER NOT NULL
   ) STRICT;

   CREATE TABLE teamSlots (
     slot INTEGER PRIMARY KEY,
     creatureId INTEGER,
     updatedAt TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     isPending INTEGER NOT NULL
   ) STRICT;

   CREATE TABLE trophies (
     dexId INTEGER PRIMARY KEY,
     earnedAt TEXT NOT NULL,
     isPending INTEGER NOT NULL
   ) STRICT;

   CREATE TABLE syncState (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     accountId TEXT,
     cursor TEXT
   ) STRICT;
   INSERT INTO syncState (id) VALUES (1);`,
];

/** Runs each outstanding migration in its own transaction. Rejects, changing nothing, if the schema is newer. */
export async function migrateDatabase(
  connection: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`Database user_version ${storedVersion} is newer than supported version ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

import { migrateDatabase } from '@/db/migrations';
import { createUserDatabase } from '@/db/userDatabase';
import { openSqlJsDatabase } from '@/scripts/support/sqlJsDatabase';
import { queryRows } from '@/test/support/testDatabase';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

let connection;

beforeEach(async () => {
  connection = await openSqlJsDatabase();
});

async function readVersion() {
  const [{ user_version }] = await connection.getAllAsync('PRAGMA user_version', []);
  return user_version;
}

const readNotes = () => connection.getAllAsync('SELECT * FROM notes', []);

describe('migrateDatabase', () => {
  it('runs only the migrations after the stored version', async () => {
    await migrateDatabase(connection, [CREATE_NOTES]);

    await migrateDatabase(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 3']);

    expect(await readNotes()).toEqual([{ text: 'kept', rank: 3 }]);
    expect(await readVersion()).toBe(2);
  });

  it('rolls a failed migration back together with its version', async () => {
    await expect(migrateDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes; invalid'])).rejects.toThrow(
      'syntax error',
    );

    expect(await readNotes()).toEqual([{ text: 'kept' }]);
    expect(await readVersion()).toBe(1);
  });

  it('rejects a newer schema and leaves the file unchanged', async () => {
    await connection.execAsync(`${CREATE_NOTES}; PRAGMA user_version = 99`);
    const fileBytes = connection.exportFile();

    await expect(migrateDatabase(connection)).rejects.toThrow('user_version 99 is newer');

    expect(connection.exportFile()).toEqual(fileBytes);
  });
});

describe('createUserDatabase', () => {
  it('opens the connection once for concurrent transactions', async () => {
    const openConnection = jest.fn().mockResolvedValue(connection);
    const database = createUserDatabase(openConnection);

    await Promise.all([queryRows(database, 'SELECT 1'), queryRows(database, 'SELECT 2')]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it('opens again after a failed open', async () => {
    const database = createUserDatabase(
      jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(connection),
    );
    await expect(queryRows(database, 'SELECT 1')).rejects.toThrow('locked');

    expect(await queryRows(database, 'SELECT * FROM catches')).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = createUserDatabase(() => Promise.resolve(connection));
    await database.runTransaction(() => connection.execAsync('CREATE TABLE notes (text TEXT)'));

    const results = await Promise.allSettled([
      database.runTransaction(async () => {
        await connection.execAsync("INSERT INTO notes VALUES ('discarded')");
        await new Promise((resolve) => setImmediate(resolve));
        throw new Error('failed');
      }),
      queryRows(database, "INSERT INTO notes VALUES ('kept')"),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(await readNotes()).toEqual([{ text: 'kept' }]);
  });
});

import { cors } from 'hono/cors';
import { resetAccountsAfterRestore } from '../../src/accounts/sessions.ts';
import { openDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { purgeTombstones } from '../../src/sync/purgeTombstones.ts';
import { createTestDatabase } from './testDatabase.ts';
import { startTestServer } from './testServer.ts';

// The app's contract and browser tests fork this file. It sends its port, replies to each command, and drops its database
// when the parent disconnects.

type Command = { name: 'advanceClock'; milliseconds: number } | { name: 'resetAccounts' };

let clockOffsetMs = 0;
const getNow = () => new Date(Date.now() + clockOffsetMs);

const testDatabase = await createTestDatabase();
const database = openDatabase(testDatabase.url, createLogger('silent'));
const server = await startTestServer(testDatabase.url, { getNow, extraMiddleware: [cors()] });

process.on('message', async (command: Command) => {
  if (command.name === 'advanceClock') {
    clockOffsetMs += command.milliseconds;
    await purgeTombstones(database, getNow());
  } else {
    await resetAccountsAfterRestore(database);
  }
  process.send?.({ isDone: true });
});

process.once('disconnect', async () => {
  await Promise.all([server.stop(), database.$client.end()]);
  await testDatabase.drop();
});

process.send?.({ port: server.port });

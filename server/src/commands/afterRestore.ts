import { resetAccountsAfterRestore } from '../accounts/sessions.ts';
import { openDatabase } from '../db/database.ts';
import { runEntryPoint } from '../runEntryPoint.ts';

await runEntryPoint(async (environment, logger) => {
  const database = openDatabase(environment.DATABASE_URL, logger);
  const accountCount = await resetAccountsAfterRestore(database);
  await database.$client.end();
  logger.info({ accountCount }, 'Deleted all sessions and regenerated all account ids');
});

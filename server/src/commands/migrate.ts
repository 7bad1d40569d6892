import { migrateDatabase } from '../db/migrateDatabase.ts';
import { runEntryPoint } from '../runEntryPoint.ts';

await runEntryPoint(async (environment, logger) => {
  await migrateDatabase(environment.DATABASE_URL);
  logger.info('The database schema is up to date');
});

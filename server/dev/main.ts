import { cors } from 'hono/cors';
import { migrateDatabase } from '../src/db/migrateDatabase.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { runServer } from '../src/server.ts';
import { devVerifiers } from './devVerifiers.ts';

await runEntryPoint(async (environment, logger) => {
  await migrateDatabase(environment.DATABASE_URL);
  // Only the browser preview needs CORS.
  await runServer({ environment, logger, verifiers: devVerifiers, extraMiddleware: [cors()] });
});

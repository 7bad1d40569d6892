import { runEntryPoint } from '../src/runEntryPoint.ts';

// Runs before `node --watch`, which would wait for a file change instead of exiting on an invalid environment.
await runEntryPoint((_environment, logger) => {
  logger.info('Starting the development server, which accepts dev-<name> receipts');
});

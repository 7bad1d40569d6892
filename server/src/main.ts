import { createStoreVerifiers } from './receipts/storeVerifiers.ts';
import { runEntryPoint } from './runEntryPoint.ts';
import { runServer } from './server.ts';

await runEntryPoint((environment, logger) =>
  runServer({ environment, logger, verifiers: createStoreVerifiers(environment) }),
);

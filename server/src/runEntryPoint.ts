import { ConfigurationError, loadEnvironment, type Environment } from './environment.ts';
import { createLogger } from './logger.ts';
import type { Logger } from 'pino';

/** Runs `main` with the validated environment. A failure is reported once and exits with status 1. */
export async function runEntryPoint(
  main: (environment: Environment, logger: Logger) => Promise<void> | void,
): Promise<void> {
  try {
    const environment = loadEnvironment();
    await main(environment, createLogger(environment.LOG_LEVEL));
  } catch (error) {
    if (error instanceof ConfigurationError) process.stderr.write(`${error.message}\n`);
    else createLogger('fatal', process.stderr).fatal({ err: error }, 'Command failed');
    process.exit(1);
  }
}

import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';
import { purgeTombstones } from './purgeTombstones.ts';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

/** Purges tombstones now and then hourly. Returns a function that stops the schedule and awaits the current run. */
export function schedulePurge(database: Database, getNow: () => Date, logger: Logger): () => Promise<void> {
  const abortController = new AbortController();

  async function runPurge(): Promise<void> {
    try {
      const purgedCount = await purgeTombstones(database, getNow(), abortController.signal);
      if (purgedCount > 0) logger.info({ purgedCount }, 'Purged tombstones');
    } catch (error) {
      logger.error({ err: error }, 'Tombstone purge failed');
    }
  }

  let currentRun = runPurge();
  const timer = setInterval(() => {
    currentRun = currentRun.then(runPurge);
  }, PURGE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    abortController.abort();
    return currentRun;
  };
}

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createApp } from '../src/app.ts';
import { DEFAULT_RATE_LIMITS } from '../src/http/rateLimits.ts';
import { createLogger } from '../src/logger.ts';

export const OPENAPI_FILE = new URL('../openapi.json', import.meta.url);

/** Returns the content of openapi.json. No request is served, so the pool never connects. */
export function renderOpenApiDocument(): string {
  const app = createApp({
    database: drizzle(new pg.Pool()),
    logger: createLogger('silent'),
    verifiers: {},
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxies: [],
    getNow: () => new Date(),
  });
  const document = app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Chatterdex sync', version: '1.0.0' } });
  return `${JSON.stringify(document, null, 2)}\n`;
}

import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { OPENAPI_FILE, renderOpenApiDocument } from '../scripts/openApiDocument.ts';
import { createLogger } from '../src/logger.ts';
import { test } from './support/fixtures.ts';
import { ONE_OF_EACH, createCatches } from './support/records.ts';

test('openapi.json matches the routes (run `npm run openapi:generate`)', () => {
  expect(readFileSync(OPENAPI_FILE, 'utf8')).toBe(renderOpenApiDocument());
});

test('compresses a pull', async ({ device }) => {
  await device.push({ catches: createCatches(100) });
  expect((await device.requestPull()).headers.get('Content-Encoding')).toBe('gzip');
});

test('forbids caching a pull', async ({ device }) => {
  expect((await device.requestPull()).headers.get('Cache-Control')).toBe('no-store');
});

test('responds to an unknown route in the common error shape', async ({ server }) => {
  const response = await fetch(`${server.baseUrl}/unknown`);
  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({ message: 'No such route', requestId: response.headers.get('X-Request-Id') });
});

test('logs each request as JSON with its request id', async ({ startInstance }) => {
  const entries: object[] = [];
  const server = await startInstance({
    logger: createLogger('info', { write: (line) => entries.push(JSON.parse(line)) }),
  });
  const requestId = (await server.requestHealth()).headers.get('X-Request-Id');
  expect(entries.at(-1)).toMatchObject({ requestId, method: 'GET', route: '/health', status: 200 });
});

test('logs no token and no receipt', async ({ startInstance }) => {
  const lines: string[] = [];
  const server = await startInstance({ logger: createLogger('debug', { write: (line) => lines.push(line) }) });
  const device = await server.signIn('dev-secret');
  await device.push(ONE_OF_EACH);
  await device.requestPull(device.token);
  await fetch(`${server.baseUrl}/${device.token}`);
  await server.requestSession({ store: 'apple', receipt: 'forged-secret' });
  await server.requestSession('{"receipt": "malformed-secret');
  expect(lines.length).toBeGreaterThanOrEqual(6);
  expect(lines.join()).not.toMatch(new RegExp(`${device.token}|secret`));
});

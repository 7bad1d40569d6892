import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import type { AppDependencies, AppEnv } from '../http/context.ts';
import { describeError, describeJson, invalidRequestResponse, rateLimitedResponse } from '../http/errors.ts';
import { limitByAccount, limitByAddress } from '../http/rateLimits.ts';
import { requireSession } from '../http/requireSession.ts';
import { MAX_BODY_BYTES, MAX_RECORD_COUNT, limitBodySize, limitRecordCount } from '../http/sizeLimits.ts';
import { pullRecords } from '../sync/pullRecords.ts';
import { pushRecords } from '../sync/pushRecords.ts';
import { pullResponseSchema, syncRecordsSchema, timestampSchema } from '../sync/records.ts';

const security = [{ bearer: [] }];

const errorResponses = {
  400: invalidRequestResponse,
  401: describeError('The bearer token is missing or invalid.'),
  429: rateLimitedResponse,
};

const pushRoute = createRoute({
  method: 'post',
  path: '/sync',
  operationId: 'pushRecords',
  summary: 'Merge changed records into the account',
  security,
  middleware: [limitBodySize, limitRecordCount],
  request: { body: { required: true, ...describeJson(syncRecordsSchema, 'The changed records.') } },
  responses: {
    204: { description: 'Every record was merged.' },
    ...errorResponses,
    413: describeError(`The body exceeds ${MAX_BODY_BYTES} bytes or ${MAX_RECORD_COUNT} records.`),
  },
});

const pullRoute = createRoute({
  method: 'get',
  path: '/sync',
  operationId: 'pullRecords',
  summary: 'Read the records stored since the previous pull',
  security,
  request: {
    query: z.object({
      since: timestampSchema.optional().openapi({ description: 'The `cursor` of the previous pull, if any.' }),
    }),
  },
  responses: { 200: describeJson(pullResponseSchema, 'The records and the next cursor.'), ...errorResponses },
});

export function registerSyncRoutes(app: OpenAPIHono<AppEnv>, dependencies: AppDependencies): void {
  const { database, rateLimits, trustedProxies, getNow } = dependencies;
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  app.use(
    '/sync',
    limitByAddress(rateLimits.syncsPerAddress, trustedProxies),
    requireSession(database),
    limitByAccount(rateLimits.syncsPerAccount),
  );

  app.openapi(pushRoute, async (context) => {
    await pushRecords(database, context.var.accountId, context.req.valid('json'), getNow());
    return context.body(null, 204);
  });

  app.openapi(pullRoute, async (context) => {
    const { since } = context.req.valid('query');
    return context.json(await pullRecords(database, context.var.accountId, since), 200);
  });
}

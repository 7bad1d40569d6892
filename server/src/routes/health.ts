import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { HTTPException } from 'hono/http-exception';
import { accounts } from '../db/schema.ts';
import type { AppDependencies, AppEnv } from '../http/context.ts';
import { describeError, describeJson } from '../http/errors.ts';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Report whether the instance can serve requests',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The database responds.'),
    503: describeError('The database is unreachable or was never migrated.'),
  },
});

export function registerHealthRoute(app: OpenAPIHono<AppEnv>, { database }: AppDependencies): void {
  app.openapi(healthRoute, async (context) => {
    try {
      await database.select({ id: accounts.id }).from(accounts).limit(1);
    } catch (error) {
      context.var.logger.error({ err: error }, 'Health check failed');
      throw new HTTPException(503, { message: 'The database is unavailable' });
    }
    return context.json({ status: 'ok' as const }, 200);
  });
}

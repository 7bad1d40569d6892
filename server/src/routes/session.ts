import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { HTTPException } from 'hono/http-exception';
import { createSession } from '../accounts/sessions.ts';
import type { AppDependencies, AppEnv } from '../http/context.ts';
import { describeError, describeJson, invalidRequestResponse, rateLimitedResponse } from '../http/errors.ts';
import { limitByAddress } from '../http/rateLimits.ts';
import { MAX_BODY_BYTES, limitBodySize } from '../http/sizeLimits.ts';
import { STORES, verifyReceipt } from '../receipts/verifier.ts';

const MAX_RECEIPT_LENGTH = 32_768;

const sessionRequestSchema = z
  .object({
    store: z.enum(STORES),
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH).openapi({
      description: 'The JWS representation of a StoreKit 2 transaction, or a Play Billing purchase token.',
    }),
  })
  .openapi('SessionRequest');

const sessionSchema = z.object({ token: z.string(), accountId: z.uuid() }).openapi('Session');

const sessionRoute = createRoute({
  method: 'post',
  path: '/auth/session',
  operationId: 'createSession',
  summary: 'Exchange a Plus receipt for a bearer token, creating the account on first use',
  request: { body: { required: true, ...describeJson(sessionRequestSchema, 'The proof of purchase.') } },
  responses: {
    200: describeJson(sessionSchema, 'The receipt is valid.'),
    400: invalidRequestResponse,
    401: describeError('The receipt is forged, revoked, pending, or for another product or app.'),
    413: describeError(`The body exceeds ${MAX_BODY_BYTES} bytes.`),
    429: rateLimitedResponse,
    503: describeError('The store is unreachable or not configured.'),
  },
});

export function registerSessionRoute(app: OpenAPIHono<AppEnv>, dependencies: AppDependencies): void {
  const { database, verifiers, rateLimits, trustedProxies, getNow } = dependencies;
  app.use(sessionRoute.path, limitByAddress(rateLimits.signInsPerAddress, trustedProxies), limitBodySize);

  app.openapi(sessionRoute, async (context) => {
    const { store, receipt } = context.req.valid('json');
    const verification = await verifyReceipt(verifiers, store, receipt);
    switch (verification.outcome) {
      case 'verified':
        return context.json(await createSession(database, verification.accountKeys, getNow()), 200);
      case 'rejected':
        context.var.logger.info({ store, reason: verification.reason }, 'Receipt rejected');
        throw new HTTPException(401, { message: 'The receipt is not a valid Plus purchase' });
      case 'unavailable':
        context.var.logger.error({ store, reason: verification.reason }, 'Store unavailable');
        throw new HTTPException(503, { message: `Receipts of store "${store}" cannot be verified now` });
    }
  });
}

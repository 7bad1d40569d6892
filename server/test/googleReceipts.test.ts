import type { IncomingMessage } from 'node:http';
import { auth } from '@googleapis/androidpublisher';
import { expect } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { createGoogleVerifier } from '../src/receipts/googleVerifier.ts';
import { test as baseTest } from './support/fixtures.ts';
import { startMockHttpServer } from './support/mockHttpServer.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.chatterdex/purchases/productsv2/tokens';

function createPurchase(purchaseState: string, productId = 'app.chatterdex.plus') {
  return { purchaseStateContext: { purchaseState }, productLineItem: [{ productId }] };
}

const test = baseTest.extend('google', async ({ startInstance }) => {
  const mock = {
    oauthStatus: 200,
    purchaseStatus: 200,
    purchase: createPurchase('PURCHASED') as object,
    isDisconnecting: false,
    purchaseRequests: [] as IncomingMessage[],
    logLines: [] as string[],
  };
  const rootUrl = await startMockHttpServer((request, response) => {
    const sendJson = (status: number, body: object) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    if (request.url === '/token') return sendJson(mock.oauthStatus, { access_token: 'access-token', expires_in: 3600 });
    mock.purchaseRequests.push(request);
    return mock.isDisconnecting ? request.destroy() : sendJson(mock.purchaseStatus, mock.purchase);
  });
  const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${rootUrl}/token` } });
  authClient.setCredentials({ refresh_token: 'refresh-token' });
  const server = await startInstance({
    verifiers: { google: createGoogleVerifier({ authClient, rootUrl }) },
    logger: createLogger('debug', { write: (line) => mock.logLines.push(line) }),
  });
  return Object.assign(mock, {
    requestSession: (receipt = 'purchase-token') => server.requestSession({ store: 'google', receipt }),
  });
});

test('accepts a completed Plus purchase', async ({ google }) => {
  expect((await google.requestSession()).status).toBe(200);
});

test("looks the token up under the app's package name, with the server's credentials", async ({ google }) => {
  await google.requestSession();
  expect(google.purchaseRequests).toMatchObject([
    { url: `${PURCHASES_PATH}/purchase-token`, headers: { authorization: 'Bearer access-token' } },
  ]);
});

test('keeps the receipt inside one path segment', async ({ google }) => {
  await google.requestSession('../a/b?c#d');
  expect(google.purchaseRequests[0]?.url).toBe(`${PURCHASES_PATH}/..%2Fa%2Fb%3Fc%23d`);
});

test('gives each purchase token its own account', async ({ google }) => {
  const getAccountId = async (receipt: string) => (await (await google.requestSession(receipt)).json()).accountId;
  const accountIds = [await getAccountId('first'), await getAccountId('second'), await getAccountId('first')];
  expect(accountIds.map((accountId) => accountId === accountIds[0])).toEqual([true, false, true]);
});

test.for(
  Object.entries({
    pending: createPurchase('PENDING'),
    refunded: createPurchase('CANCELLED'),
    tip: createPurchase('PURCHASED', 'app.chatterdex.tip.medium'),
  }),
)('returns 401 for a %s purchase', async ([, purchase], { google }) => {
  google.purchase = purchase;
  expect((await google.requestSession()).status).toBe(401);
});

test.for([400, 404, 410])(
  'returns 401 for a forged or other-app token, which Google rejects with %i',
  async (status, { google }) => {
    google.purchaseStatus = status;
    expect((await google.requestSession()).status).toBe(401);
  },
);

test.for([401, 403, 429, 500, 503])('returns 503 when Google returns %i', async (status, { google }) => {
  google.purchaseStatus = status;
  expect((await google.requestSession()).status).toBe(503);
});

test("returns 503 when the OAuth endpoint refuses the server's credentials with 400", async ({ google }) => {
  google.oauthStatus = 400;
  expect((await google.requestSession()).status).toBe(503);
});

test('returns 503 when the connection to Google fails', async ({ google }) => {
  google.isDisconnecting = true;
  expect((await google.requestSession()).status).toBe(503);
});

test('logs a failed lookup without the purchase token', async ({ google }) => {
  google.isDisconnecting = true;
  await google.requestSession('secret-purchase-token');
  expect(google.logLines.join()).toContain('Store unavailable');
  expect(google.logLines.join()).not.toContain('secret-purchase-token');
});

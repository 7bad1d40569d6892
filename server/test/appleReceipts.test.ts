import { expect } from 'vitest';
import { createAppleVerifier } from '../src/receipts/appleVerifier.ts';
import { createCertificateChain } from './support/appleCertificates.ts';
import { test as baseTest } from './support/fixtures.ts';
import { startMockHttpServer } from './support/mockHttpServer.ts';

const { rootCertificate, signTransaction } = createCertificateChain();

const test = baseTest.extend({
  server: async ({ startInstance }, provide) => {
    const apple = createAppleVerifier({ rootCertificate, appAppleId: 1, enableOnlineChecks: false });
    await provide(await startInstance({ verifiers: { apple } }));
  },
});

function replaceSignature(receipt: string, signature: string): string {
  return receipt.replace(/[^.]+$/, signature);
}

test.for(['Production', 'Sandbox'])('accepts a Plus transaction from %s', async (environment, { server }) => {
  const response = await server.requestSession({ store: 'apple', receipt: signTransaction({ environment }) });
  expect(response.status).toBe(200);
});

test.for(
  Object.entries({
    'signed by another chain': createCertificateChain().signTransaction(),
    'changed after signing': replaceSignature(
      signTransaction(),
      signTransaction({ productId: 'app.chatterdex.tip.small' }).split('.')[2],
    ),
    'without a signature': replaceSignature(signTransaction(), ''),
    'for a tip': signTransaction({ productId: 'app.chatterdex.tip.large' }),
    'that was revoked': signTransaction({ revocationDate: Date.now() }),
    'of another app': signTransaction({ bundleId: 'app.other' }),
    'from Xcode': signTransaction({ environment: 'Xcode' }),
    'from local testing': signTransaction({ environment: 'LocalTesting' }),
    'without an original transaction id': signTransaction({ originalTransactionId: undefined }),
    'in the development format': 'dev-first',
  }),
)('returns 401 for a receipt %s', async ([, receipt], { server }) => {
  expect((await server.requestSession({ store: 'apple', receipt })).status).toBe(401);
});

test('finds the same account after a repurchase', async ({ server }) => {
  const first = await server.signIn(signTransaction({ appTransactionId: '1', originalTransactionId: '11' }));
  const second = await server.signIn(signTransaction({ appTransactionId: '1', originalTransactionId: '12' }));
  expect(second.accountId).toBe(first.accountId);
});

test('finds the same account whether or not the transaction has an appTransactionId', async ({ server }) => {
  const first = await server.signIn(signTransaction({ originalTransactionId: '21' }));
  const second = await server.signIn(signTransaction({ appTransactionId: '2', originalTransactionId: '21' }));
  expect(second.accountId).toBe(first.accountId);
});

test('keeps a Sandbox purchase apart from a Production purchase with the same ids', async ({ server }) => {
  const production = await server.signIn(signTransaction({ appTransactionId: '3' }));
  const sandbox = await server.signIn(signTransaction({ appTransactionId: '3', environment: 'Sandbox' }));
  expect(sandbox.accountId).not.toBe(production.accountId);
});

test('returns 503 while the OCSP responder fails', async ({ startInstance }) => {
  const chain = createCertificateChain(
    await startMockHttpServer((_request, response) => response.writeHead(500).end()),
  );
  const apple = createAppleVerifier({
    rootCertificate: chain.rootCertificate,
    appAppleId: 1,
    enableOnlineChecks: true,
  });
  const server = await startInstance({ verifiers: { apple } });
  expect((await server.requestSession({ store: 'apple', receipt: chain.signTransaction() })).status).toBe(503);
});

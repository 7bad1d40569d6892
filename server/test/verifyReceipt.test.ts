import { expect, onTestFinished, test, vi } from 'vitest';
import { STORE_TIMEOUT_MS, verifyReceipt } from '../src/receipts/verifier.ts';

test('reports a store that is not configured as unavailable', async () => {
  expect(await verifyReceipt({}, 'apple', 'receipt')).toMatchObject({ outcome: 'unavailable' });
});

test('reports a store that does not respond as unavailable', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const verification = verifyReceipt({ apple: () => new Promise(() => undefined) }, 'apple', 'receipt');
  vi.advanceTimersByTime(STORE_TIMEOUT_MS);
  expect(await verification).toMatchObject({ outcome: 'unavailable' });
});

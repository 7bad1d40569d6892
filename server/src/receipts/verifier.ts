export const APPLICATION_ID = 'app.chatterdex';
export const PLUS_PRODUCT_ID = 'app.chatterdex.plus';
export const STORES = ['apple', 'google'] as const;

/** Shorter than the app's 10 s timeout, so that the app receives the 503. */
export const STORE_TIMEOUT_MS = 8_000;

export type Store = (typeof STORES)[number];

/** `reason` is logged, so it never contains the receipt or a store library's message, which can quote it. */
export type Verification =
  | { outcome: 'verified'; accountKeys: string[] }
  | { outcome: 'rejected'; reason: string }
  | { outcome: 'unavailable'; reason: string };

export type ReceiptVerifier = (receipt: string) => Promise<Verification>;
export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;

/** Reports a store that is not configured, or that takes longer than `STORE_TIMEOUT_MS`, as unavailable. */
export async function verifyReceipt(verifiers: ReceiptVerifiers, store: Store, receipt: string): Promise<Verification> {
  const verifier = verifiers[store];
  if (!verifier) return { outcome: 'unavailable', reason: 'The store is not configured' };

  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<Verification>((resolve) => {
    timer = setTimeout(() => {
      resolve({ outcome: 'unavailable', reason: `No response within ${STORE_TIMEOUT_MS} ms` });
    }, STORE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([verifier(receipt), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

import type { ReceiptVerifier, ReceiptVerifiers } from '../src/receipts/verifier.ts';

const verifyDevReceipt: ReceiptVerifier = (receipt) =>
  Promise.resolve(
    /^dev-.+/.test(receipt)
      ? { outcome: 'verified', accountKeys: [receipt] }
      : { outcome: 'rejected', reason: 'The receipt does not match dev-<name>' },
  );

/** Accepts `dev-<name>`, from either store, as the receipt of account `<name>`. */
export const devVerifiers: ReceiptVerifiers = { apple: verifyDevReceipt, google: verifyDevReceipt };

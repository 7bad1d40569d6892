import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, PLUS_PRODUCT_ID, type ReceiptVerifier, type Verification } from './verifier.ts';

export interface AppleVerifierOptions {
  rootCertificate: Buffer;
  appAppleId: number;
  /** Checks the signing certificates for revocation through OCSP. */
  enableOnlineChecks: boolean;
}

function checkTransaction(transaction: JWSTransactionDecodedPayload): Verification {
  const { productId, revocationDate, environment, appTransactionId, originalTransactionId } = transaction;
  if (productId !== PLUS_PRODUCT_ID) return { outcome: 'rejected', reason: `productId is not ${PLUS_PRODUCT_ID}` };
  if (revocationDate !== undefined) return { outcome: 'rejected', reason: 'revocationDate is set' };
  if (!originalTransactionId) return { outcome: 'rejected', reason: 'originalTransactionId is missing' };

  // Sandbox ids are unrelated to production ids. `appTransactionId` is constant across repurchases, but is optional.
  const prefix = `apple:${String(environment)}`;
  const accountKeys = [`${prefix}:transaction:${originalTransactionId}`];
  if (appTransactionId) accountKeys.unshift(`${prefix}:app:${appTransactionId}`);
  return { outcome: 'verified', accountKeys };
}

/** Verifies the JWS representation of a StoreKit 2 transaction. */
export function createAppleVerifier(options: AppleVerifierOptions): ReceiptVerifier {
  const { rootCertificate, enableOnlineChecks, appAppleId } = options;
  // App Review and TestFlight use Sandbox. XCODE and LOCAL_TESTING skip the signature check: never add them.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier([rootCertificate], enableOnlineChecks, environment, APPLICATION_ID, appAppleId),
  );

  return async (receipt) => {
    for (const verifier of verifiers) {
      try {
        return checkTransaction(await verifier.verifyAndDecodeTransaction(receipt));
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.INVALID_ENVIRONMENT) continue;
        const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        return { outcome: isRetryable ? 'unavailable' : 'rejected', reason: VerificationStatus[error.status] };
      }
    }
    return { outcome: 'rejected', reason: 'environment is neither Production nor Sandbox' };
  };
}

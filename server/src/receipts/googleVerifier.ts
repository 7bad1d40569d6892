import { androidpublisher, type androidpublisher_v3, type auth } from '@googleapis/androidpublisher';
import {
  APPLICATION_ID,
  PLUS_PRODUCT_ID,
  STORE_TIMEOUT_MS,
  type ReceiptVerifier,
  type Verification,
} from './verifier.ts';

/** Every other status, 401 and 403 included, concerns the server's credentials or Google's availability. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

export interface GoogleVerifierOptions {
  authClient: InstanceType<typeof auth.OAuth2>;
  /** The API's origin. Defaults to Google's. */
  rootUrl?: string;
}

function getHttpStatus(error: unknown): number | undefined {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' ? error.status : undefined;
}

function checkPurchase(purchase: androidpublisher_v3.Schema$ProductPurchaseV2, purchaseToken: string): Verification {
  const purchaseState = purchase.purchaseStateContext?.purchaseState;
  if (!purchaseState) return { outcome: 'unavailable', reason: 'The response has no purchaseState' };
  if (purchaseState !== 'PURCHASED') return { outcome: 'rejected', reason: `purchaseState is ${purchaseState}` };
  if (!purchase.productLineItem?.some(({ productId }) => productId === PLUS_PRODUCT_ID)) {
    return { outcome: 'rejected', reason: `productId is not ${PLUS_PRODUCT_ID}` };
  }
  return { outcome: 'verified', accountKeys: [`google:${purchaseToken}`] };
}

/** Verifies a Play Billing purchase token with the Google Play Developer API. */
export function createGoogleVerifier({ authClient, rootUrl }: GoogleVerifierOptions): ReceiptVerifier {
  const { productsv2 } = androidpublisher({ version: 'v3', auth: authClient, rootUrl }).purchases;

  return async (purchaseToken) => {
    // A separate step, because the OAuth endpoint also returns 400, for invalid server credentials.
    try {
      await authClient.getAccessToken();
    } catch (error) {
      return {
        outcome: 'unavailable',
        reason: `Access token request failed, status ${getHttpStatus(error) ?? 'none'}`,
      };
    }
    try {
      const { data } = await productsv2.getproductpurchasev2(
        { packageName: APPLICATION_ID, token: purchaseToken },
        { timeout: STORE_TIMEOUT_MS, retry: false },
      );
      return checkPurchase(data, purchaseToken);
    } catch (error) {
      const status = getHttpStatus(error);
      const isInvalidToken = status !== undefined && INVALID_TOKEN_STATUSES.includes(status);
      const reason = `Purchase request failed, status ${status ?? 'none'}`;
      return { outcome: isInvalidToken ? 'rejected' : 'unavailable', reason };
    }
  };
}

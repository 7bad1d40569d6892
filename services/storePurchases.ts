import { storeBillingModule, type CompletedPurchase } from '@/modules/store-billing';
import type { Prices, TipSize } from '@/services/billing';

export const PLUS_PRODUCT_ID = 'app.chatterdex.plus';

export const TIP_PRODUCT_IDS: Record<TipSize, string> = {
  small: 'app.chatterdex.tip.small',
  medium: 'app.chatterdex.tip.medium',
  large: 'app.chatterdex.tip.large',
};

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Never rejects: the purchase is paid for, and the next `queryPlusPurchase` repeats a failed attempt. */
async function finishPurchase({ productId, finishToken }: CompletedPurchase): Promise<void> {
  if (!finishToken) return;
  await storeBillingModule.finishPurchase(finishToken, productId !== PLUS_PRODUCT_ID).catch(() => undefined);
}

/** Also finishes every unfinished purchase, which Google would otherwise refund after three days. */
export async function queryPlusPurchase(): Promise<CompletedPurchase | null> {
  const purchases = (await storeBillingModule.getPurchases()).filter((purchase) => purchase.state === 'purchased');
  await Promise.all(purchases.map(finishPurchase));
  return purchases.find(({ productId }) => productId === PLUS_PRODUCT_ID) ?? null;
}

async function launchPurchase(productId: string): Promise<CompletedPurchase | 'pending'> {
  const purchase = await storeBillingModule.purchase(productId);
  if (purchase.state === 'pending') return 'pending';
  if (purchase.state !== 'purchased') throw new Error(`The store returned an invalid purchase of ${productId}`);
  await finishPurchase(purchase);
  return purchase;
}

/** Shows the store's payment sheet for `productId`, and finishes the purchase. */
export async function purchaseProduct(productId: string): Promise<CompletedPurchase | 'pending'> {
  try {
    return await launchPurchase(productId);
  } catch (error) {
    if (getErrorCode(error) !== 'ERR_ALREADY_OWNED') throw error;
    // Play refuses a product that is owned, awaits payment, or is a tip that an earlier launch did not consume.
    const earlierPurchase = (await storeBillingModule.getPurchases()).find((owned) => owned.productId === productId);
    if (earlierPurchase?.state === 'pending') return 'pending';
    if (earlierPurchase?.state !== 'purchased') throw error;
    await finishPurchase(earlierPurchase);
    return productId === PLUS_PRODUCT_ID ? earlierPurchase : launchPurchase(productId);
  }
}

export async function queryPrices(): Promise<Prices> {
  const products = await storeBillingModule.getProducts([PLUS_PRODUCT_ID, ...Object.values(TIP_PRODUCT_IDS)]);

  function getPrice(productId: string): string {
    const product = products.find((candidate) => candidate.productId === productId);
    if (!product) throw new Error(`The store has no product with productId ${productId}`);
    return product.displayPrice;
  }

  const { small, medium, large } = TIP_PRODUCT_IDS;
  return {
    plus: getPrice(PLUS_PRODUCT_ID),
    tips: { small: getPrice(small), medium: getPrice(medium), large: getPrice(large) },
  };
}

export type TipSize = 'small' | 'medium' | 'large';

export interface Entitlement {
  plusOwned: boolean;
  transactionId: string | null;
  /** ISO time of the store response that established `plusOwned`. */
  verifiedAt: string | null;
}

/** Proof of the Plus purchase: the body of `POST /auth/session`. */
export interface Receipt {
  store: 'apple' | 'google';
  receipt: string;
}

/** Localized price strings, formatted by the store. */
export interface Prices {
  plus: string;
  tips: Record<TipSize, string>;
}

export interface BillingError {
  status: 'failure' | 'offline';
}

/** `pending` awaits approval or payment; the outcome arrives later through `subscribeToEntitlement`. */
export type IncompletePurchase = BillingError | { status: 'cancel' | 'pending' };

export type PurchaseResult = { status: 'success'; entitlement: Entitlement } | IncompletePurchase;

export type TipResult = { status: 'success' } | IncompletePurchase;

/** `success` means that the store responded; `entitlement.plusOwned` is false if there was nothing to restore. */
export type RestoreResult = { status: 'success'; entitlement: Entitlement } | { status: 'cancel' } | BillingError;

export type PricesResult = { status: 'success'; prices: Prices } | BillingError;

/** The app store's billing. No method rejects: errors are reported in the result. */
export interface Billing {
  purchasePlus(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  tip(size: TipSize): Promise<TipResult>;
  isOnline(): Promise<boolean>;
  getPrices(): Promise<PricesResult>;
  /**
   * Queries the store now, on return to the foreground, and after an approval or refund. Calls `listener` only with
   * the result of a successful query, so being offline never revokes Plus. Returns the function that unsubscribes it.
   */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
  /** Never prompts. Resolves to null if Plus is not owned or the store does not respond. */
  getReceipt(): Promise<Receipt | null>;
}

/** The id of the one-time unlock in App Store Connect and in the Play Console. */
export const PREMIUM_PRODUCT_ID = 'app.backspan.trainer.premium';

/** A completed purchase that entitles the user to premium. */
export interface Grant {
  productId: string;
  /** The StoreKit transaction id or the Google Play purchase token. */
  transactionId: string;
}

export type ProductResult =
  | { status: 'success'; productId: string; localizedPrice: string }
  /** The store is unreachable, refused the call or does not list the product. */
  | { status: 'error' };

export type PurchaseResult =
  | { status: 'success'; grant: Grant }
  /** Nothing was charged. StoreKit reports a repeated purchase as `success` instead. */
  | { status: 'alreadyOwned'; grant: Grant }
  /** The payment awaits approval. If it is approved, `onUpdate` delivers the grant. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'error' };

export type RestoreResult =
  /** One grant per owned product id; empty when there is nothing to restore. */
  | { status: 'success'; grants: Grant[] }
  /** The user dismissed the store's sign-in prompt. */
  | { status: 'cancelled' }
  | { status: 'error' };

export type Ownership =
  | { status: 'owned'; grant: Grant }
  /** The store confirms that the account does not own the product: clear any cached entitlement. */
  | { status: 'revoked' }
  /** The store gave no reliable answer: keep any cached entitlement. */
  | { status: 'unknown' };

/** An ownership change that is not the result of a call: an approved payment or a refund. */
export type BillingUpdate = Exclude<Ownership, { status: 'unknown' }>;

/**
 * The store's side of the premium unlock.
 *
 * No method rejects: failures are results. No method has a timeout, so a call may never settle.
 * Handle every `Grant` in the same order, whichever method delivered it: persist the entitlement,
 * then call `finishPurchase`. The same grant can be delivered more than once.
 */
export interface Billing {
  getProduct(): Promise<ProductResult>;
  /** Opens the store's purchase sheet and resolves when it closes. */
  buy(): Promise<PurchaseResult>;
  /** Can open a sign-in prompt, so call it only in response to a tap. */
  restore(): Promise<RestoreResult>;
  /** Never prompts. Call it at launch, after `onUpdate`, and on every return to the foreground. */
  getOwnership(): Promise<Ownership>;
  /**
   * Tells the store that `grant` was delivered. Google Play refunds a purchase that is not finished
   * within 3 days. Idempotent; after a failure, the next `getOwnership` returns the grant again.
   */
  finishPurchase(grant: Grant): Promise<void>;
  /** Returns a function that removes `listener`. Earlier updates are not replayed. */
  onUpdate(listener: (update: BillingUpdate) => void): () => void;
}

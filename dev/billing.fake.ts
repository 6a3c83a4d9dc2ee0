import {
  PREMIUM_PRODUCT_ID,
  type Billing,
  type BillingUpdate,
  type Grant,
  type Ownership,
  type PurchaseResult,
  type RestoreResult,
} from '@/services/billing/billing';

/**
 * - `success`: every call succeeds.
 * - `pending`: `buy` is pending until `approvePurchase`.
 * - `cancelled`: the user dismisses the purchase sheet and the restore prompt.
 * - `error`: the store is unavailable, and ownership is unknown.
 * - `timeout`: no call settles.
 */
export const BILLING_OUTCOMES = ['success', 'pending', 'cancelled', 'error', 'timeout'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

/**
 * - `none`: never purchased. Ownership is unknown, as with StoreKit.
 * - `owned`: purchased, and known to this device.
 * - `restorable`: purchased on another device. Ownership is unknown until `restore` or `buy`.
 * - `refunded`: ownership is revoked.
 */
export type PurchaseState = 'none' | 'owned' | 'restorable' | 'refunded';

export interface FakeBillingOptions {
  outcome: BillingOutcome;
  purchaseState: PurchaseState;
  /** The latency of every call. 0 starts no timer. */
  delayMs: number;
}

type BillingCall = Exclude<keyof Billing, 'onUpdate'>;

export interface FakeBilling extends Billing {
  readonly callCounts: Readonly<Record<BillingCall, number>>;
  getOptions(): FakeBillingOptions;
  /** Changes options and notifies no listener, like a change made while the app is closed. */
  setOptions(options: Partial<FakeBillingOptions>): void;
  /** Completes a purchase outside `buy` and delivers the grant through `onUpdate`. */
  approvePurchase(): void;
  /** Refunds the purchase and delivers the revocation through `onUpdate`. */
  refundPurchase(): void;
}

const FAKE_PRICE = '$4.99';
export const FAKE_GRANT: Grant = { productId: PREMIUM_PRODUCT_ID, transactionId: 'fake-1' };

export function createFakeBilling(initialOptions: Partial<FakeBillingOptions> = {}): FakeBilling {
  const options: FakeBillingOptions = {
    outcome: initialOptions.outcome ?? 'success',
    purchaseState: initialOptions.purchaseState ?? 'none',
    delayMs: initialOptions.delayMs ?? 0,
  };
  const callCounts = { getProduct: 0, buy: 0, restore: 0, getOwnership: 0, finishPurchase: 0 };
  const listeners = new Set<(update: BillingUpdate) => void>();

  async function runCall<Result>(call: BillingCall, getResult: () => Result): Promise<Result> {
    callCounts[call] += 1;
    if (options.outcome === 'timeout') return new Promise(() => {});
    if (options.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, options.delayMs));
    return getResult();
  }

  function isPurchased(): boolean {
    return options.purchaseState === 'owned' || options.purchaseState === 'restorable';
  }

  function getPurchaseResult(): PurchaseResult {
    const { outcome } = options;
    if (outcome === 'error' || outcome === 'cancelled') return { status: outcome };
    if (outcome === 'pending' && !isPurchased()) return { status: 'pending' };
    const status = isPurchased() ? 'alreadyOwned' : 'success';
    options.purchaseState = 'owned';
    return { status, grant: FAKE_GRANT };
  }

  function getRestoreResult(): RestoreResult {
    const { outcome } = options;
    if (outcome === 'error' || outcome === 'cancelled') return { status: outcome };
    if (!isPurchased()) return { status: 'success', grants: [] };
    options.purchaseState = 'owned';
    return { status: 'success', grants: [FAKE_GRANT] };
  }

  function getOwnershipResult(): Ownership {
    if (options.outcome === 'error') return { status: 'unknown' };
    if (options.purchaseState === 'owned') return { status: 'owned', grant: FAKE_GRANT };
    return { status: options.purchaseState === 'refunded' ? 'revoked' : 'unknown' };
  }

  function emitUpdate(update: BillingUpdate): void {
    listeners.forEach((listener) => listener(update));
  }

  return {
    callCounts,
    getProduct: () =>
      runCall('getProduct', () =>
        options.outcome === 'error'
          ? { status: 'error' }
          : { status: 'success', productId: PREMIUM_PRODUCT_ID, localizedPrice: FAKE_PRICE },
      ),
    buy: () => runCall('buy', getPurchaseResult),
    restore: () => runCall('restore', getRestoreResult),
    getOwnership: () => runCall('getOwnership', getOwnershipResult),
    finishPurchase: () => runCall('finishPurchase', () => undefined),
    onUpdate(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getOptions: () => ({ ...options }),
    setOptions(changedOptions) {
      Object.assign(options, changedOptions);
    },
    approvePurchase() {
      options.purchaseState = 'owned';
      emitUpdate({ status: 'owned', grant: FAKE_GRANT });
    },
    refundPurchase() {
      options.purchaseState = 'refunded';
      emitUpdate({ status: 'revoked' });
    },
  };
}

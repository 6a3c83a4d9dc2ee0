import {
  getStoreBillingModule,
  type StoreBillingModule,
  type StoreTransaction,
} from '@modules/store-billing/storeBilling';
import { Platform } from 'react-native';

import {
  PREMIUM_PRODUCT_ID,
  type Billing,
  type BillingUpdate,
  type Grant,
  type Ownership,
  type ProductResult,
  type PurchaseResult,
  type RestoreResult,
} from './billing';
import { filterByState, findGrant, hasState } from './storeTransactions';

/** Without the native module, as in Expo Go, every call reports the store as unavailable. */
export function createDeviceBilling(
  store: StoreBillingModule | null = getStoreBillingModule(),
): Billing {
  async function callStore<Result>(
    call: (store: StoreBillingModule) => Promise<Result>,
    failureResult: NoInfer<Result>,
  ): Promise<Result> {
    return store ? call(store).catch(() => failureResult) : failureResult;
  }

  return {
    getProduct: () => callStore(getProduct, { status: 'error' }),
    buy: () => callStore(buyProduct, { status: 'error' }),
    restore: () => callStore(restorePurchases, { status: 'error' }),
    getOwnership: () => callStore(getOwnership, { status: 'unknown' }),
    finishPurchase: (grant) => callStore((store) => finishPurchase(store, grant), undefined),
    onUpdate(listener) {
      const subscription = store?.addListener('onTransactionsUpdated', ({ transactions }) => {
        void resolveUpdate(store, transactions).then((update) => update && listener(update));
      });
      return () => subscription?.remove();
    },
  };
}

async function getProduct(store: StoreBillingModule): Promise<ProductResult> {
  const [product] = await store.queryProducts(PREMIUM_PRODUCT_ID);
  return product ? { status: 'success', ...product } : { status: 'error' };
}

async function buyProduct(store: StoreBillingModule): Promise<PurchaseResult> {
  const result = await store.purchase(PREMIUM_PRODUCT_ID);
  switch (result.status) {
    case 'completed':
      return toPurchaseResult(result.transactions, 'success');
    case 'alreadyOwned':
      // Google Play sends no purchase with this code, and also uses it for a pending payment.
      return toPurchaseResult(await store.queryTransactions(PREMIUM_PRODUCT_ID), 'alreadyOwned');
    case 'pending':
    case 'cancelled':
      return { status: result.status };
  }
}

function toPurchaseResult(
  transactions: StoreTransaction[],
  grantStatus: 'success' | 'alreadyOwned',
): PurchaseResult {
  const grant = findGrant(transactions);
  if (grant) return { status: grantStatus, grant };
  return { status: hasState(transactions, 'pending') ? 'pending' : 'error' };
}

async function restorePurchases(store: StoreBillingModule): Promise<RestoreResult> {
  const syncStatus = await store.synchronizeTransactions().catch(() => 'error' as const);
  const grant = findGrant(await store.queryTransactions(PREMIUM_PRODUCT_ID));
  if (grant) return { status: 'success', grants: [grant] };

  // Offline, both stores answer from a cache, and `AppStore.sync()` throws `userCancelled`:
  // https://developer.apple.com/forums/thread/692177
  if (syncStatus === 'error' || !(await isStoreReachable(store))) return { status: 'error' };
  return syncStatus === 'cancelled' ? { status: 'cancelled' } : { status: 'success', grants: [] };
}

async function getOwnership(store: StoreBillingModule): Promise<Ownership> {
  const transactions = await store.queryTransactions(PREMIUM_PRODUCT_ID);
  const grant = findGrant(transactions);
  if (grant) return { status: 'owned', grant };
  if (hasState(transactions, 'revoked')) return { status: 'revoked' };

  // Google Play reports a refund only by omitting the purchase. StoreKit reports it explicitly,
  // so its empty list can also mean that the user is signed out.
  const isOmitted = Platform.OS === 'android' && transactions.length === 0;
  return { status: isOmitted && (await isStoreReachable(store)) ? 'revoked' : 'unknown' };
}

async function isStoreReachable(store: StoreBillingModule): Promise<boolean> {
  return (await getProduct(store)).status === 'success';
}

async function finishPurchase(store: StoreBillingModule, grant: Grant): Promise<void> {
  const transactions = await store.queryTransactions(grant.productId).catch(() => []);
  const isAcknowledged = transactions.some(
    (transaction) =>
      transaction.transactionId === grant.transactionId && transaction.isAcknowledged,
  );
  if (!isAcknowledged) await store.finishTransaction(grant.transactionId);
}

async function resolveUpdate(
  store: StoreBillingModule,
  transactions: StoreTransaction[],
): Promise<BillingUpdate | undefined> {
  const grant = findGrant(transactions);
  if (grant) return { status: 'owned', grant };

  const revocations = filterByState(transactions, 'revoked');
  if (revocations.length === 0) return undefined;
  // StoreKit redelivers unfinished transactions. `getOwnership` still finds a finished revocation.
  await Promise.allSettled(
    revocations.map(({ transactionId }) => store.finishTransaction(transactionId)),
  );

  // The revocation may be for an earlier purchase than the one that the user holds now.
  const currentTransactions = await store.queryTransactions(PREMIUM_PRODUCT_ID).catch(() => []);
  const otherGrant = findGrant([...revocations, ...currentTransactions]);
  return otherGrant ? { status: 'owned', grant: otherGrant } : { status: 'revoked' };
}

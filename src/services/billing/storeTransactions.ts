import type { StoreTransaction } from '@modules/store-billing/storeBilling';

import { PREMIUM_PRODUCT_ID, type Grant } from './billing';

/** Returns the transactions of the premium product that are in `state`. */
export function filterByState(
  transactions: readonly StoreTransaction[],
  state: StoreTransaction['state'],
): StoreTransaction[] {
  return transactions.filter(
    (transaction) => transaction.productId === PREMIUM_PRODUCT_ID && transaction.state === state,
  );
}

export function hasState(
  transactions: readonly StoreTransaction[],
  state: StoreTransaction['state'],
): boolean {
  return filterByState(transactions, state).length > 0;
}

/** A revocation overrides a stale copy of the same transaction, but not a different purchase. */
export function findGrant(transactions: readonly StoreTransaction[]): Grant | undefined {
  const revokedIds = filterByState(transactions, 'revoked').map(
    ({ transactionId }) => transactionId,
  );
  const purchase = filterByState(transactions, 'purchased').find(
    ({ transactionId }) => !revokedIds.includes(transactionId),
  );
  return purchase && { productId: purchase.productId, transactionId: purchase.transactionId };
}

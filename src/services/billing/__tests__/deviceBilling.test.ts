import { Platform } from 'react-native';

import { PREMIUM_PRODUCT_ID } from '../billing';
import { createDeviceBilling } from '../deviceBilling';

const grant = { productId: PREMIUM_PRODUCT_ID, transactionId: '1' };
const product = { productId: PREMIUM_PRODUCT_ID, localizedPrice: '4,99 €' };

const buildTransaction = (state, overrides = {}) => ({ ...grant, state, ...overrides });
const resolveWith = (value) => jest.fn().mockResolvedValue(value);
const rejectWithStoreError = () => jest.fn().mockRejectedValue(new Error('Store error'));
const completeWith = (...transactions) => resolveWith({ status: 'completed', transactions });

function createBilling(overrides = {}) {
  const listeners = new Set();
  const store = {
    queryProducts: resolveWith([product]),
    purchase: completeWith(buildTransaction('purchased')),
    queryTransactions: resolveWith([]),
    synchronizeTransactions: resolveWith('completed'),
    finishTransaction: resolveWith(undefined),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...overrides,
  };
  async function emitTransactions(...transactions) {
    listeners.forEach((listener) => listener({ transactions }));
    await new Promise((resolve) => setTimeout(resolve));
  }
  return { billing: createDeviceBilling(store), store, emitTransactions };
}

afterEach(() => jest.restoreAllMocks());

describe('without the native module', () => {
  it.each(['getProduct', 'buy', 'restore'])('%s returns an error', async (method) => {
    expect(await createDeviceBilling()[method]()).toEqual({ status: 'error' });
  });

  it('reports ownership as unknown', async () => {
    expect(await createDeviceBilling().getOwnership()).toEqual({ status: 'unknown' });
  });

  it('accepts and removes a listener', () => {
    expect(createDeviceBilling().onUpdate(jest.fn())).not.toThrow();
  });
});

describe('getProduct', () => {
  it('returns the localized price', async () => {
    expect(await createBilling().billing.getProduct()).toEqual({ status: 'success', ...product });
  });

  it.each([
    ['the product is not listed', resolveWith([])],
    ['the query fails', rejectWithStoreError()],
  ])('returns an error when %s', async (_, queryProducts) => {
    const { billing } = createBilling({ queryProducts });
    expect(await billing.getProduct()).toEqual({ status: 'error' });
  });
});

describe('buy', () => {
  it('returns the grant of a purchased transaction', async () => {
    expect(await createBilling().billing.buy()).toEqual({ status: 'success', grant });
  });

  it('leaves the transaction unfinished until the entitlement is persisted', async () => {
    const { billing, store } = createBilling();
    await billing.buy();
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', 'a StoreKit pending result', resolveWith({ status: 'pending' })],
    ['pending', 'a Google Play pending purchase', completeWith(buildTransaction('pending'))],
    ['cancelled', 'a dismissed sheet', resolveWith({ status: 'cancelled' })],
    ['error', 'an unverified transaction', completeWith(buildTransaction('unverified'))],
    ['error', 'an unspecified state', completeWith(buildTransaction('unspecified'))],
    ['error', 'a revoked transaction', completeWith(buildTransaction('revoked'))],
    ['error', 'another product', completeWith(buildTransaction('purchased', { productId: 'x' }))],
    ['error', 'an empty purchase list', completeWith()],
    ['error', 'a store error', rejectWithStoreError()],
  ])('returns %s for %s', async (status, _, purchase) => {
    expect(await createBilling({ purchase }).billing.buy()).toEqual({ status });
  });

  it.each([
    ['a purchase', [buildTransaction('purchased')], { status: 'alreadyOwned', grant }],
    ['a pending payment', [buildTransaction('pending')], { status: 'pending' }],
    ['nothing', [], { status: 'error' }],
  ])('queries again after alreadyOwned and finds %s', async (_, transactions, expected) => {
    const { billing } = createBilling({
      purchase: resolveWith({ status: 'alreadyOwned' }),
      queryTransactions: resolveWith(transactions),
    });
    expect(await billing.buy()).toEqual(expected);
  });
});

describe('restore', () => {
  it('returns a purchase that synchronization brings to the device', async () => {
    const { billing, store } = createBilling();
    store.synchronizeTransactions.mockImplementation(async () => {
      store.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);
      return 'completed';
    });
    expect(await billing.restore()).toEqual({ status: 'success', grants: [grant] });
  });

  it('returns a cached purchase when synchronization fails', async () => {
    const { billing } = createBilling({
      synchronizeTransactions: rejectWithStoreError(),
      queryTransactions: resolveWith([buildTransaction('purchased')]),
    });
    expect(await billing.restore()).toEqual({ status: 'success', grants: [grant] });
  });

  it.each([
    ['was never purchased', []],
    ['was refunded', [buildTransaction('revoked')]],
  ])('returns no grant when the product %s', async (_, transactions) => {
    const { billing } = createBilling({ queryTransactions: resolveWith(transactions) });
    expect(await billing.restore()).toEqual({ status: 'success', grants: [] });
  });

  it('returns cancelled when the sign-in prompt is dismissed', async () => {
    const { billing } = createBilling({ synchronizeTransactions: resolveWith('cancelled') });
    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  it('returns an error for a cancellation that StoreKit reports while offline', async () => {
    const { billing } = createBilling({
      synchronizeTransactions: resolveWith('cancelled'),
      queryProducts: rejectWithStoreError(),
    });
    expect(await billing.restore()).toEqual({ status: 'error' });
  });

  it.each(['synchronizeTransactions', 'queryTransactions', 'queryProducts'])(
    'returns an error instead of an empty list when %s fails',
    async (method) => {
      const { billing } = createBilling({ [method]: rejectWithStoreError() });
      expect(await billing.restore()).toEqual({ status: 'error' });
    },
  );
});

describe('getOwnership', () => {
  const getOwnership = (transactions, overrides = {}) =>
    createBilling({
      queryTransactions: resolveWith(transactions),
      ...overrides,
    }).billing.getOwnership();

  it('is owned for a purchased transaction', async () => {
    expect(await getOwnership([buildTransaction('purchased')])).toEqual({ status: 'owned', grant });
  });

  it.each([
    ['revoked', 'revoked'],
    ['unknown', 'unverified'],
    ['unknown', 'pending'],
    ['unknown', 'unspecified'],
  ])('is %s for a transaction that is %s', async (status, state) => {
    expect(await getOwnership([buildTransaction(state)])).toEqual({ status });
  });

  it('is revoked when a stale entitlement lists the revoked transaction', async () => {
    const transactions = [buildTransaction('purchased'), buildTransaction('revoked')];
    expect(await getOwnership(transactions)).toEqual({ status: 'revoked' });
  });

  it('is owned when only a different transaction is revoked', async () => {
    const revocation = buildTransaction('revoked', { transactionId: '2' });
    const ownership = await getOwnership([revocation, buildTransaction('purchased')]);
    expect(ownership).toEqual({ status: 'owned', grant });
  });

  it.each([
    ['unknown', 'ios'],
    ['revoked', 'android'],
  ])('is %s for an empty list on %s', async (status, platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(await getOwnership([])).toEqual({ status });
  });

  it.each([
    ['fails', rejectWithStoreError()],
    ['is empty', resolveWith([])],
  ])('is unknown for an empty list when the product query %s', async (_, queryProducts) => {
    expect(await getOwnership([], { queryProducts })).toEqual({ status: 'unknown' });
  });

  it('is unknown when the transaction query fails', async () => {
    const { billing } = createBilling({ queryTransactions: rejectWithStoreError() });
    expect(await billing.getOwnership()).toEqual({ status: 'unknown' });
  });

  it('never opens the sign-in prompt', async () => {
    const { billing, store } = createBilling();
    await billing.getOwnership();
    expect(store.synchronizeTransactions).not.toHaveBeenCalled();
  });
});

describe('finishPurchase', () => {
  it.each([
    ['is unacknowledged', resolveWith([buildTransaction('purchased', { isAcknowledged: false })])],
    ['is not cached yet', resolveWith([])],
    ['cannot be queried', rejectWithStoreError()],
  ])('finishes a transaction that %s', async (_, queryTransactions) => {
    const { billing, store } = createBilling({ queryTransactions });
    await billing.finishPurchase(grant);
    expect(store.finishTransaction).toHaveBeenCalledWith(grant.transactionId);
  });

  it('skips an acknowledged purchase', async () => {
    const { billing, store } = createBilling({
      queryTransactions: resolveWith([buildTransaction('purchased', { isAcknowledged: true })]),
    });
    await billing.finishPurchase(grant);
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it('resolves when the store fails', async () => {
    const { billing } = createBilling({ finishTransaction: rejectWithStoreError() });
    await expect(billing.finishPurchase(grant)).resolves.toBeUndefined();
  });
});

describe('onUpdate', () => {
  async function collectUpdates(transaction, overrides = {}) {
    const { billing, emitTransactions } = createBilling(overrides);
    const updates = [];
    billing.onUpdate((update) => updates.push(update));
    await emitTransactions(transaction);
    return updates;
  }

  it('delivers an approved purchase', async () => {
    const updates = await collectUpdates(buildTransaction('purchased'));
    expect(updates).toEqual([{ status: 'owned', grant }]);
  });

  it('delivers a refund', async () => {
    expect(await collectUpdates(buildTransaction('revoked'))).toEqual([{ status: 'revoked' }]);
  });

  it('finishes a refunded transaction', async () => {
    const finishTransaction = resolveWith(undefined);
    await collectUpdates(buildTransaction('revoked'), { finishTransaction });
    expect(finishTransaction).toHaveBeenCalledWith(grant.transactionId);
  });

  it('keeps ownership when the refund is for an earlier purchase', async () => {
    const updates = await collectUpdates(buildTransaction('revoked', { transactionId: '0' }), {
      queryTransactions: resolveWith([buildTransaction('purchased')]),
    });
    expect(updates).toEqual([{ status: 'owned', grant }]);
  });

  it.each(['pending', 'unverified', 'unspecified'])('ignores the state %s', async (state) => {
    expect(await collectUpdates(buildTransaction(state))).toEqual([]);
  });

  it('ignores a refund of another product', async () => {
    expect(await collectUpdates(buildTransaction('revoked', { productId: 'x' }))).toEqual([]);
  });

  it('delivers nothing after the listener is removed', async () => {
    const { billing, emitTransactions } = createBilling();
    const listener = jest.fn();
    const removeListener = billing.onUpdate(listener);
    removeListener();
    await emitTransactions(buildTransaction('purchased'));
    expect(listener).not.toHaveBeenCalled();
  });
});

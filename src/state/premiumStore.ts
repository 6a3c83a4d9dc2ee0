import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  BillingUpdate,
  Grant,
  ProductResult,
  PurchaseResult,
  RestoreResult,
} from '@/services/billing/billing';

import { startActiveTimeout } from './activeTimeout';
import type { CoreStores } from './coreStores';
import { createEntitlementWriter } from './entitlementWriter';

const STORE_TIMEOUT_MS = 15_000;

type PremiumAction = 'buy' | 'restore' | 'save';

export type ActionOutcome =
  'purchased' | 'restored' | 'alreadyOwned' | 'nothingToRestore' | 'error' | 'timeout';

/** The progress of a purchase. `dataStore.isPremium` says whether premium is unlocked. */
export interface PurchaseProgress {
  product: ProductResult | { status: 'loading' };
  runningAction: PremiumAction | null;
  /** Of the last action. Null after a cancellation, which needs no message. */
  outcome: ActionOutcome | null;
  /** A payment awaits approval. */
  isPending: boolean;
  /** Paid for, but the entitlement could not be stored. */
  unsavedGrant: Grant | null;
}

/** No method rejects. An action is ignored while another one runs, such as after a double tap. */
interface PremiumState extends PurchaseProgress {
  loadProduct(): Promise<void>;
  buyPremium(): Promise<void>;
  restorePremium(): Promise<void>;
  /** Stores `unsavedGrant` again. It needs no connection. */
  retrySave(): Promise<void>;
  /** Follows the store's ownership. Returns the function that ends the subscriptions. */
  startSync(): () => void;
}

export type PremiumStore = StoreApi<PremiumState>;

export function createPremiumStore(core: CoreStores): PremiumStore {
  const { billing, lifecycle } = core.services;
  const writeEntitlement = createEntitlementWriter(core);
  // A call can answer after a newer one has started. Each counter identifies the newest of its kind.
  const latestIds = { product: 0, action: 0, ownership: 0 };

  /** Returns a function that tells whether this request is still the newest of its kind. */
  function startRequest(kind: keyof typeof latestIds): () => boolean {
    const requestId = (latestIds[kind] += 1);
    return () => requestId === latestIds[kind];
  }

  /** Still resolves after `onTimeout`, because a late answer can carry a purchase. */
  function watchTimeout<Result>(call: Promise<Result>, onTimeout: () => void): Promise<Result> {
    return call.finally(startActiveTimeout(core.services, STORE_TIMEOUT_MS, onTimeout));
  }

  return createStore<PremiumState>((set, get) => {
    async function applyGrant(grant: Grant): Promise<void> {
      startRequest('ownership');
      try {
        await writeEntitlement({ status: 'owned', grant });
      } catch {
        set({ unsavedGrant: grant });
        return;
      }
      set({ unsavedGrant: null, isPending: false });
      // Nothing waits for this call: if it fails or hangs, the next ownership check repeats it.
      void billing.finishPurchase(grant);
    }

    async function applyRevocation(): Promise<void> {
      startRequest('ownership');
      set({ unsavedGrant: null });
      // After a failed write, the next ownership check reports the revocation again.
      await writeEntitlement({ status: 'revoked' }).catch(() => undefined);
    }

    function applyUpdate(update: BillingUpdate): Promise<void> {
      return update.status === 'owned' ? applyGrant(update.grant) : applyRevocation();
    }

    async function checkOwnership(): Promise<void> {
      const isLatest = startRequest('ownership');
      let hasTimedOut = false;
      const ownership = await watchTimeout(billing.getOwnership(), () => (hasTimedOut = true));
      if (!isLatest() || ownership.status === 'unknown') return;
      if (ownership.status === 'owned' || !hasTimedOut) await applyUpdate(ownership);
    }

    async function applyPurchase(result: PurchaseResult): Promise<ActionOutcome | null> {
      switch (result.status) {
        case 'success':
        case 'alreadyOwned':
          await applyGrant(result.grant);
          return result.status === 'success' ? 'purchased' : 'alreadyOwned';
        case 'pending':
          set({ isPending: true });
          return null;
        case 'cancelled':
          return null;
        case 'error':
          return 'error';
      }
    }

    async function applyRestore(result: RestoreResult): Promise<ActionOutcome | null> {
      if (result.status !== 'success') return result.status === 'error' ? 'error' : null;
      const [grant] = result.grants;
      if (!grant) return 'nothingToRestore';
      await applyGrant(grant);
      return 'restored';
    }

    async function runAction(
      action: PremiumAction,
      getOutcome: (onTimeout: () => void) => Promise<ActionOutcome | null>,
    ): Promise<void> {
      if (get().runningAction) return;
      const isLatest = startRequest('action');
      function finishAction(outcome: ActionOutcome | null): void {
        if (isLatest()) set({ runningAction: null, outcome });
      }
      set({ runningAction: action, outcome: null });
      finishAction(await getOutcome(() => finishAction('timeout')));
    }

    return {
      product: { status: 'loading' },
      runningAction: null,
      outcome: null,
      isPending: false,
      unsavedGrant: null,

      async loadProduct() {
        const isLatest = startRequest('product');
        function setProduct(product: PremiumState['product']): void {
          if (isLatest()) set({ product });
        }
        set({ product: { status: 'loading' }, outcome: null });
        setProduct(await watchTimeout(billing.getProduct(), () => setProduct({ status: 'error' })));
      },

      buyPremium: () =>
        runAction('buy', (onTimeout) => watchTimeout(billing.buy(), onTimeout).then(applyPurchase)),

      restorePremium: () =>
        runAction('restore', (onTimeout) =>
          watchTimeout(billing.restore(), onTimeout).then(applyRestore),
        ),

      async retrySave() {
        const { unsavedGrant: grant } = get();
        if (grant) await runAction('save', () => applyPurchase({ status: 'success', grant }));
      },

      startSync() {
        const removeUpdateListener = billing.onUpdate((update) => void applyUpdate(update));
        const removeLifecycleListener = lifecycle.addListener((isActive) => {
          if (isActive) void checkOwnership();
        });
        void checkOwnership();
        return () => {
          removeUpdateListener();
          removeLifecycleListener();
          startRequest('ownership');
        };
      },
    };
  });
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';

interface PremiumState {
  /** Starts the store's subscriptions. Returns the function that ends them. */
  startSync(): () => void;
}

export type PremiumStore = StoreApi<PremiumState>;

export function createPremiumStore(_core: CoreStores): PremiumStore {
  return createStore<PremiumState>(() => ({ startSync: () => () => undefined }));
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';

interface ReminderState {
  /** Starts the store's subscriptions. Returns the function that ends them. */
  startSync(): () => void;
}

export type ReminderStore = StoreApi<ReminderState>;

export async function loadReminderStore(_core: CoreStores): Promise<ReminderStore> {
  return createStore<ReminderState>(() => ({ startSync: () => () => undefined }));
}

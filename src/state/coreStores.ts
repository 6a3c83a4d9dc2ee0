import type { Database } from '@/data/database';
import type { Services } from '@/services/services';

import type { DataStore } from './dataStore';
import type { PreferencesStore } from './preferencesStore';
import type { ToastStore } from './toastStore';

/** What the feature stores are built on. */
export interface CoreStores {
  services: Services;
  database: Database;
  dataStore: DataStore;
  preferencesStore: PreferencesStore;
  toastStore: ToastStore;
}

import { openDatabase } from '@/data/database';
import type { Services } from '@/services/services';

import type { CoreStores } from './coreStores';
import { loadDataStore } from './dataStore';
import { loadPreferencesStore } from './preferencesStore';
import { createPremiumStore, type PremiumStore } from './premiumStore';
import { loadReminderStore, type ReminderStore } from './reminderStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createToastStore } from './toastStore';

export interface AppStores extends CoreStores {
  premiumStore: PremiumStore;
  reminderStore: ReminderStore;
  sessionStore: SessionStore;
}

/** Opens the database and reads what the first screen needs. A failure leaves nothing open. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const connection = await services.openSqlConnection();
  try {
    const database = await openDatabase(connection);
    const core: CoreStores = {
      services,
      database,
      dataStore: await loadDataStore(database),
      preferencesStore: await loadPreferencesStore(database),
      toastStore: createToastStore(),
    };
    return {
      ...core,
      premiumStore: createPremiumStore(core),
      reminderStore: await loadReminderStore(core),
      sessionStore: createSessionStore(core),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

import { compactDatabase, deleteUserData } from '@/data/userData';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import type { AppStores } from './appStores';

/** `failed`: nothing changed. `cleanupFailed`: the data is deleted, but a later step failed. */
export type DeletionOutcome = 'deleted' | 'cleanupFailed' | 'failed';

/** Returns the app to a fresh install, except for the purchase. */
export async function deleteAllData(stores: AppStores): Promise<DeletionOutcome> {
  const { services, database, dataStore, preferencesStore, reminderStore, sessionStore } = stores;
  try {
    await dataStore.getState().commitChange(deleteUserData);
  } catch {
    return 'failed';
  }
  preferencesStore.getState().setPreferences(DEFAULT_PREFERENCES);
  sessionStore.setState(sessionStore.getInitialState());

  // The steps are independent, so the failure of one does not skip the others.
  const results = await Promise.allSettled([
    reminderStore.getState().resetReminder(),
    services.fileTransfer.deleteCachedFiles(),
    database.runQuery(compactDatabase),
  ]);
  const isComplete =
    results.every(({ status }) => status === 'fulfilled') &&
    reminderStore.getState().scheduleStatus !== 'failed';
  return isComplete ? 'deleted' : 'cleanupFailed';
}

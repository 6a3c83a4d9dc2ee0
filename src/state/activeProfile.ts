import type { SqlTask } from '@/data/database';
import { upsertPreferences } from '@/data/preferencesRepository';

import type { CoreStores } from './coreStores';

/** Runs `task` and stores the `activeProfileId` of its result, in one transaction. */
export async function commitWithActiveProfile<Result extends { activeProfileId: string }>(
  { dataStore, preferencesStore }: CoreStores,
  task: SqlTask<Result>,
): Promise<Result> {
  const result = await dataStore.getState().commitChange(async (sql) => {
    const taskResult = await task(sql);
    await upsertPreferences(sql, { activeProfileId: taskResult.activeProfileId });
    return taskResult;
  });
  preferencesStore.getState().setPreferences({ activeProfileId: result.activeProfileId });
  return result;
}

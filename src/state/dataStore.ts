import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, SqlTask } from '@/data/database';
import { selectEntitlement } from '@/data/entitlementRepository';
import { selectProfiles, upsertProfile } from '@/data/profileRepository';
import { restrictProfile } from '@/domain/access';
import type { Profile } from '@/domain/profile';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

interface DataSnapshot {
  profiles: readonly Profile[];
  isPremium: boolean;
}

interface DataState extends DataSnapshot {
  /** Increases with each commit. Queries run again when it changes. */
  revision: number;
  /**
   * The way to change profiles, sessions or the entitlement: runs `task` in one transaction and
   * updates this store before it resolves. When it rejects, nothing has changed.
   */
  commitChange<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Commits `update` of the stored profile. Locked choices fall back to the free ones. */
  updateProfile(profileId: string, update: (profile: Profile) => Profile): Promise<void>;
}

export type DataStore = StoreApi<DataState>;

async function selectSnapshot(sql: SqlExecutor): Promise<DataSnapshot> {
  const entitlement = await selectEntitlement(sql);
  return { profiles: await selectProfiles(sql), isPremium: entitlement?.premium ?? false };
}

export async function loadDataStore(database: Database): Promise<DataStore> {
  const initialSnapshot = await database.runQuery(selectSnapshot);
  return createStore<DataState>((set, get) => ({
    ...initialSnapshot,
    revision: 0,

    async commitChange(task) {
      const { result, snapshot } = await database.runTransaction(async (sql) => ({
        result: await task(sql),
        snapshot: await selectSnapshot(sql),
      }));
      set({ ...snapshot, revision: get().revision + 1 });
      return result;
    },

    updateProfile: (profileId, update) =>
      get().commitChange(async (sql) => {
        const { profiles, isPremium } = await selectSnapshot(sql);
        const profile = profiles.find(({ id }) => id === profileId);
        if (!profile) throw new RangeError(`profileId "${profileId}" does not exist`);
        await upsertProfile(sql, restrictProfile(update(profile), isPremium));
      }),
  }));
}

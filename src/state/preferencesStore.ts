import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/data/database';
import { selectPreferences, upsertPreferences } from '@/data/preferencesRepository';
import type { Preferences } from '@/domain/preferences';

interface PreferencesState {
  preferences: Preferences;
  /** Applies `changes` at once, so that controls do not lag. A failed save undoes them and rejects. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  /** Changes only the memory, for preferences that the caller's own transaction has stored. */
  setPreferences(changes: Partial<Preferences>): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export async function loadPreferencesStore(database: Database): Promise<PreferencesStore> {
  const initialPreferences = await database.runQuery(selectPreferences);
  return createStore<PreferencesState>((set, get) => ({
    preferences: initialPreferences,

    async updatePreferences(changes) {
      get().setPreferences(changes);
      try {
        await database.runTransaction((sql) => upsertPreferences(sql, changes));
      } catch (error) {
        set({ preferences: await database.runQuery(selectPreferences) });
        throw error;
      }
    },

    setPreferences: (changes) => set({ preferences: { ...get().preferences, ...changes } }),
  }));
}

import { useState } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '@/domain/preferences';
import type { Profile } from '@/domain/profile';

import { useAppStores } from './contexts';

export function usePreferences(): Preferences {
  return useStore(useAppStores().preferencesStore, (state) => state.preferences);
}

export function useIsPremium(): boolean {
  return useStore(useAppStores().dataStore, (state) => state.isPremium);
}

export function useProfiles(): readonly Profile[] {
  return useStore(useAppStores().dataStore, (state) => state.profiles);
}

/**
 * The chosen profile, else the oldest. For screens that open only when a profile exists. After
 * "Delete all data" it keeps the last profile, because those screens render while they close.
 */
export function useActiveProfile(): Profile {
  const profiles = useProfiles();
  const { activeProfileId } = usePreferences();
  const profile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0];
  const [lastProfile, setLastProfile] = useState(profile);
  if (profile && profile !== lastProfile) setLastProfile(profile);
  const activeProfile = profile ?? lastProfile;
  if (!activeProfile) throw new Error('useActiveProfile requires at least one profile');
  return activeProfile;
}

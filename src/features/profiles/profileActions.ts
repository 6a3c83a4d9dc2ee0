import { deleteProfile, selectProfiles, upsertProfile } from '@/data/profileRepository';
import { MAX_PROFILE_COUNT } from '@/domain/access';
import { createProfile } from '@/domain/profile';
import { commitWithActiveProfile } from '@/state/activeProfile';
import type { CoreStores } from '@/state/coreStores';

/** The new profile becomes the active one. */
export async function addProfile(stores: CoreStores, name: string): Promise<void> {
  const { clock, createId } = stores.services;
  const createdAt = new Date(clock.getWallTimeMs()).toISOString();
  const profile = createProfile({ id: createId(), name, createdAt });
  await commitWithActiveProfile(stores, async (sql) => {
    if ((await selectProfiles(sql)).length >= MAX_PROFILE_COUNT) {
      throw new RangeError(`The profile count has reached the maximum of ${MAX_PROFILE_COUNT}`);
    }
    await upsertProfile(sql, profile);
    return { activeProfileId: profile.id };
  });
}

/** Deletes the profile with its history. If it was active, the oldest one left becomes active. */
export async function removeProfile(stores: CoreStores, profileId: string): Promise<void> {
  const { activeProfileId } = stores.preferencesStore.getState().preferences;
  await commitWithActiveProfile(stores, async (sql) => {
    await deleteProfile(sql, profileId);
    const profiles = await selectProfiles(sql);
    const activeProfile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0];
    if (!activeProfile) throw new RangeError(`profileId "${profileId}" is the last profile`);
    return { activeProfileId: activeProfile.id };
  });
}

import { selectProfiles, upsertProfile } from '@/data/profileRepository';
import { createProfile, DEFAULT_PROFILE_NAME } from '@/domain/profile';
import { useAppStores } from '@/state/contexts';
import { useWriteAction } from '@/state/useWriteAction';

/** The returned function stores the default profile, unless a profile exists. */
export function useCreateDefaultProfile(): () => void {
  const { dataStore, services } = useAppStores();
  const { runWrite } = useWriteAction();
  return () =>
    runWrite(() =>
      dataStore.getState().commitChange(async (sql) => {
        if ((await selectProfiles(sql)).length > 0) return;
        const createdAt = new Date(services.clock.getWallTimeMs()).toISOString();
        const id = services.createId();
        await upsertProfile(sql, createProfile({ id, name: DEFAULT_PROFILE_NAME, createdAt }));
      }),
    );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { MAX_PROFILE_COUNT } from '@/domain/access';
import type { Profile } from '@/domain/profile';
import { profileStrings } from '@/i18n/profileStrings';
import { useActiveProfile, useProfiles } from '@/state/selectors';
import { useUpdatePreferences } from '@/state/useWriteAction';

import { EditProfileSheet } from './EditProfileSheet';
import { ProfileCard } from './ProfileCard';

interface ProfileListProps {
  sessionCounts: ReadonlyMap<string, number>;
  /** When false, only the active profile is usable. */
  canSwitchProfile: boolean;
}

function getCaption(profileCount: number, canSwitchProfile: boolean): string {
  if (!canSwitchProfile) return profileStrings.freeLimit(MAX_PROFILE_COUNT);
  return profileCount < MAX_PROFILE_COUNT
    ? profileStrings.usage(profileCount, MAX_PROFILE_COUNT)
    : profileStrings.limitReached(MAX_PROFILE_COUNT);
}

export function ProfileList({ sessionCounts, canSwitchProfile }: ProfileListProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const updatePreferences = useUpdatePreferences();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const [editedProfile, setEditedProfile] = useState<Profile | null>(null);
  const hasLockedProfiles = !canSwitchProfile && profiles.length > 1;

  function selectProfile({ id }: Profile): void {
    if (id === activeProfile.id) return;
    if (canSwitchProfile) updatePreferences({ activeProfileId: id });
    else openScreen('/unlock');
  }

  return (
    <>
      {hasLockedProfiles && (
        <Banner
          tone="primary"
          icon="lock-closed"
          title={profileStrings.lockedTitle}
          message={profileStrings.lockedMessage}
          action={{ label: profileStrings.seePremium, onPress: () => openScreen('/unlock') }}
        />
      )}
      <View role="radiogroup" aria-label={profileStrings.title} style={styles.list}>
        {profiles.map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            sessionCount={sessionCounts.get(profile.id) ?? 0}
            isActive={profile.id === activeProfile.id}
            isLocked={hasLockedProfiles && profile.id !== activeProfile.id}
            onSelect={() => selectProfile(profile)}
            onEdit={() => setEditedProfile(profile)}
          />
        ))}
      </View>
      {!hasLockedProfiles && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
          {getCaption(profiles.length, canSwitchProfile)}
        </Text>
      )}
      {editedProfile && (
        <EditProfileSheet
          profile={editedProfile}
          sessionCount={sessionCounts.get(editedProfile.id) ?? 0}
          onClose={() => setEditedProfile(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  caption: { paddingHorizontal: SPACING.xl },
});

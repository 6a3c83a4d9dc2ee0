import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { selectSessionCounts } from '@/data/sessionCounts';
import { canAccess, MAX_PROFILE_COUNT } from '@/domain/access';
import { profileStrings } from '@/i18n/profileStrings';
import { useAppStores } from '@/state/contexts';
import { useIsPremium, useProfiles } from '@/state/selectors';
import { useQuery } from '@/state/useQuery';

import { NameSheet } from './NameSheet';
import { addProfile } from './profileActions';
import { ProfileList } from './ProfileList';

export function ProfilesScreen(): ReactElement {
  const stores = useAppStores();
  const { openScreen } = useScreenNavigation();
  const query = useQuery(selectSessionCounts);
  const profileCount = useProfiles().length;
  const isUnlocked = canAccess({ kind: 'additionalProfile' }, useIsPremium());
  const [isCreating, setIsCreating] = useState(false);

  async function submitNewProfile(name: string): Promise<void> {
    // A refund can arrive while the sheet is open.
    if (isUnlocked) await addProfile(stores, name);
    else openScreen('/unlock');
  }

  return (
    <Screen
      header={<ScreenHeader title={profileStrings.title} exit="close" />}
      footer={
        <Button
          variant="secondary"
          icon={isUnlocked ? 'add' : 'lock-closed'}
          label={profileStrings.newProfile}
          isDisabled={isUnlocked && profileCount >= MAX_PROFILE_COUNT}
          onPress={() => (isUnlocked ? setIsCreating(true) : openScreen('/unlock'))}
        />
      }
    >
      <QueryView query={query}>
        {(sessionCounts) => (
          <ProfileList sessionCounts={sessionCounts} canSwitchProfile={isUnlocked} />
        )}
      </QueryView>
      {isCreating && (
        <NameSheet
          title={profileStrings.newProfile}
          subtitle={profileStrings.newProfileHint}
          submitLabel={profileStrings.create}
          onSubmit={submitNewProfile}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

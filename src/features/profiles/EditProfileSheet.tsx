import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/components/theme/theme';
import { Tile } from '@/components/Tile';
import type { Profile } from '@/domain/profile';
import { commonStrings } from '@/i18n/commonStrings';
import { profileStrings } from '@/i18n/profileStrings';
import { useAppStores } from '@/state/contexts';
import { useProfiles } from '@/state/selectors';
import { useWriteAction } from '@/state/useWriteAction';

import { NameSheet } from './NameSheet';
import { removeProfile } from './profileActions';

interface EditProfileSheetProps {
  profile: Profile;
  sessionCount: number;
  onClose: () => void;
}

/** Renames and deletes in one sheet, because iOS cannot present a sheet while another one closes. */
export function EditProfileSheet({
  profile,
  sessionCount,
  onClose,
}: EditProfileSheetProps): ReactElement {
  const stores = useAppStores();
  const { colors } = useTheme();
  const isLastProfile = useProfiles().length === 1;
  const { isWriting: isDeleting, runWrite } = useWriteAction();
  const [hasDeleteFailed, setHasDeleteFailed] = useState(false);

  async function requestDelete(): Promise<void> {
    const isConfirmed = await stores.services.dialogs.requestConfirmation({
      title: profileStrings.deleteTitle(profile.name),
      message: profileStrings.deleteMessage(sessionCount),
      confirmLabel: commonStrings.delete,
      cancelLabel: commonStrings.cancel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setHasDeleteFailed(false);
    runWrite(() => removeProfile(stores, profile.id).then(onClose, () => setHasDeleteFailed(true)));
  }

  return (
    <NameSheet
      title={profileStrings.editProfile}
      subtitle={profileStrings.sessionCount(sessionCount)}
      submitLabel={commonStrings.save}
      profile={profile}
      onSubmit={(name) =>
        stores.dataStore.getState().updateProfile(profile.id, (stored) => ({ ...stored, name }))
      }
      // The sheet has to stay open to show a failed deletion.
      onClose={() => isDeleting || onClose()}
    >
      {hasDeleteFailed && (
        <Banner tone="danger" icon="alert-circle" title={profileStrings.deleteFailed} />
      )}
      <ListCard>
        {isLastProfile ? (
          <ListRow
            title={profileStrings.deleteProfile}
            titleColor="textSecondary"
            subtitle={profileStrings.lastProfileHint}
            leading={<Tile icon="trash-outline" tone="neutral" />}
          />
        ) : (
          <ListRow
            title={profileStrings.deleteProfile}
            titleColor="danger"
            leading={<Tile icon="trash-outline" tone="danger" />}
            trailing={isDeleting && <ActivityIndicator color={colors.danger} aria-hidden />}
            isDisabled={isDeleting}
            onPress={() => void requestDelete()}
          />
        )}
      </ListCard>
    </NameSheet>
  );
}

import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Tile } from '@/components/Tile';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import {
  applySettings,
  areDraftsEqual,
  createDefaultDraft,
  createDraft,
  type SettingsDraft,
  type SettingsValues,
} from '@/domain/settingsDraft';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';
import { useAppStores } from '@/state/contexts';
import { useActiveProfile } from '@/state/selectors';
import { useWriteAction } from '@/state/useWriteAction';

import { FormScrollView } from './FormScrollView';
import { SaveBar } from './SaveBar';
import { SettingsFields } from './SettingsFields';

export function ModeSettingsScreen(): ReactElement {
  const { dataStore } = useAppStores();
  const { closeScreen } = useScreenNavigation();
  const { isWriting, runWrite } = useWriteAction();
  const profile = useActiveProfile();
  // Unedited fields follow the profile, which a refund can change while the form is open.
  const [edits, setEdits] = useState<Partial<SettingsDraft>>({});
  const savedDraft = createDraft(profile);
  const draft = { ...savedDraft, ...edits };
  const defaultDraft = { ...createDefaultDraft(profile), n: draft.n };
  const { allowLeave } = useLeaveConfirmation(
    !areDraftsEqual(draft, savedDraft),
    modeSettingsStrings.discardConfirmation,
  );

  function saveSettings(values: SettingsValues): void {
    runWrite(async () => {
      await dataStore
        .getState()
        .updateProfile(profile.id, (storedProfile) => applySettings(storedProfile, values));
      allowLeave();
      closeScreen();
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={modeSettingsStrings.title} exit="back" />}
      footer={<SaveBar draft={draft} isSaving={isWriting} onSave={saveSettings} />}
    >
      <FormScrollView>
        <SettingsFields
          draft={draft}
          onEdit={(changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes }))}
        />
        <ListCard>
          <ListRow
            title={modeSettingsStrings.reset}
            subtitle={modeSettingsStrings.resetHint}
            leading={<Tile icon="refresh" />}
            trailing={null}
            isDisabled={areDraftsEqual(draft, defaultDraft)}
            onPress={() => setEdits(defaultDraft)}
          />
        </ListCard>
      </FormScrollView>
    </Screen>
  );
}

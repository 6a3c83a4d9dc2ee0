import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { canAccess } from '@/domain/access';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { SOUND_SETS, type SoundSet } from '@/domain/soundSets';
import { commonStrings } from '@/i18n/commonStrings';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';
import { useAppStores } from '@/state/contexts';
import { useIsPremium, usePreferences } from '@/state/selectors';
import { useUpdatePreferences } from '@/state/useWriteAction';

import { SoundSetRow, type PreviewControl } from './SoundSetRow';

/** Why a preview is silent: the app's volume, or a failure whose toast the sheet covers. */
function useSilenceNotice(): ReactElement | null {
  const { volume } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const toast = useStore(useAppStores().toastStore, (state) => state.toast);
  if (toast?.tone === 'danger') {
    return <Banner tone="danger" icon="alert-circle" title={toast.message} />;
  }
  if (volume > 0) return null;
  return (
    <Banner
      tone="warning"
      icon="volume-mute"
      title={modeSettingsStrings.mutedTitle}
      message={modeSettingsStrings.mutedMessage}
      action={{
        label: modeSettingsStrings.unmute,
        onPress: () => updatePreferences({ volume: DEFAULT_PREFERENCES.volume }),
      }}
    />
  );
}

interface SoundSetSheetProps {
  value: string;
  preview: PreviewControl;
  onChange: (soundSetId: string) => void;
  onClose: () => void;
}

export function SoundSetSheet({
  value,
  preview,
  onChange,
  onClose,
}: SoundSetSheetProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const isPremium = useIsPremium();
  const silenceNotice = useSilenceNotice();

  function renderOption(soundSet: SoundSet): ReactElement {
    const { id, name, description } = soundSet;
    const isLocked = !canAccess({ kind: 'soundSet', soundSetId: id }, isPremium);
    const check = id === value && <Icon name="checkmark-circle" size={24} color="primary" />;
    return (
      <SoundSetRow
        key={id}
        soundSet={soundSet}
        preview={preview}
        subtitle={description}
        role="radio"
        aria-label={[name, description, ...(isLocked ? [commonStrings.locked] : [])].join(', ')}
        aria-checked={id === value}
        trailing={isLocked ? <Icon name="lock-closed" size={18} color="textSecondary" /> : check}
        onPress={() => {
          onClose();
          if (isLocked) openScreen('/unlock');
          else onChange(id);
        }}
      />
    );
  }

  return (
    <Sheet title={modeSettingsStrings.soundSet} onClose={onClose} footer={silenceNotice}>
      <ListCard role="radiogroup">{SOUND_SETS.map(renderOption)}</ListCard>
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import type { SettingsDraft } from '@/domain/settingsDraft';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';

import { GridSizeControl } from './GridSizeControl';
import { NumberRow } from './NumberRow';
import { SoundSetPicker } from './SoundSetPicker';

interface SettingsFieldsProps {
  draft: SettingsDraft;
  onEdit: (changes: Partial<SettingsDraft>) => void;
}

export function SettingsFields(props: SettingsFieldsProps): ReactElement {
  const { draft, onEdit } = props;
  return (
    <>
      <ListCard>
        <NumberRow field="n" {...props} />
        <SwitchRow
          title={modeSettingsStrings.adaptive}
          subtitle={
            draft.adaptive
              ? modeSettingsStrings.adaptiveOnHint
              : modeSettingsStrings.adaptiveOffHint
          }
          isOn={draft.adaptive}
          onChange={(adaptive) => onEdit({ adaptive })}
        />
      </ListCard>
      <SectionLabel>{modeSettingsStrings.lengthAndPace}</SectionLabel>
      <ListCard>
        <NumberRow field="trialsBase" {...props} />
        <NumberRow field="trialsPerN" {...props} />
        <NumberRow field="intervalMs" {...props} />
        <NumberRow field="displayMs" {...props} />
        <NumberRow field="matchRate" hint={modeSettingsStrings.matchRateHint} {...props} />
      </ListCard>
      <SectionLabel>{modeSettingsStrings.gridAndSound}</SectionLabel>
      <ListCard>
        <GridSizeControl value={draft.gridSize} onChange={(gridSize) => onEdit({ gridSize })} />
        <SoundSetPicker
          value={draft.soundSetId}
          onChange={(soundSetId) => onEdit({ soundSetId })}
        />
      </ListCard>
    </>
  );
}

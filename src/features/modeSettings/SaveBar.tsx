import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import {
  getInvalidFields,
  parseDraft,
  type SettingsDraft,
  type SettingsValues,
} from '@/domain/settingsDraft';
import { commonStrings } from '@/i18n/commonStrings';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';

interface SaveBarProps {
  draft: SettingsDraft;
  isSaving: boolean;
  onSave: (values: SettingsValues) => void;
}

/** Shows the resulting session, or names the invalid fields, which may be scrolled out of view. */
export function SaveBar({ draft, isSaving, onSave }: SaveBarProps): ReactElement {
  const values = parseDraft(draft);
  return (
    <>
      <Text
        aria-live="polite"
        variant="smallLabel"
        color={values ? 'textSecondary' : 'danger'}
        align="center"
        isTabular
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {values
          ? modeSettingsStrings.summary(values)
          : modeSettingsStrings.saveBlocked(getInvalidFields(draft))}
      </Text>
      <Button
        label={commonStrings.save}
        isDisabled={!values}
        isBusy={isSaving}
        onPress={() => values && onSave(values)}
      />
    </>
  );
}

import { use, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { StepperRow } from '@/components/StepperRow';
import {
  getFieldLimit,
  NUMERIC_FIELDS,
  parseField,
  stepField,
  type NumericField,
  type SettingsDraft,
} from '@/domain/settingsDraft';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';

import { getFieldError } from './fieldError';
import { FocusedRowContext } from './FormScrollView';
import { NumberInput } from './NumberInput';

interface NumberRowProps {
  field: NumericField;
  hint?: string;
  draft: SettingsDraft;
  onEdit: (changes: Partial<SettingsDraft>) => void;
}

/** A number that can be typed or stepped. */
export function NumberRow({ field, hint, draft, onEdit }: NumberRowProps): ReactElement {
  const rowRef = useRef<View>(null);
  const focusedRowRef = use(FocusedRowContext);
  const { unit } = NUMERIC_FIELDS[field];
  const { min, max } = getFieldLimit(draft, field);
  const value = parseField(field, draft[field]);
  const error = getFieldError(draft, field);

  function trackFocus(isFocused: boolean): void {
    if (isFocused) focusedRowRef.current = rowRef.current;
    // The next input's focus event can arrive before this input's blur event.
    else if (focusedRowRef.current === rowRef.current) focusedRowRef.current = null;
  }

  function stepValue(direction: -1 | 1): void {
    const text = stepField(draft, field, direction);
    onEdit({ [field]: text });
    // The screen reader's focus stays on the button, so it would not read the new value.
    AccessibilityInfo.announceForAccessibility(text + modeSettingsStrings.units[unit].suffix);
  }

  return (
    <View ref={rowRef} collapsable={false}>
      <StepperRow
        title={modeSettingsStrings.fieldTitles[field]}
        hint={hint}
        error={error}
        canDecrease={value > min}
        canIncrease={Number.isNaN(value) || value < max}
        onStep={stepValue}
      >
        <NumberInput
          label={modeSettingsStrings.fieldLabel(field, unit)}
          unit={unit}
          text={draft[field]}
          error={error}
          onChangeText={(text) => onEdit({ [field]: text })}
          onFocusChange={trackFocus}
        />
      </StepperRow>
    </View>
  );
}

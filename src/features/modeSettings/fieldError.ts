import {
  formatField,
  getFieldLimit,
  isFieldValid,
  NUMERIC_FIELDS,
  parseField,
  type NumericField,
  type SettingsDraft,
} from '@/domain/settingsDraft';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';

/** The message that names the valid range, or undefined for a valid field. */
export function getFieldError(draft: SettingsDraft, field: NumericField): string | undefined {
  if (isFieldValid(draft, field)) return undefined;
  const { unit } = NUMERIC_FIELDS[field];
  const limit = getFieldLimit(draft, field);
  const min = formatField(field, limit.min);
  const max = formatField(field, limit.max);
  const isFractionalCount = unit === 'count' && parseField(field, draft[field]) % 1 > 0;
  return isFractionalCount
    ? modeSettingsStrings.wholeNumberError(min, max)
    : modeSettingsStrings.rangeError(min, max, unit);
}

import { LOW_SCORE_LIMIT, LOW_SCORE_PERCENT, RAISE_PERCENT } from '@/domain/adaptation';
import { getPlannedDurationMs, getTrialCount } from '@/domain/modeSettings';
import type { FieldUnit, NumericField, SettingsValues } from '@/domain/settingsDraft';

import { formatCount, formatDuration, formatLevel, joinDetails } from './format';

const FIELD_TITLES: Record<NumericField, string> = {
  n: 'Starting level',
  trialsBase: 'Base trials',
  trialsPerN: 'Extra per level',
  intervalMs: 'Time per trial',
  displayMs: 'Display time',
  matchRate: 'Match rate',
};

/** `suffix` follows a number in a sentence, and `name` is for screen readers. */
const UNITS: Record<FieldUnit, { suffix: string; name?: string }> = {
  count: { suffix: '' },
  seconds: { suffix: '\u00a0s', name: 'seconds' },
  percent: { suffix: '%', name: 'percent' },
};

export const modeSettingsStrings = {
  title: 'Mode settings',
  fieldTitles: FIELD_TITLES,
  units: UNITS,
  fieldLabel: (field: NumericField, unit: FieldUnit) =>
    UNITS[unit].name ? `${FIELD_TITLES[field]} in ${UNITS[unit].name}` : FIELD_TITLES[field],
  rangeError: (min: string, max: string, unit: FieldUnit) =>
    `Use ${min} to ${max}${UNITS[unit].suffix}`,
  wholeNumberError: (min: string, max: string) => `Use a whole number, ${min} to ${max}`,
  adaptive: 'Adapt to my score',
  adaptiveOnHint: `Up at ${RAISE_PERCENT}%, down after ${LOW_SCORE_LIMIT} in a row below ${LOW_SCORE_PERCENT}%`,
  adaptiveOffHint: 'The level stays where you set it',
  lengthAndPace: 'Length and pace',
  matchRateHint: 'How often a trial matches',
  gridAndSound: 'Grid and sound',
  gridSize: 'Grid size',
  gridSizeOption: (gridSize: number) => `${gridSize}×${gridSize}`,
  soundSet: 'Sound set',
  soundSetLabel: (name: string) => `Sound set: ${name}`,
  playPreview: (name: string) => `Play ${name}`,
  stopPreview: (name: string) => `Stop ${name}`,
  mutedTitle: 'Sound is off',
  mutedMessage: 'The app’s volume is at 0, so previews are silent.',
  unmute: 'Turn it up',
  reset: 'Reset to defaults',
  resetHint: 'Keeps your level',
  summary: (values: SettingsValues) =>
    joinDetails(
      formatLevel(values.n),
      formatCount(getTrialCount(values, values.n), 'trial'),
      formatDuration(getPlannedDurationMs(values, values.n)),
    ),
  saveBlocked: (fields: readonly NumericField[]) =>
    `To save, check ${fields.map((field) => FIELD_TITLES[field]).join(', ')}`,
  discardConfirmation: {
    title: 'Discard your changes?',
    message: 'Your new settings haven’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  },
} as const;

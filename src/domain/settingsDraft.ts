import * as v from 'valibot';

import { clampToLimit, createIntegerSchema, LIMITS, type Limit } from './limits';
import { getMode } from './modes';
import {
  DEFAULT_MODE_SETTINGS,
  getDisplayLimit,
  modeSettingsSchema,
  type ModeSettings,
} from './modeSettings';
import type { Profile } from './profile';

/** The unit in which a field is typed. Seconds are stored as milliseconds, percent as a fraction. */
export type FieldUnit = 'count' | 'seconds' | 'percent';

/** Each step is in the stored unit. */
export const NUMERIC_FIELDS = {
  n: { unit: 'count', step: 1 },
  trialsBase: { unit: 'count', step: 1 },
  trialsPerN: { unit: 'count', step: 1 },
  intervalMs: { unit: 'seconds', step: 100 },
  displayMs: { unit: 'seconds', step: 100 },
  matchRate: { unit: 'percent', step: 0.01 },
} as const satisfies Record<string, { unit: FieldUnit; step: number }>;

export type NumericField = keyof typeof NUMERIC_FIELDS;

const NUMERIC_FIELD_NAMES = Object.keys(NUMERIC_FIELDS) as NumericField[];

const FIELD_SCHEMAS = { ...modeSettingsSchema.entries, n: createIntegerSchema(LIMITS.n) };

export type SettingsValues = ModeSettings & { n: number; adaptive: boolean };

/** The state of the Mode settings form. Numeric fields hold their text as typed. */
export type SettingsDraft = Omit<SettingsValues, NumericField> & Record<NumericField, string>;

const DECIMAL_TEXT = /^(\d+\.?\d*|\.\d+)$/;

/** Removes binary floating-point error, such as the last digits of 0.29 × 100. */
function roundDecimal(value: number): number {
  return Number(value.toPrecision(12));
}

/** The stored value for `text`, or NaN. A comma is a decimal separator. */
export function parseField(field: NumericField, text: string): number {
  const decimalText = text.trim().replace(',', '.');
  const value = DECIMAL_TEXT.test(decimalText) ? Number(decimalText) : NaN;
  switch (NUMERIC_FIELDS[field].unit) {
    case 'count':
      return value;
    case 'seconds':
      return Math.round(value * 1000);
    case 'percent':
      return roundDecimal(value / 100);
  }
}

export function formatField(field: NumericField, value: number): string {
  switch (NUMERIC_FIELDS[field].unit) {
    case 'count':
      return String(value);
    case 'seconds':
      return value % 1000 === 0 ? (value / 1000).toFixed(1) : String(value / 1000);
    case 'percent':
      return String(roundDecimal(value * 100));
  }
}

function formatValues(values: SettingsValues): SettingsDraft {
  const texts = NUMERIC_FIELD_NAMES.map((field) => [field, formatField(field, values[field])]);
  return { ...values, ...Object.fromEntries(texts) };
}

function parseValues(draft: SettingsDraft): SettingsValues {
  const numbers = NUMERIC_FIELD_NAMES.map((field) => [field, parseField(field, draft[field])]);
  return { ...draft, ...Object.fromEntries(numbers) };
}

export function createDraft({ settings, currentN, adaptive }: Profile): SettingsDraft {
  return formatValues({ ...settings, n: currentN, adaptive });
}

/** The defaults of the profile's mode. The level is progress, not a setting, so it stays. */
export function createDefaultDraft(profile: Profile): SettingsDraft {
  const intervalMs = getMode(profile.modeId).defaultIntervalMs;
  const settings = { ...DEFAULT_MODE_SETTINGS, intervalMs };
  return createDraft({ ...profile, adaptive: true, settings });
}

/** Compares values, so that "3" equals "3.0". */
export function areDraftsEqual(left: SettingsDraft, right: SettingsDraft): boolean {
  const rightValues = parseValues(right);
  return Object.entries(parseValues(left)).every(
    ([name, value]) => value === rightValues[name as keyof SettingsValues],
  );
}

/** The range of `displayMs` follows `intervalMs`, unless that is itself invalid. */
export function getFieldLimit(draft: SettingsDraft, field: NumericField): Limit {
  if (field !== 'displayMs' || !isFieldValid(draft, 'intervalMs')) return LIMITS[field];
  return getDisplayLimit(parseField('intervalMs', draft.intervalMs));
}

export function isFieldValid(draft: SettingsDraft, field: NumericField): boolean {
  const value = parseField(field, draft[field]);
  return v.is(FIELD_SCHEMAS[field], value) && value <= getFieldLimit(draft, field).max;
}

export function getInvalidFields(draft: SettingsDraft): NumericField[] {
  return NUMERIC_FIELD_NAMES.filter((field) => !isFieldValid(draft, field));
}

/** Null while any field is invalid. */
export function parseDraft(draft: SettingsDraft): SettingsValues | null {
  return getInvalidFields(draft).length === 0 ? parseValues(draft) : null;
}

/** The text of the next multiple of the field's step. It is valid even if the draft's text is not. */
export function stepField(draft: SettingsDraft, field: NumericField, direction: -1 | 1): string {
  const { step } = NUMERIC_FIELDS[field];
  const stepCount = roundDecimal((parseField(field, draft[field]) || 0) / step);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return formatField(field, clampToLimit(nextStepCount * step, getFieldLimit(draft, field)));
}

/** Only a new level resets `failStreak`. */
export function applySettings(profile: Profile, values: SettingsValues): Profile {
  const { n, adaptive, ...settings } = values;
  const failStreak = n === profile.currentN ? profile.failStreak : 0;
  return { ...profile, currentN: n, adaptive, settings, failStreak };
}

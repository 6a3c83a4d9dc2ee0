import { buildProfile } from '@test/builders';
import { assert, constantFrom, integer, oneof, property, record, string } from 'fast-check';
import * as v from 'valibot';

import { DEFAULT_MODE_SETTINGS, modeSettingsSchema } from '../modeSettings';
import {
  applySettings,
  areDraftsEqual,
  createDefaultDraft,
  createDraft,
  getInvalidFields,
  isFieldValid,
  NUMERIC_FIELDS,
  parseDraft,
  parseField,
  stepField,
  type NumericField,
} from '../settingsDraft';

const DRAFT = createDraft(buildProfile());
const VALUES = { ...DEFAULT_MODE_SETTINGS, n: 2, adaptive: true };

const anyField = constantFrom(...(Object.keys(NUMERIC_FIELDS) as NumericField[]));
const anyText = oneof(
  string(),
  integer({ min: -5, max: 120 }).map(String),
  integer({ min: 0, max: 600 }).map((value) => String(value / 100)),
);

test.each(['2.5', '2,5', ' 2.5 ', '2.50', '02.5'])('parses %j as 2.5 s', (text) => {
  expect(parseField('intervalMs', text)).toBe(2500);
});

test.each(['', ' ', '.', '-2', '2e0', '0x2', '2.5.1', '2,5,1', '2 5', 'Infinity'])(
  'parses %j as no number',
  (text) => {
    expect(parseField('intervalMs', text)).toBeNaN();
  },
);

test('parses a percentage as a fraction', () => {
  expect(parseField('matchRate', '29')).toBe(0.29);
});

test.each<[NumericField, string, string, string, string]>([
  ['n', '0', '1', '12', '13'],
  ['trialsBase', '9', '10', '100', '101'],
  ['trialsPerN', '-1', '0', '5', '6'],
  ['intervalMs', '1.499', '1.5', '5', '5.001'],
  ['displayMs', '0.299', '0.3', '2.8', '2.801'],
  ['matchRate', '19', '20', '40', '41'],
])('accepts %s only within its limits', (field, ...texts) => {
  const validities = texts.map((text) => isFieldValid({ ...DRAFT, [field]: text }, field));

  expect(validities).toEqual([false, true, true, false]);
});

test('rejects a display time that a shorter interval no longer fits', () => {
  expect(getInvalidFields({ ...DRAFT, intervalMs: '1.5', displayMs: '1.4' })).toEqual([
    'displayMs',
  ]);
});

test('does not report the display time while the interval is invalid', () => {
  expect(getInvalidFields({ ...DRAFT, intervalMs: '0' })).toEqual(['intervalMs']);
});

test('accepts a draft exactly when modeSettingsSchema accepts its values', () => {
  assert(
    property(anyField, anyText, (field, text) => {
      const values = { ...VALUES, [field]: parseField(field, text) };
      const isLevelValid = Number.isInteger(values.n) && values.n >= 1 && values.n <= 12;
      const expectedValues = isLevelValid && v.is(modeSettingsSchema, values) ? values : null;

      expect(parseDraft({ ...DRAFT, [field]: text })).toEqual(expectedValues);
    }),
    { numRuns: 300 },
  );
});

test('restores any valid settings from their draft', () => {
  const anySettings = record({
    trialsBase: integer({ min: 10, max: 100 }),
    intervalMs: integer({ min: 1500, max: 5000 }),
    displayMs: integer({ min: 300, max: 1300 }),
    matchRate: integer({ min: 200, max: 400 }).map((value) => value / 1000),
  });
  assert(
    property(anySettings, (settings) => {
      expect(parseDraft(createDraft(buildProfile({ settings })))).toEqual({
        ...VALUES,
        ...settings,
      });
    }),
  );
});

test.each<[NumericField, string, -1 | 1, string]>([
  ['trialsBase', '20', 1, '21'],
  ['trialsBase', '5', 1, '10'],
  ['trialsBase', '500', -1, '100'],
  ['trialsBase', '', 1, '10'],
  ['intervalMs', '2,9', 1, '3.0'],
  ['intervalMs', '2.55', -1, '2.5'],
  ['matchRate', '29', -1, '28'],
  ['matchRate', '28', 1, '29'],
])('steps %s from %j by %i to %j', (field, text, direction, expectedText) => {
  expect(stepField({ ...DRAFT, [field]: text }, field, direction)).toBe(expectedText);
});

test('steps from any text to a valid value', () => {
  assert(
    property(anyField, anyText, constantFrom(-1, 1), (field, text, direction) => {
      const steppedText = stepField({ ...DRAFT, [field]: text }, field, direction);

      expect(isFieldValid({ ...DRAFT, [field]: steppedText }, field)).toBe(true);
    }),
    { numRuns: 300 },
  );
});

test('treats another spelling of the same number as no change', () => {
  expect(areDraftsEqual(DRAFT, { ...DRAFT, intervalMs: '3,00' })).toBe(true);
});

test("resets to the defaults of the profile's mode, at the profile's level", () => {
  const profile = buildProfile({
    modeId: 'preset.arithmetic',
    currentN: 6,
    adaptive: false,
    settings: { gridSize: 5, intervalMs: 2000 },
  });

  expect(parseDraft(createDefaultDraft(profile))).toEqual({ ...VALUES, n: 6, intervalMs: 4000 });
});

test('resets failStreak when the level changes', () => {
  const profile = applySettings(buildProfile({ failStreak: 2 }), { ...VALUES, n: 3 });

  expect(profile).toEqual(buildProfile({ currentN: 3, failStreak: 0 }));
});

test('keeps failStreak when the level is unchanged', () => {
  const profile = applySettings(buildProfile({ failStreak: 2 }), { ...VALUES, trialsBase: 30 });

  expect(profile).toEqual(buildProfile({ failStreak: 2, settings: { trialsBase: 30 } }));
});

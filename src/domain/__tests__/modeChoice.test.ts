import { buildProfile } from '@test/builders';
import { assert, constantFrom, integer, property } from 'fast-check';
import * as v from 'valibot';

import { chooseMode } from '../modeChoice';
import { getMode, MODES } from '../modes';
import { modeSettingsSchema } from '../modeSettings';

const ARITHMETIC = getMode('preset.arithmetic');
const NO_LEVELS = new Map<string, number>();

test('starts a mode without sessions at its initial level', () => {
  const profile = chooseMode(buildProfile({ currentN: 5 }), ARITHMETIC, NO_LEVELS);

  expect(profile).toMatchObject({ modeId: ARITHMETIC.id, currentN: 1 });
});

test('continues a mode at its latest level', () => {
  expect(chooseMode(buildProfile(), ARITHMETIC, new Map([[ARITHMETIC.id, 4]])).currentN).toBe(4);
});

test('clamps a latest level that is out of range', () => {
  expect(chooseMode(buildProfile(), ARITHMETIC, new Map([[ARITHMETIC.id, 13]])).currentN).toBe(12);
});

test('resets failStreak', () => {
  expect(chooseMode(buildProfile({ failStreak: 2 }), ARITHMETIC, NO_LEVELS).failStreak).toBe(0);
});

test('changes nothing when the mode is already active', () => {
  const profile = buildProfile({ currentN: 5, failStreak: 2 });

  expect(chooseMode(profile, getMode('classic'), new Map([['classic', 3]]))).toEqual(profile);
});

test("replaces the old mode's default interval with the new mode's", () => {
  expect(chooseMode(buildProfile(), ARITHMETIC, NO_LEVELS).settings.intervalMs).toBe(4000);
});

test('keeps a customized interval', () => {
  const profile = buildProfile({ settings: { intervalMs: 2500 } });

  expect(chooseMode(profile, ARITHMETIC, NO_LEVELS).settings).toEqual(profile.settings);
});

test('clamps displayMs to a shorter interval', () => {
  const settings = { intervalMs: 4000, displayMs: 3800 };
  const profile = buildProfile({ modeId: ARITHMETIC.id, settings });

  expect(chooseMode(profile, getMode('classic'), NO_LEVELS).settings.displayMs).toBe(2800);
});

test('leaves valid settings after a change between any two modes', () => {
  const anyMode = constantFrom(...MODES);
  assert(
    property(anyMode, anyMode, integer({ min: 200, max: 2700 }), (oldMode, newMode, blankMs) => {
      const intervalMs = oldMode.defaultIntervalMs;
      const settings = { intervalMs, displayMs: intervalMs - blankMs };

      const profile = chooseMode(
        buildProfile({ modeId: oldMode.id, settings }),
        newMode,
        NO_LEVELS,
      );

      expect(v.is(modeSettingsSchema, profile.settings)).toBe(true);
    }),
  );
});

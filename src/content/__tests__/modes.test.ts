import pinnedModes from '@test/fixtures/modes.json';

import { COMBINATIONS, PRESETS, WORKSHOP_VARIANTS } from '@/domain/modeCombinations';
import { MODES } from '@/domain/modes';

test('keeps the ids, streams and flags that stored sessions depend on', () => {
  const unnamedModes = MODES.map(({ name, combinationName, ...fields }) => fields);

  expect(unnamedModes).toEqual(pinnedModes);
});

test('has 28 combinations, 110 variants and 3 presets', () => {
  expect([COMBINATIONS.length, WORKSHOP_VARIANTS.length, PRESETS.length]).toEqual([28, 110, 3]);
});

test('gives each mode a unique name', () => {
  expect(new Set(MODES.map(({ name }) => name)).size).toBe(MODES.length);
});

test('allows no line break after a count or before a separator in a name', () => {
  expect(MODES.filter(({ name }) => /\d | ·/.test(name))).toEqual([]);
});

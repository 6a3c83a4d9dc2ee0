import { COMBINATIONS, getVariant, getVariants, WORKSHOP_VARIANTS } from '../modeCombinations';
import { getMode } from '../modes';

test('orders combinations by stream count, then by stream', () => {
  expect(COMBINATIONS.slice(0, 5).map(({ id }) => id)).toEqual([
    'position',
    'audio',
    'arithmetic',
    'position-color',
    'position-image',
  ]);
});

test('reaches each workshop variant from its combination by order and object count', () => {
  const reachedModes = COMBINATIONS.flatMap((combination) =>
    getVariants(combination).map(({ crab, objects }) =>
      getVariant(getVariant(combination, { objects }), { crab }),
    ),
  );

  expect(new Set(reachedModes)).toEqual(new Set(WORKSHOP_VARIANTS));
});

test('gives a preset no other variant', () => {
  const preset = getMode('preset.arithmetic');

  expect(getVariants(preset)).toEqual([preset]);
});

test('rejects an object count that a combination lacks', () => {
  expect(() => getVariant(getMode('audio'), { objects: 2 })).toThrow('objects=2');
});

import { is } from 'valibot';

import { DEFAULT_MODE_SETTINGS, getTrialCount, modeSettingsSchema } from '../modeSettings';

test('the default session has 22 trials at n = 2', () => {
  expect(getTrialCount(DEFAULT_MODE_SETTINGS, 2)).toBe(22);
});

test('a session has at least n + 5 trials', () => {
  expect(getTrialCount({ ...DEFAULT_MODE_SETTINGS, trialsBase: 10, trialsPerN: 0 }, 12)).toBe(17);
});

test.each([
  ['gridSize', [3, 5], [2, 6]],
  ['trialsBase', [10, 100], [9, 101, 20.5]],
  ['trialsPerN', [0, 5], [-1, 6]],
  ['intervalMs', [1500, 5000], [1499, 5001]],
  ['displayMs', [300, 2800], [299, 2801]],
  ['matchRate', [0.2, 0.4], [0.19, 0.41, NaN]],
  ['soundSetId', ['morse'], ['unknown']],
])('%s accepts %p and rejects %p', (field, validValues, invalidValues) => {
  const acceptedValues = [...validValues, ...invalidValues].filter((value) =>
    is(modeSettingsSchema, { ...DEFAULT_MODE_SETTINGS, [field]: value }),
  );
  expect(acceptedValues).toEqual(validValues);
});

import { buildProfile } from '@test/builders';

import { createDraft, type NumericField } from '@/domain/settingsDraft';

import { getFieldError } from '../fieldError';

test.each<[NumericField, string, string]>([
  ['n', '13', 'Use 1 to 12'],
  ['trialsBase', '', 'Use 10 to 100'],
  ['trialsBase', '20.5', 'Use a whole number, 10 to 100'],
  ['trialsPerN', '6', 'Use 0 to 5'],
  ['intervalMs', '1', 'Use 1.5 to 5.0\u00a0s'],
  ['displayMs', '3', 'Use 0.3 to 2.8\u00a0s'],
  ['matchRate', '0.3', 'Use 20 to 40%'],
])('names the valid range when %s is %j', (field, text, expectedMessage) => {
  const draft = { ...createDraft(buildProfile()), [field]: text };

  expect(getFieldError(draft, field)).toBe(expectedMessage);
});

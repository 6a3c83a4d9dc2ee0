import { buildProfile } from '@test/builders';

import { parseProfileName } from '../profileName';

const OTHER_PROFILES = [buildProfile({ name: 'Émile' })];

test.each([
  { text: '   ', error: 'empty' },
  { text: 'a'.repeat(31), error: 'tooLong' },
  { text: 'a\tb', error: 'unprintable' },
  { text: ' e\u0301MILE ', error: 'taken' },
])('rejects $text as $error', ({ text, error }) => {
  expect(parseProfileName(text, OTHER_PROFILES)).toEqual({ isValid: false, error });
});

test('returns the trimmed and normalized name', () => {
  expect(parseProfileName(' Zoe\u0308 ', OTHER_PROFILES)).toEqual({ isValid: true, name: 'Zoë' });
});

import { editEntry, parseEntry, type KeypadKey } from '../arithmeticEntry';

test.each<[string, KeypadKey[], string]>([
  ['appends digits', ['4', '2'], '42'],
  ['ignores a fourth digit', ['1', '4', '4', '9'], '144'],
  ['replaces a leading zero', ['minus', '0', '7'], '-7'],
  ['negates typed digits', ['5', 'minus'], '-5'],
  ['removes the sign on a second minus', ['minus', '5', 'minus'], '5'],
  ['deletes the last character', ['4', '2', 'delete'], '4'],
  ['stays empty on delete', ['delete'], ''],
])('%s', (_title, keys, expectedEntry) => {
  expect(keys.reduce(editEntry, '')).toBe(expectedEntry);
});

test.each([
  ['', null],
  ['-', null],
  ['-0', 0],
  ['-12', -12],
])('parses "%s" as %s', (entry, expectedAnswer) => {
  expect(parseEntry(entry)).toBe(expectedAnswer);
});

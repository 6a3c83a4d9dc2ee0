import { formatInterval, formatTrainingTime } from '../progressStrings';

test.each([
  [0, '0 min'],
  [45_000, '45\u00A0s'],
  [3_599_999, '59 min'],
  [3_600_000, '1 h'],
  [14_999_000, '4.1 h'],
  [4_444_000_000, '1,234 h'],
])('formats %d ms of training as %s', (durationMs, text) => {
  expect(formatTrainingTime(durationMs)).toBe(text);
});

test.each([
  ['2027-01-05', '2027-01-11', '5 – 11 Jan 2027'],
  ['2026-06-22', '2026-10-04', '22 Jun – 4 Oct 2026'],
  ['2026-01-12', '2027-01-11', '12 Jan 2026 – 11 Jan 2027'],
])('formats %s to %s as %s', (firstDate, lastDate, text) => {
  expect(formatInterval({ firstDate, lastDate })).toBe(text);
});

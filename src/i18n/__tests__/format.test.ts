import { formatDay, formatDuration } from '../format';

test.each([
  [45_000, '45\u00A0s'],
  [69_000, '1\u00A0min 9\u00A0s'],
  [119_600, '2\u00A0min'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-09', 'Saturday 9 January'],
  ['2026-12-31', 'Thu 31 December 2026'],
])('formats the day %s as %s', (localDate, expectedText) => {
  expect(formatDay(localDate, '2027-01-11')).toBe(expectedText);
});

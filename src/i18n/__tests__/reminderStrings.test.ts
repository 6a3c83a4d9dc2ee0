import { getTimeDaysAgo, NOW_MS } from '@test/builders';

import { formatNextReminder, formatReminder, formatReminderTime } from '../reminderStrings';

const LOCALE = { uses24HourClock: true, firstWeekday: 1 };

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day at 8:30'],
  [[1, 2, 3, 4, 5], 'Weekdays at 8:30'],
  [[0, 6], 'Weekends at 8:30'],
  [[3], 'Wednesdays at 8:30'],
  [[0, 1, 4], 'Mon, Thu, Sun at 8:30'],
])('formats weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatReminder({ enabled: true, time: '08:30', weekdays }, LOCALE)).toBe(expected);
});

test('formats a time after midnight on a 12-hour clock', () => {
  expect(formatReminderTime('00:05', { ...LOCALE, uses24HourClock: false })).toBe('12:05 AM');
});

test.each([
  [0, 'Today at 18:00'],
  [1, 'Tomorrow at 18:00'],
  [4, 'Friday at 18:00'],
  [7, 'Next Monday at 18:00'],
])('formats a reminder %i days ahead as "%s"', (dayCount, expected) => {
  expect(formatNextReminder(getTimeDaysAgo(-dayCount, 18), NOW_MS, LOCALE)).toBe(expected);
});

import { getCalendars, Weekday } from 'expo-localization';

import { getDeviceLocaleSettings } from '../deviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  [Weekday.SUNDAY, 0],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
])('maps the native first weekday %d to %d', (firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: false }]);

  expect(getDeviceLocaleSettings()).toEqual({
    firstWeekday: expectedWeekday,
    uses24HourClock: false,
  });
});

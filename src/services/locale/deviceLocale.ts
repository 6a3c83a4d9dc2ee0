import type { Day } from 'date-fns';
import { getCalendars, Weekday } from 'expo-localization';

import type { LocaleSettings } from './locale';

export function getDeviceLocaleSettings(): LocaleSettings {
  const [calendar] = getCalendars();
  return {
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: ((calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
  };
}

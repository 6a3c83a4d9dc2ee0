import type { Day } from 'date-fns';

export interface LocaleSettings {
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getDay()`. */
  firstWeekday: Day;
}

import type { Day } from 'date-fns';

import { getDayNumber, getLocalDate } from '@/domain/localDate';
import { getDateAtTime, getOrderedWeekdays, type Reminder } from '@/domain/reminder';
import type { LocaleSettings } from '@/services/locale/locale';

import { formatTime } from './format';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** By the ascending weekday numbers, joined. */
const WEEKDAY_GROUP_NAMES: Record<string, string> = {
  '0123456': 'Every day',
  '12345': 'Weekdays',
  '06': 'Weekends',
};

/** Any date without a daylight saving change, on which every time exists. */
const REFERENCE_DATE = new Date(2000, 0, 1);

export const reminderStrings = {
  title: 'Reminders',
  switchLabel: 'Remind me to train',
  off: 'Off',
  timeTitle: 'Reminder time',
  timeButton: (time: string) => `Reminder time, ${time}`,
  timeHint: 'Tap to change',
  timePickerFailed: 'Couldn’t open the time picker. Try again.',
  weekdaysLabel: 'Days',
  lastWeekday: 'Keep at least one day, or turn the reminder off.',
  nextTitle: 'Next reminder',
  offNote: 'Turn the reminder on to get a notification at this time.',
  deniedTitle: 'Notifications are off',
  deniedMessage: 'Allow them for Backspan to get your reminder.',
  openSettings: 'Open settings',
  openSettingsFailed: 'Couldn’t open settings. Find Backspan in your device’s Settings app.',
  failedTitle: 'Couldn’t update the reminder',
  failedMessage: 'Your choices are saved, but your device didn’t accept them.',
  exactAlarmTitle: 'Get reminders on time',
  exactAlarmMessage: 'Allow “Alarms & reminders”, or Android can be up to an hour late.',
} as const;

/** Formats `HH:mm` as "8:30" or "8:30 AM". */
export function formatReminderTime(time: string, locale: LocaleSettings): string {
  return formatTime(getDateAtTime(REFERENCE_DATE, time), locale);
}

function formatWeekdays(weekdays: readonly Day[], { firstWeekday }: LocaleSettings): string {
  const names = getOrderedWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAY_NAMES[weekday]);
  if (names.length === 1) return `${names[0]}s`;
  return WEEKDAY_GROUP_NAMES[weekdays.join('')] ?? names.map((name) => name.slice(0, 3)).join(', ');
}

/** "Weekdays at 8:30", "Mon, Wed at 8:30" */
export function formatReminder({ time, weekdays }: Reminder, locale: LocaleSettings): string {
  return `${formatWeekdays(weekdays, locale)} at ${formatReminderTime(time, locale)}`;
}

function formatUpcomingDay(timeMs: number, nowMs: number): string {
  const dayCount = getDayNumber(getLocalDate(timeMs)) - getDayNumber(getLocalDate(nowMs));
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  const weekdayName = WEEKDAY_NAMES[new Date(timeMs).getDay() as Day];
  return dayCount === 7 ? `Next ${weekdayName}` : weekdayName;
}

/** "Today at 18:00", "Friday at 18:00". `timeMs` is at most a week after `nowMs`. */
export function formatNextReminder(timeMs: number, nowMs: number, locale: LocaleSettings): string {
  return `${formatUpcomingDay(timeMs, nowMs)} at ${formatTime(new Date(timeMs), locale)}`;
}

import type { Day } from 'date-fns';

export interface Reminder {
  enabled: boolean;
  /** Local time as `HH:mm`. */
  time: string;
  /** Ascending, from 0 (Sunday). Never empty, so that the reminder can always be enabled. */
  weekdays: readonly Day[];
}

export const ALL_WEEKDAYS: readonly Day[] = [0, 1, 2, 3, 4, 5, 6];

export const DEFAULT_REMINDER: Reminder = { enabled: false, time: '18:00', weekdays: ALL_WEEKDAYS };

export function getOrderedWeekdays(firstWeekday: Day): Day[] {
  return [...ALL_WEEKDAYS.slice(firstWeekday), ...ALL_WEEKDAYS.slice(0, firstWeekday)];
}

/** False for the only selected weekday. */
export function canToggleWeekday({ weekdays }: Reminder, weekday: Day): boolean {
  return weekdays.some((selectedWeekday) => selectedWeekday !== weekday);
}

export function toggleWeekday(reminder: Reminder, weekday: Day): Reminder {
  if (!canToggleWeekday(reminder, weekday)) return reminder;
  const weekdays = ALL_WEEKDAYS.filter((day) =>
    day === weekday ? !reminder.weekdays.includes(day) : reminder.weekdays.includes(day),
  );
  return { ...reminder, weekdays };
}

export function parseTime(time: string): { hour: number; minute: number } {
  const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(time);
  if (!match) throw new RangeError(`time must have the format HH:mm, received "${time}"`);
  return { hour: Number(match[1]), minute: Number(match[2]) };
}

/** `time` (`HH:mm`) on the local calendar day that is `dayCount` days after `date`. */
export function getDateAtTime(date: Date, time: string, dayCount = 0): Date {
  const { hour, minute } = parseTime(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayCount, hour, minute);
}

/**
 * The first occurrence after `nowMs`, whether or not the reminder is enabled. It counts calendar
 * days, so the clock time holds across a daylight saving change.
 */
export function getNextReminderTimeMs({ time, weekdays }: Reminder, nowMs: number): number {
  const now = new Date(nowMs);
  const occurrenceTimesMs = weekdays.map((weekday) => {
    const dayCount = (weekday - now.getDay() + 7) % 7;
    const timeMs = getDateAtTime(now, time, dayCount).getTime();
    return timeMs > nowMs ? timeMs : getDateAtTime(now, time, dayCount + 7).getTime();
  });
  return Math.min(...occurrenceTimesMs);
}

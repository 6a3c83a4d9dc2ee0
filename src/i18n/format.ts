import { format } from 'date-fns/format';

import { getDayNumber, parseLocalDate, type LocalDate } from '@/domain/localDate';
import type { LocaleSettings } from '@/services/locale/locale';

import { commonStrings } from './commonStrings';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** "20,000" */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** "1 session", "2 misses" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "3-back" */
export function formatLevel(n: number): string {
  return `${n}-back`;
}

/** "3 s", "2.5 s". The space is non-breaking. */
export function formatSeconds(durationMs: number): string {
  return `${durationMs / 1000}\u00A0s`;
}

/** "45 s", "1 min 9 s", "2 min". A number does not break from its unit. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) return `${seconds}\u00A0s`;
  return seconds === 0 ? `${minutes}\u00A0min` : `${minutes}\u00A0min ${seconds}\u00A0s`;
}

/** "20:42" or "8:42 PM" */
export function formatTime(time: Date, { uses24HourClock }: LocaleSettings): string {
  return format(time, uses24HourClock ? 'H:mm' : 'h:mm a');
}

/** Formats with a date-fns pattern. */
export function formatLocalDate(localDate: LocalDate, pattern: string): string {
  return format(parseLocalDate(localDate), pattern);
}

/** "Today", "Yesterday", "Saturday 9 January", or with the year when it is not today's. */
export function formatDay(localDate: LocalDate, today: LocalDate): string {
  const ageInDays = getDayNumber(today) - getDayNumber(localDate);
  if (ageInDays === 0) return commonStrings.today;
  if (ageInDays === 1) return commonStrings.yesterday;
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isSameYear ? 'EEEE d MMMM' : 'EEE d MMMM yyyy');
}

/** "8:42 · Position 83". Skips absent parts. */
export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

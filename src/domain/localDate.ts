import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `yyyy-MM-dd`, with no time zone. Sorts as text. */
export type LocalDate = string;

/** The device's calendar date at `timeMs`. */
export function getLocalDate(timeMs: number): LocalDate {
  return lightFormat(timeMs, 'yyyy-MM-dd');
}

/** The start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

/** Days since 1970-01-01. Counted in UTC, where daylight saving shortens no day. */
export function getDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / millisecondsInDay;
}

export function shiftLocalDate(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date((getDayNumber(localDate) + dayCount) * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
}

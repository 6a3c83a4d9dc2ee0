import type { Day } from 'date-fns';

import { createRange } from '@/domain/arrays';
import { parseLocalDate, shiftLocalDate, type LocalDate } from '@/domain/localDate';
import type { DateInterval } from '@/domain/progress';
import { formatLocalDate } from '@/i18n/format';

export const DAYS_PER_WEEK = 7;

/** The lowest session count of each shade. */
const SHADE_THRESHOLDS = [0, 1, 3, 6, 10] as const;

/** A month's label is about this many columns wide. */
const LABEL_WEEK_COUNT = 2;

/** Whole weeks, except that the latest page stops at today. */
export interface CalendarPage extends DateInterval {
  /** Every date of the interval, in order. A column holds seven. */
  dates: LocalDate[];
}

interface PageOptions {
  today: LocalDate;
  firstWeekday: Day;
  weekCount: number;
  /** 0 is the page with today, 1 the page before it. */
  pageIndex: number;
}

export function getCalendarPage(options: PageOptions): CalendarPage {
  const { today, firstWeekday, weekCount, pageIndex } = options;
  const todayRow = (parseLocalDate(today).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const pageDayCount = weekCount * DAYS_PER_WEEK;
  const daysBeforeToday = (pageIndex + 1) * pageDayCount - DAYS_PER_WEEK + todayRow;
  const dayCount = Math.min(pageDayCount, daysBeforeToday + 1);
  const firstDate = shiftLocalDate(today, -daysBeforeToday);
  return {
    firstDate,
    lastDate: shiftLocalDate(firstDate, dayCount - 1),
    dates: createRange(dayCount).map((index) => shiftLocalDate(firstDate, index)),
  };
}

/** An index into `SHADE_THRESHOLDS`. */
export function getShadeIndex(sessionCount: number): number {
  return SHADE_THRESHOLDS.filter((threshold) => sessionCount >= threshold).length - 1;
}

/** "0", "1–2", "10+" */
export function getShadeLabels(): string[] {
  return SHADE_THRESHOLDS.map((threshold, index) => {
    const nextThreshold = SHADE_THRESHOLDS[index + 1];
    if (nextThreshold === undefined) return `${threshold}+`;
    return nextThreshold === threshold + 1 ? `${threshold}` : `${threshold}–${nextThreshold - 1}`;
  });
}

/** Labels the week in which each month starts. A label too wide for the last weeks moves left. */
export function getMonthLabels({ dates }: CalendarPage): { weekIndex: number; label: string }[] {
  const maxWeekIndex = Math.ceil(dates.length / DAYS_PER_WEEK) - LABEL_WEEK_COUNT;
  return dates.flatMap((localDate, index) => {
    if (!localDate.endsWith('-01')) return [];
    const weekIndex = Math.min(Math.floor(index / DAYS_PER_WEEK), maxWeekIndex);
    return [{ weekIndex, label: formatLocalDate(localDate, 'MMM') }];
  });
}

import { createRange } from '@/domain/arrays';
import { getDayNumber, shiftLocalDate, type LocalDate } from '@/domain/localDate';
import type { DateInterval } from '@/domain/progress';
import { commonStrings } from '@/i18n/commonStrings';
import { formatLocalDate } from '@/i18n/format';

interface DateTick {
  dayNumber: number;
  label: string;
}

const MAX_TICK_COUNT = 7;

/** The label format by the length of the axis. `labelWidth` is its room at the default text size. */
function getTickFormat(dayCount: number): { pattern: string; labelWidth: number } {
  if (dayCount <= 7) return { pattern: 'EEE', labelWidth: 40 };
  if (dayCount <= 270) return { pattern: 'd MMM', labelWidth: 72 };
  return { pattern: 'MMM yyyy', labelWidth: 96 };
}

/**
 * Evenly spaced dates, as many as fit in `width`. They include both ends of `interval`, which the
 * calendar-aligned ticks of a d3 time scale would omit.
 */
export function getDateTicks(interval: DateInterval, today: LocalDate, width: number): DateTick[] {
  const daySpan = getDayNumber(interval.lastDate) - getDayNumber(interval.firstDate);
  const { pattern, labelWidth } = getTickFormat(daySpan + 1);
  const maxStepCount = Math.min(MAX_TICK_COUNT - 1, Math.max(1, Math.floor(width / labelWidth)));
  // Whole days per step keep the labels of a short axis evenly spaced.
  const stepCount = Math.round(daySpan / Math.ceil(daySpan / maxStepCount));
  return createRange(stepCount + 1).map((index) => {
    const localDate = shiftLocalDate(interval.firstDate, Math.round((index * daySpan) / stepCount));
    return {
      dayNumber: getDayNumber(localDate),
      label: localDate === today ? commonStrings.today : formatLocalDate(localDate, pattern),
    };
  });
}
